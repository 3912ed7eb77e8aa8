import type { CategoryText } from '../catalogText';

export const CORE_TEXT: CategoryText<'core'> = {
  names: {
    plank: 'Gainage planche',
    crunches: 'Crunchs',
    'sit-ups': 'Relevés de buste',
    'leg-raises': 'Relevés de jambes',
    'side-plank': 'Gainage latéral',
    'bicycle-crunches': 'Crunchs bicyclette',
    'russian-twists': 'Russian twists',
    'dead-bugs': 'Dead bug',
    'bird-dogs': 'Bird dog',
    'reverse-crunches': 'Crunchs inversés',
    supermans: 'Superman',
    'flutter-kicks': 'Battements de jambes',
    'v-ups': 'V-ups',
    'shoulder-taps': 'Planche avec touchers d’épaules',
    'hollow-hold': 'Hollow hold',
    'heel-touches': 'Touchers de talons',
    'toe-touches': 'Crunchs jambes à la verticale',
    'ab-wheel-rollouts': 'Roue abdominale',
    'hanging-knee-raises': 'Relevés de genoux à la barre',
    'seated-knee-tucks': 'Relevés de genoux assis',
    'side-plank-hip-lifts': 'Gainage latéral dynamique',
    'standing-side-crunches': 'Crunchs latéraux debout',
    'back-extensions': 'Extensions lombaires',
    'bear-plank': 'Planche de l’ours',
    'reverse-plank': 'Planche inversée',
    'pallof-press': 'Pallof press',
    'toes-to-bar': 'Toes-to-bar',
    'l-sit': 'L-sit',
  },
  searchAliases: {
    plank: ['Gainage ventral'],
    crunches: ['Abdos', 'Abdominaux'],
    'sit-ups': ['Abdos', 'Abdominaux', 'Redressements assis'],
    'leg-raises': ['Abdos du bas'],
    'side-plank': ['Planche latérale'],
    'bicycle-crunches': ['Abdos vélo'],
    'russian-twists': ['Rotations russes'],
    'reverse-crunches': ['Abdos inversés'],
    'v-ups': ['Abdos en V', 'Portefeuille'],
    'hollow-hold': ['Gainage cuillère'],
    'ab-wheel-rollouts': ['Roulette à abdos'],
    'bear-plank': ['Gainage de l’ours'],
    'reverse-plank': ['Gainage dorsal'],
  },
  createHowTos: () => ({
    plank: {
      steps: [
        'Posez les avant-bras sur le tapis, coudes sous les épaules.',
        'Reculez les pieds jusqu’à aligner tout le corps.',
        'Serrez les abdos et les fessiers, et tenez sans bloquer la respiration.',
      ],
      keyPoints: [
        'Relâchez la position dès que le bassin s’affaisse.',
        'Appuyez sur Pause pour récupérer. Le temps de maintien se cumule : trois fois 20 secondes font une minute.',
      ],
    },
    crunches: {
      steps: [
        'Allongez-vous sur le dos, genoux pliés, mains sur les cuisses.',
        'Soufflez et décollez les omoplates en glissant les mains vers les genoux.',
        'Déroulez lentement jusqu’à ce que la tête frôle le tapis.',
      ],
      keyPoints: [
        'Laissez l’espace d’un poing entre le menton et la poitrine.',
        'Le bas du dos reste au sol.',
      ],
    },
    'sit-ups': {
      steps: [
        'Allongez-vous sur le dos, genoux pliés, pieds à plat, bras croisés.',
        'Enroulez la tête, les épaules puis le dos jusqu’à vous asseoir.',
        'Déroulez de la même façon, sans vous laisser tomber.',
      ],
      keyPoints: [
        'Ne donnez pas d’à-coup avec la nuque pour démarrer.',
        'Passez aux crunchs si vous avez mal au bas du dos.',
      ],
    },
    'leg-raises': {
      steps: [
        'Allongez-vous sur le dos, jambes serrées, paumes au sol près des hanches.',
        'Levez les jambes jusqu’à la verticale.',
        'Redescendez-les lentement, sans poser les talons.',
      ],
      keyPoints: [
        'Arrêtez la descente avant que le dos ne se creuse.',
        'Pliez les genoux pour alléger l’effort.',
      ],
    },
    'side-plank': {
      steps: [
        'Allongez-vous sur le côté, en appui sur un coude placé juste sous l’épaule.',
        'Superposez les pieds et montez le bassin pour aligner le corps.',
        'Tenez en repoussant le sol avec l’avant-bras.',
      ],
      keyPoints: [
        'Posez le genou du dessous pour une version plus facile.',
        'Chronométrez un côté par série. Appuyez sur Pause pour récupérer : le temps de maintien se cumule.',
      ],
    },
    'bicycle-crunches': {
      steps: [
        'Sur le dos, levez les genoux et placez le bout des doigts derrière les oreilles.',
        'Tournez une épaule vers le genou opposé en tendant l’autre jambe.',
        'Passez de l’autre côté dans un pédalage fluide.',
      ],
      keyPoints: [
        'Tournez le buste au lieu de tirer sur la tête.',
        'Chaque rotation compte pour une répétition : gauche et droite en font deux.',
      ],
    },
    'russian-twists': {
      steps: [
        'Asseyez-vous, genoux pliés, et inclinez-vous en arrière jusqu’à sentir les abdos.',
        'Joignez les mains et tournez le buste d’un côté.',
        'Repassez par le centre et tournez de l’autre côté.',
      ],
      keyPoints: [
        'Gardez le dos droit ; ne décollez les pieds que s’il le reste.',
        'Chaque rotation, à gauche ou à droite, compte pour une répétition.',
      ],
    },
    'dead-bugs': {
      steps: [
        'Sur le dos, tendez les bras vers le plafond, genoux au-dessus des hanches.',
        'Descendez lentement un bras derrière la tête en allongeant la jambe opposée.',
        'Revenez, puis recommencez avec l’autre bras et l’autre jambe.',
      ],
      keyPoints: [
        'Soufflez pendant l’extension, bas du dos plaqué au sol.',
        'Chaque aller-retour compte pour une répétition.',
      ],
    },
    'bird-dogs': {
      steps: [
        'Placez-vous à quatre pattes, regard vers le sol.',
        'Tendez un bras devant vous et la jambe opposée derrière.',
        'Tenez le temps d’une respiration, revenez et changez de côté.',
      ],
      keyPoints: [
        'Imaginez une tasse posée sur le bas du dos, à ne pas renverser.',
        'Chaque extension, à gauche ou à droite, compte pour une répétition.',
      ],
    },
    'reverse-crunches': {
      steps: [
        'Sur le dos, bras le long du corps, levez les jambes, genoux pliés.',
        'Décollez le bassin du tapis en amenant les genoux vers la poitrine.',
        'Reposez lentement le bassin en gardant les pieds en l’air.',
      ],
      keyPoints: [
        'Enroulez le bassin au lieu de prendre de l’élan avec les jambes.',
        'Ne faites pas porter le poids sur la nuque.',
      ],
    },
    supermans: {
      steps: [
        'Allongez-vous sur le ventre, bras tendus devant vous.',
        'Décollez légèrement les bras, la poitrine et les jambes.',
        'Tenez deux secondes, puis relâchez.',
      ],
      keyPoints: [
        'Cherchez la longueur plutôt que la hauteur.',
        'Regardez le sol pour garder la nuque dans le prolongement du dos.',
      ],
    },
    'flutter-kicks': {
      steps: [
        'Allongez-vous sur le dos, mains sous les fesses.',
        'Décollez un peu les deux jambes tendues.',
        'Faites de petits battements rapides de haut en bas, en alternant.',
      ],
      keyPoints: [
        'Montez les jambes plus haut si le dos commence à se creuser.',
        'Un battement de chaque jambe fait une répétition.',
      ],
    },
    'v-ups': {
      steps: [
        'Allongez-vous sur le dos, bras tendus derrière la tête, jambes serrées.',
        'Levez les jambes et le buste en même temps, mains vers les pieds.',
        'Redescendez les jambes et le buste ensemble, en freinant.',
      ],
      keyPoints: [
        'En haut, restez un instant en équilibre sur les fesses.',
        'Groupez les genoux si la version jambes tendues tire sur le dos.',
      ],
    },
    'shoulder-taps': {
      steps: [
        'Placez-vous en planche bras tendus, pieds plus écartés que les hanches.',
        'Levez une main et touchez l’épaule opposée.',
        'Reposez-la en douceur et changez de main.',
      ],
      keyPoints: [
        'Allez assez lentement pour que le bassin ne bouge pas.',
        'Chaque épaule touchée compte pour une répétition.',
      ],
    },
    'hollow-hold': {
      steps: [
        'Allongez-vous sur le dos et plaquez les lombaires contre le tapis.',
        'Décollez les épaules et les jambes tendues pour former une légère courbe.',
        'Tendez les bras le long des oreilles et tenez.',
      ],
      keyPoints: [
        'Si le bas du dos décolle, pliez les genoux et ramenez les bras devant vous.',
        'Tenez 15 secondes, reposez bras et jambes, puis appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'heel-touches': {
      steps: [
        'Sur le dos, pliez les genoux, pieds à plat et un peu écartés.',
        'Décollez les épaules et les bras, tendus le long du corps.',
        'Inclinez le buste sur le côté pour toucher un talon, puis l’autre.',
      ],
      keyPoints: [
        'Le mouvement part de la taille et la nuque reste détendue.',
        'Comptez chaque talon touché.',
      ],
    },
    'toe-touches': {
      steps: [
        'Allongez-vous sur le dos et tendez les deux jambes vers le plafond.',
        'Décollez le haut du dos en tendant les mains vers les orteils.',
        'Reposez les épaules en gardant les jambes en l’air.',
      ],
      keyPoints: [
        'Atteindre les tibias suffit : l’essentiel est de décoller les épaules.',
        'Gardez les jambes immobiles au lieu de les ramener vers vous.',
      ],
    },
    'ab-wheel-rollouts': {
      steps: [
        'À genoux sur un coussin, tenez la roue à l’aplomb des épaules.',
        'Rentrez le coccyx et faites rouler la roue vers l’avant en laissant suivre le bassin.',
        'Arrêtez-vous avant que le dos ne se creuse, puis revenez à la force des abdos.',
      ],
      keyPoints: [
        'Pour apprendre, placez-vous face à un mur qui arrêtera la roue.',
        'Le moindre pincement dans le bas du dos signale que vous allez trop loin.',
      ],
    },
    'hanging-knee-raises': {
      steps: [
        'Suspendez-vous à une barre, jambes serrées et immobiles.',
        'Montez les genoux plus haut que les hanches en enroulant le bassin.',
        'Redescendez lentement les jambes jusqu’à les tendre.',
      ],
      keyPoints: [
        'Attendez la fin de tout balancement avant la répétition suivante.',
        'Tirez légèrement la barre vers le bas pour stabiliser les épaules.',
      ],
    },
    'seated-knee-tucks': {
      steps: [
        'Asseyez-vous, mains posées derrière vous, pieds décollés du sol.',
        'Inclinez le buste en arrière en allongeant les jambes.',
        'Ramenez les genoux et la poitrine l’un vers l’autre.',
      ],
      keyPoints: [
        'Les mains servent à garder l’équilibre, pas à pousser.',
        'Allongez moins les jambes si l’effort passe dans le dos.',
      ],
    },
    'side-plank-hip-lifts': {
      steps: [
        'Placez-vous en planche latérale sur l’avant-bras, main libre sur la hanche.',
        'Descendez le bassin jusqu’à frôler le tapis.',
        'Remontez-le le plus haut possible à la force des obliques.',
      ],
      keyPoints: [
        'Montez et descendez à la verticale, sans basculer le buste en avant.',
        'Une descente et une montée font une répétition. Changez de côté à chaque série.',
      ],
    },
    'standing-side-crunches': {
      steps: [
        'Debout, pieds écartés, posez les mains derrière la tête sans appuyer.',
        'Levez un genou sur le côté et approchez-en le coude du même côté.',
        'Redressez-vous, puis alternez.',
      ],
      keyPoints: [
        'Inclinez-vous bien sur le côté, comme entre deux murs.',
        'Chaque genou levé compte pour une répétition.',
      ],
    },
    'back-extensions': {
      steps: [
        'Réglez le coussin juste sous les os du bassin et calez les chevilles.',
        'Croisez les bras et basculez le buste en avant depuis les hanches.',
        'Relevez le buste jusqu’à l’aligner avec les jambes.',
      ],
      keyPoints: [
        'Remontez sans élan et sans vous cambrer au-delà de cette ligne.',
        'Restez au poids du corps jusqu’à réussir 15 répétitions fluides.',
      ],
    },
    'bear-plank': {
      steps: [
        'Mettez-vous à quatre pattes, orteils plantés dans le sol.',
        'Poussez sur les mains et décollez à peine les genoux du tapis.',
        'Tenez, le dos plat comme une table.',
      ],
      keyPoints: [
        'Gardez les genoux sous les hanches et le bassin bas.',
        'Appuyez sur Pause dès que vous posez les genoux. Le temps de maintien se cumule.',
      ],
    },
    'reverse-plank': {
      steps: [
        'Asseyez-vous, jambes tendues, mains derrière les hanches, doigts vers l’avant.',
        'Poussez sur les paumes et les talons pour monter le bassin bien haut.',
        'Tenez, poitrine ouverte, regard vers le plafond.',
      ],
      keyPoints: [
        'Ne laissez pas la tête tomber en arrière ; pliez les genoux si besoin.',
        'Quand le bassin descend, asseyez-vous et appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'pallof-press': {
      steps: [
        'Fixez solidement un élastique en bon état à hauteur de poitrine et placez-vous de profil.',
        'Tenez-le bien tendu, à deux mains, contre le sternum.',
        'Tendez les bras droit devant, tenez deux secondes, puis revenez.',
      ],
      keyPoints: [
        'Ne laissez pas l’élastique faire tourner les épaules ou le bassin.',
        'Comptez chaque poussée et changez de côté à la série suivante.',
      ],
    },
    'toes-to-bar': {
      steps: [
        'Suspendez-vous en pronation, prise ferme, un peu plus large que les épaules.',
        'Appuyez sur la barre vers le bas et montez les pieds jusqu’à la toucher.',
        'Redescendez les jambes sans relâcher les abdos.',
      ],
      keyPoints: [
        'Maîtrisez d’abord les relevés de genoux à la barre.',
        'Terminez la série avant que les mains ne commencent à glisser.',
      ],
    },
    'l-sit': {
      steps: [
        'Prenez appui sur des barres parallèles, bras tendus, épaules basses.',
        'Levez les jambes devant vous jusqu’à hauteur des hanches.',
        'Tenez, cuisses contractées, pointes de pieds tendues.',
      ],
      keyPoints: [
        'Commencez genoux groupés, puis tendez une jambe à la fois.',
        'Dix secondes, c’est déjà bien. Appuyez sur Pause entre les essais : le temps de maintien se cumule.',
      ],
    },
  }),
};
