import type { CategoryText } from '../catalogText';

export const YOGA_TEXT: CategoryText<'yoga'> = {
  names: {
    'sun-salutation': 'Salutation au soleil',
    'downward-dog': 'Chien tête en bas',
    'childs-pose': 'Posture de l’enfant',
    'cat-cow': 'Chat-vache',
    'cobra-pose': 'Posture du cobra',
    'warrior-1': 'Guerrier I',
    'warrior-2': 'Guerrier II',
    'tree-pose': 'Posture de l’arbre',
    'triangle-pose': 'Posture du triangle',
    'standing-forward-fold': 'Pince debout',
    'low-lunge': 'Fente basse',
    'pigeon-pose': 'Posture du pigeon',
    'chair-pose': 'Posture de la chaise',
    'bridge-pose': 'Posture du demi-pont',
    'seated-forward-fold': 'Pince assise',
    'butterfly-pose': 'Posture du papillon',
    'boat-pose': 'Posture du bateau',
    'upward-dog': 'Chien tête en haut',
    'warrior-3': 'Guerrier III',
    'extended-side-angle': 'Angle latéral étiré',
    'supine-twist': 'Torsion allongée',
    'happy-baby': 'Bébé heureux',
    'camel-pose': 'Posture du chameau',
    'bow-pose': 'Posture de l’arc',
    'legs-up-the-wall': 'Jambes au mur',
    'easy-pose': 'Posture du tailleur',
    'corpse-pose': 'Savasana',
  },
  searchAliases: {
    'warrior-1': ['Guerrier 1'],
    'warrior-2': ['Guerrier 2'],
    'warrior-3': ['Guerrier 3'],
    'corpse-pose': ['Posture du cadavre'],
  },
  createHowTos: () => ({
    'sun-salutation': {
      steps: [
        'Inspirez en levant les bras, puis expirez en vous penchant en avant.',
        'Relevez le buste à mi-hauteur, reculez en planche et descendez sur le tapis.',
        'Inspirez en cobra, puis expirez en chien tête en bas.',
        'Avancez les pieds, redressez-vous bras levés et joignez les paumes devant la poitrine.',
      ],
      keyPoints: [
        'Laissez le souffle donner le rythme de chaque mouvement.',
        'L’enchaînement complet compte pour une répétition. Alternez le pied de départ.',
      ],
    },
    'downward-dog': {
      steps: [
        'À quatre pattes, écartez les doigts et ancrez les orteils dans le tapis.',
        'Poussez le bassin vers le haut et l’arrière pour former un V inversé.',
        'Laissez descendre les talons et relâchez la tête entre les bras.',
      ],
      keyPoints: [
        'Pliez les genoux : mieux vaut un dos long que des jambes tendues.',
        'Posez les genoux, appuyez sur Pause et récupérez en posture de l’enfant. Le temps de maintien se cumule.',
        'À éviter en cas de glaucome ou d’hypertension non contrôlée.',
      ],
    },
    'childs-pose': {
      steps: [
        'Agenouillez-vous, gros orteils joints, genoux confortablement écartés.',
        'Reculez les fesses vers les talons et avancez les mains.',
        'Posez le front et envoyez le souffle dans le dos.',
      ],
      keyPoints: [
        'Glissez un coussin dans le creux des genoux s’ils tirent.',
        'Relâchez la mâchoire et les épaules à chaque expiration.',
      ],
    },
    'cat-cow': {
      steps: [
        'Venez à quatre pattes, poignets sous les épaules.',
        'Inspirez, laissez descendre le ventre et levez la poitrine et le coccyx.',
        'Expirez, arrondissez le dos et relâchez la tête.',
      ],
      keyPoints: [
        'Chaque vague part du bassin, et la nuque suit en douceur.',
        'Un dos creux et un dos rond font une répétition.',
      ],
    },
    'cobra-pose': {
      steps: [
        'Allongez-vous sur le ventre, mains de chaque côté de la poitrine.',
        'Pressez le dessus des pieds dans le tapis et soulevez la poitrine.',
        'Restez ainsi, coudes pliés près du corps, bassin au sol.',
      ],
      keyPoints: [
        'Montez à la force du dos et redescendez un peu en cas de pincement.',
        'Après quelques respirations, redescendez et appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'warrior-1': {
      steps: [
        'Faites un grand pas en arrière et ancrez ce pied, pointe un peu ouverte.',
        'Pliez le genou avant et orientez la poitrine vers l’avant.',
        'Levez les deux bras vers le ciel et respirez calmement.',
      ],
      keyPoints: [
        'Rapprochez les pieds si le talon arrière décolle.',
        'Chronométrez un côté par série. Appuyez sur Pause si les jambes fatiguent : le temps de maintien se cumule.',
      ],
    },
    'warrior-2': {
      steps: [
        'Écartez largement les jambes et ouvrez un pied à 90 degrés.',
        'Pliez le genou de ce côté jusqu’à l’amener au-dessus de la cheville.',
        'Étirez les bras à l’horizontale et regardez au-delà de la main avant.',
      ],
      keyPoints: [
        'Gardez le buste au centre et le genou dans l’axe des orteils.',
        'Faites une série par côté. Appuyez sur Pause pour récupérer : le temps de maintien se cumule.',
      ],
    },
    'tree-pose': {
      steps: [
        'Portez le poids sur un pied et ouvrez l’autre genou sur le côté.',
        'Posez la plante du pied libre contre la jambe d’appui, sur le mollet ou l’intérieur de la cuisse.',
        'Joignez les paumes devant la poitrine ou au-dessus de la tête et fixez un point.',
      ],
      keyPoints: [
        'Placez le pied au-dessus ou en dessous du genou, jamais contre lui.',
        'Faites une série sur une jambe, puis une sur l’autre.',
      ],
    },
    'triangle-pose': {
      steps: [
        'Écartez largement les jambes, pied avant tourné vers l’extérieur, bras en croix.',
        'Étirez le buste au-dessus de la jambe avant, tendue, et posez la main sur le tibia.',
        'Levez l’autre bras vers le plafond et ouvrez la poitrine.',
      ],
      keyPoints: [
        'Allongez les deux flancs et ne verrouillez pas le genou avant.',
        'Tenez un côté pendant une série et changez à la suivante.',
      ],
    },
    'standing-forward-fold': {
      steps: [
        'Debout, pieds à largeur de hanches, fléchissez un peu les genoux.',
        'Penchez-vous depuis les hanches et posez les mains sur les tibias ou au sol.',
        'Laissez la tête s’alourdir et respirez.',
        'Remontez progressivement, mains sur les cuisses.',
      ],
      keyPoints: [
        'Laissez la gravité approfondir l’étirement, sans rebondir ni tirer.',
        'Restez à mi-hauteur en cas de mal de dos, de glaucome ou de vertiges.',
      ],
    },
    'low-lunge': {
      steps: [
        'À quatre pattes, avancez un pied entre les mains.',
        'Reculez l’autre genou jusqu’à sentir l’avant de la hanche s’étirer.',
        'Redressez le buste et levez les bras.',
      ],
      keyPoints: [
        'Dirigez le coccyx vers le sol et mettez un coussin sous le genou arrière si besoin.',
        'Faites une série avec chaque pied devant.',
      ],
    },
    'pigeon-pose': {
      steps: [
        'À quatre pattes, amenez un genou derrière le poignet du même côté.',
        'Placez le tibia en biais sur le tapis et allongez l’autre jambe derrière vous.',
        'Mettez les hanches à la même hauteur, puis gardez le buste droit ou penchez-le en avant.',
      ],
      keyPoints: [
        'Glissez un coussin sous la fesse de la jambe pliée si elle ne touche pas le tapis.',
        'Quittez aussitôt la posture si vous avez mal au genou.',
        'Chronométrez un côté par série.',
      ],
    },
    'chair-pose': {
      steps: [
        'Debout, pieds joints, levez les bras vers le ciel.',
        'Pliez les genoux et reculez les fesses, comme pour vous asseoir.',
        'Tenez, poids sur les talons, poitrine haute.',
      ],
      keyPoints: [
        'Rentrez les côtes pour ne pas trop cambrer.',
        'Quand les cuisses fatiguent, relevez-vous et appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'bridge-pose': {
      steps: [
        'Allongez-vous sur le dos, pieds à plat sous les genoux.',
        'Soulevez le bassin et entrelacez les doigts sous le dos.',
        'Pressez les bras dans le tapis et respirez, poitrine ouverte.',
        'Séparez les mains et déroulez doucement le dos.',
      ],
      keyPoints: [
        'Regardez le plafond et ne tournez pas la tête.',
        'Appuyez sur Pause entre les montées. Le temps de maintien se cumule : deux fois 30 secondes font une minute.',
      ],
    },
    'seated-forward-fold': {
      steps: [
        'Asseyez-vous, jambes tendues, orteils ramenés vers vous.',
        'Inspirez pour vous grandir, puis penchez-vous depuis les hanches.',
        'Tenez vos tibias ou vos pieds et relâchez-vous dans l’étirement.',
      ],
      keyPoints: [
        'Dirigez la poitrine vers les orteils plutôt que le nez vers les genoux.',
        'Pliez les genoux si vous sentez des tiraillements ou des fourmillements derrière.',
      ],
    },
    'butterfly-pose': {
      steps: [
        'Asseyez-vous et joignez les plantes de pieds.',
        'Tenez vos chevilles et laissez les genoux s’ouvrir.',
        'Allongez le dos et ne vous penchez en avant que si c’est confortable.',
      ],
      keyPoints: [
        'N’appuyez jamais sur les genoux pour les rapprocher du sol.',
        'Éloignez les pieds du bassin pour un étirement plus doux.',
      ],
    },
    'boat-pose': {
      steps: [
        'Asseyez-vous, genoux pliés, et tenez l’arrière des cuisses.',
        'Inclinez le buste en arrière et levez les tibias à l’horizontale.',
        'Tendez les bras devant vous, et les jambes aussi si vous le pouvez.',
      ],
      keyPoints: [
        'Reprenez vos cuisses en main si le dos commence à s’arrondir.',
        'Tenez cinq respirations, reposez les pieds, puis appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'upward-dog': {
      steps: [
        'Allongez-vous sur le ventre, mains près du bas des côtes.',
        'Tendez les bras en amenant la poitrine vers l’avant et le haut.',
        'Appuyez sur le dessus des pieds pour décoller les cuisses du tapis.',
      ],
      keyPoints: [
        'Gardez les épaules au-dessus des poignets et préférez le cobra en cas de mal de dos.',
        'Tenez quelques respirations, redescendez, puis appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'warrior-3': {
      steps: [
        'Depuis une petite fente, transférez le poids sur le pied avant.',
        'Basculez en avant en levant la jambe arrière, jusqu’à avoir le corps à l’horizontale.',
        'Étirez les bras devant vous et poussez le talon levé vers l’arrière.',
      ],
      keyPoints: [
        'Gardez les hanches à la même hauteur, mains contre un mur si besoin.',
        'Partagez chaque minute entre les deux jambes. Appuyez sur Pause pour changer : le temps de maintien se cumule.',
      ],
    },
    'extended-side-angle': {
      steps: [
        'Jambes bien écartées, tournez un pied vers l’extérieur et pliez ce genou.',
        'Posez l’avant-bras sur la cuisse de ce côté, sans peser.',
        'Étirez l’autre bras le long de l’oreille, dans le prolongement de la jambe arrière.',
      ],
      keyPoints: [
        'Ancrez le pied arrière au lieu de vous affaisser sur l’avant-bras.',
        'Faites un côté par série, en appuyant sur Pause si besoin. Le temps de maintien se cumule.',
      ],
    },
    'supine-twist': {
      steps: [
        'Allongez-vous sur le dos, bras en croix, genoux ramenés vers vous.',
        'Laissez descendre les deux genoux d’un côté.',
        'Tournez doucement la tête de l’autre côté et respirez par le ventre.',
      ],
      keyPoints: [
        'Gardez les deux épaules au sol, avec un coussin sous les genoux si besoin.',
        'Restez d’un côté pendant une série, puis changez.',
      ],
    },
    'happy-baby': {
      steps: [
        'Sur le dos, ramenez les genoux vers les aisselles.',
        'Attrapez le bord externe des pieds, plantes vers le plafond.',
        'Tirez doucement les genoux vers le sol, puis restez immobile ou bercez-vous un peu.',
      ],
      keyPoints: [
        'La tête et le coccyx restent posés sur le tapis.',
        'Tenez vos tibias si vous n’atteignez pas vos pieds.',
      ],
    },
    'camel-pose': {
      steps: [
        'À genoux, buste droit, soutenez le bas du dos avec les mains.',
        'Soulevez la poitrine et arquez le dos vers l’arrière, hanches au-dessus des genoux.',
        'N’allez chercher les talons que si la respiration reste facile.',
        'Remontez en commençant par la poitrine, mains dans le bas du dos.',
      ],
      keyPoints: [
        'Gardez la nuque longue. Évitez cette posture si vous avez mal au dos ou au cou.',
        'Restez environ 20 secondes, redressez-vous, puis appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'bow-pose': {
      steps: [
        'Sur le ventre, pliez les genoux et attrapez vos chevilles.',
        'Poussez les pieds vers l’arrière pour soulever la poitrine et les cuisses.',
        'Continuez à respirer, sans écarter les genoux plus que les hanches.',
      ],
      keyPoints: [
        'À éviter en cas de grossesse ou de douleur au dos ou aux épaules.',
        'Relâchez après quelques respirations et appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'legs-up-the-wall': {
      steps: [
        'Asseyez-vous de profil, une hanche près d’un mur.',
        'Allongez-vous en pivotant pour poser les jambes contre le mur.',
        'Détendez-vous, bras ouverts, en respirant lentement.',
        'Pour finir, pliez les genoux et roulez sur le côté.',
      ],
      keyPoints: [
        'Éloignez-vous du mur si l’arrière des cuisses tire.',
        'Quittez la posture si les pieds fourmillent ou s’engourdissent.',
        'À éviter en cas de glaucome ou d’hypertension non contrôlée.',
      ],
    },
    'easy-pose': {
      steps: [
        'Asseyez-vous en tailleur, chaque pied sous le genou opposé.',
        'Posez les mains sur les genoux et allongez la colonne.',
        'Fermez les yeux et suivez le va-et-vient du souffle.',
      ],
      keyPoints: [
        'Asseyez-vous sur une couverture pliée pour avoir les hanches plus hautes que les genoux.',
        'À la moitié du temps, inversez le croisement des jambes sans arrêter le chrono.',
      ],
    },
    'corpse-pose': {
      steps: [
        'Allongez-vous sur le dos et laissez les pieds s’ouvrir.',
        'Posez les bras un peu écartés du corps, paumes vers le ciel.',
        'Fermez les yeux et relâchez chaque partie du corps, des orteils au front.',
        'Roulez sur le côté avant de vous asseoir lentement.',
      ],
      keyPoints: [
        'Un coussin sous les genoux soulage le bas du dos.',
        'Quand l’esprit vagabonde, revenez à votre respiration naturelle.',
      ],
    },
  }),
};
