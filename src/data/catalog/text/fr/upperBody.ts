import type { CategoryText } from '../catalogText';

export const UPPER_BODY_TEXT: CategoryText<'upperBody'> = {
  names: {
    'push-ups': 'Pompes',
    'knee-push-ups': 'Pompes sur les genoux',
    'diamond-push-ups': 'Pompes diamant',
    'pull-ups': 'Tractions',
    'dead-hang': 'Suspension à la barre',
    'bench-dips': 'Dips sur banc',
    'pike-push-ups': 'Pompes piquées',
    'inverted-rows': 'Tractions australiennes',
    'chin-ups': 'Tractions en supination',
    dips: 'Dips',
    'incline-push-ups': 'Pompes inclinées',
    'wall-push-ups': 'Pompes au mur',
    'decline-push-ups': 'Pompes déclinées',
    'wide-push-ups': 'Pompes larges',
    'arm-circles': 'Cercles de bras',
    'band-pull-aparts': 'Pull-apart à l’élastique',
    'band-rows': 'Rowing à l’élastique',
    'plank-up-downs': 'Gainage commando',
    'negative-pull-ups': 'Tractions négatives',
    'face-pulls': 'Face pull',
    'wall-angels': 'Anges au mur',
    'prone-y-raises': 'Élévations en Y au sol',
    'scapular-pull-ups': 'Tractions scapulaires',
    'band-external-rotations': 'Rotations externes à l’élastique',
    'hindu-push-ups': 'Pompes hindoues',
    'clap-push-ups': 'Pompes claquées',
    'wall-handstand': 'Équilibre sur les mains au mur',
    'muscle-ups': 'Muscle-ups',
  },
  searchAliases: {
    'diamond-push-ups': ['Pompes serrées'],
    'pull-ups': ['Tractions en pronation'],
    'bench-dips': ['Dips sur chaise'],
    'inverted-rows': ['Rowing inversé'],
    'band-external-rotations': ['Coiffe des rotateurs'],
    'wall-handstand': ['ATR', 'Poirier'],
  },
  createHowTos: () => ({
    'push-ups': {
      steps: [
        'Posez les mains un peu plus écartées que les épaules et reculez les pieds.',
        'Descendez jusqu’à avoir la poitrine à un poing du sol.',
        'Poussez pour remonter jusqu’à tendre les bras.',
      ],
      keyPoints: [
        'Gardez le corps aligné de la tête aux talons.',
        'Dirigez les coudes vers l’arrière, pas sur les côtés.',
      ],
    },
    'knee-push-ups': {
      steps: [
        'À genoux, avancez les mains jusqu’à aligner les cuisses et le buste.',
        'Pliez les coudes et amenez la poitrine entre les mains.',
        'Repoussez le sol en montant la poitrine et le bassin ensemble.',
      ],
      keyPoints: [
        'Gardez une ligne droite des genoux aux épaules, sans lever les fesses.',
        'Protégez vos genoux avec un tapis ou une serviette pliée.',
      ],
    },
    'diamond-push-ups': {
      steps: [
        'En planche bras tendus, joignez les pouces et les index sous la poitrine.',
        'Descendez le sternum vers les mains, coudes le long des côtes.',
        'Tendez complètement les bras en contractant les triceps.',
      ],
      keyPoints: [
        'Écartez les mains si vous avez mal aux poignets ou aux coudes.',
        'Posez les genoux dès que le bassin s’affaisse.',
      ],
    },
    'pull-ups': {
      steps: [
        'Suspendez-vous, paumes vers l’avant, mains un peu plus écartées que les épaules.',
        'Tirez les coudes vers le bas jusqu’à passer le menton au-dessus de la barre.',
        'Contrôlez la descente jusqu’à avoir les bras tendus.',
      ],
      keyPoints: [
        'Gardez les jambes immobiles : ni élan ni balancement.',
        'Montez la poitrine vers la barre au lieu de tendre le cou.',
        'Vous n’y arrivez pas encore ? Commencez par les tractions négatives.',
      ],
    },
    'dead-hang': {
      steps: [
        'Saisissez une barre bien fixée, mains à largeur d’épaules, pouces refermés autour.',
        'Décollez doucement les pieds et suspendez-vous, bras tendus.',
        'Respirez lentement et reposez les pieds avant que les mains ne lâchent.',
      ],
      keyPoints: [
        'Gardez la pointe des pieds sur une box si les épaules tirent.',
        'Commencez par 15 secondes, descendez, puis appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'bench-dips': {
      steps: [
        'Asseyez-vous sur un banc stable et tenez le bord, mains près des hanches.',
        'Avancez les fesses hors du banc, genoux pliés, pieds à plat.',
        'Pliez les coudes vers l’arrière, sans dépasser 90 degrés.',
        'Poussez sur les paumes pour remonter.',
      ],
      keyPoints: [
        'Le dos frôle le banc pendant tout le mouvement.',
        'Descendez moins bas si vous sentez un pincement à l’avant de l’épaule.',
      ],
    },
    'pike-push-ups': {
      steps: [
        'En planche bras tendus, rapprochez les pieds des mains et montez le bassin.',
        'Descendez le sommet du crâne juste devant le bout des doigts.',
        'Poussez vers le haut et l’arrière jusqu’à avoir la tête entre les bras.',
      ],
      keyPoints: [
        'Gardez le bassin haut pour faire travailler les épaules.',
        'Arrêtez-vous avant le sol : ne prenez jamais appui sur la tête.',
      ],
    },
    'inverted-rows': {
      steps: [
        'Allongez-vous sous une barre fixée à hauteur de taille et saisissez-la en pronation.',
        'Plantez les talons et montez le bassin pour aligner le corps.',
        'Amenez la poitrine à la barre en serrant les omoplates.',
        'Redescendez lentement jusqu’à tendre les bras.',
      ],
      keyPoints: [
        'Serrez les fessiers pour que le bassin monte avec la poitrine.',
        'C’est plus facile avec une barre plus haute ou les genoux pliés.',
      ],
    },
    'chin-ups': {
      steps: [
        'Saisissez la barre à largeur d’épaules, paumes vers vous.',
        'Tirez les coudes vers les côtes et passez le menton au-dessus de la barre.',
        'Redescendez en deux secondes, jusqu’à avoir les bras tendus.',
      ],
      keyPoints: [
        'Gardez les pieds un peu en avant pour ne pas vous balancer.',
        'Ne vous laissez pas retomber d’un coup, bras tendus.',
      ],
    },
    dips: {
      steps: [
        'Prenez appui sur des barres parallèles, bras tendus.',
        'Penchez un peu le buste et descendez jusqu’à avoir le haut des bras à l’horizontale.',
        'Poussez sur les barres pour remonter.',
      ],
      keyPoints: [
        'Gardez les épaules basses, loin des oreilles.',
        'Limitez la descente à ce que vos épaules permettent sans douleur.',
      ],
    },
    'incline-push-ups': {
      steps: [
        'Posez les mains sur un banc qui ne peut pas glisser.',
        'Reculez les pieds jusqu’à former une ligne droite avec le corps.',
        'Amenez le bas de la poitrine au bord du banc, puis repoussez.',
      ],
      keyPoints: [
        'C’est la poitrine qui arrive au banc en premier, pas le ventre.',
        'Choisissez un appui plus bas à mesure que vous progressez.',
      ],
    },
    'wall-push-ups': {
      steps: [
        'Placez-vous face à un mur, à un peu plus d’une longueur de bras.',
        'Posez-y les paumes à hauteur de poitrine, à largeur d’épaules.',
        'Pliez les coudes jusqu’à frôler le mur du nez, puis repoussez.',
      ],
      keyPoints: [
        'Inclinez-vous d’un seul bloc, depuis les chevilles.',
        'Reculez les pieds pour corser l’exercice.',
      ],
    },
    'decline-push-ups': {
      steps: [
        'Posez la pointe des pieds sur un banc bas, mains sous les épaules.',
        'Serrez les abdos et descendez jusqu’à approcher le visage du sol.',
        'Remontez sans laisser le bassin s’affaisser.',
      ],
      keyPoints: [
        'Maîtrisez 15 pompes classiques avant de surélever les pieds.',
        'Plus le banc est haut, plus les épaules travaillent.',
      ],
    },
    'wide-push-ups': {
      steps: [
        'En planche bras tendus, écartez les appuis d’une largeur de main de chaque côté.',
        'Tournez un peu les doigts vers l’extérieur et descendez jusqu’à étirer les pectoraux.',
        'Remontez comme si vous vouliez rapprocher les mains.',
      ],
      keyPoints: [
        'Gardez les mains au niveau de la poitrine, pas de la tête.',
        'Resserrez les mains si les épaules tirent.',
      ],
    },
    'arm-circles': {
      steps: [
        'Debout, grandissez-vous et tendez les bras sur les côtés.',
        'Dessinez de petits cercles vers l’avant avec les deux bras, puis agrandissez-les peu à peu.',
        'Changez de sens à la moitié de la série.',
      ],
      keyPoints: [
        'Le mouvement part des épaules et la nuque reste détendue.',
        'Un cercle des deux bras compte pour une répétition.',
      ],
    },
    'band-pull-aparts': {
      steps: [
        'Tenez un élastique léger devant vous, à hauteur de poitrine.',
        'Bras tendus, écartez les mains jusqu’à ce qu’il touche la poitrine.',
        'Ramenez les mains en freinant le retour.',
      ],
      keyPoints: [
        'Serrez les omoplates sans hausser les épaules.',
        'Gardez les côtes rentrées, sans vous pencher en arrière.',
      ],
    },
    'band-rows': {
      steps: [
        'Asseyez-vous, jambes tendues, et passez un élastique autour des pieds.',
        'Prenez une extrémité dans chaque main et redressez le dos.',
        'Tirez les mains vers le bas des côtes, marquez un temps, puis relâchez lentement.',
      ],
      keyPoints: [
        'Vérifiez que l’élastique est intact et ne peut pas glisser des pieds.',
        'Pliez un peu les genoux si le dos s’arrondit.',
      ],
    },
    'plank-up-downs': {
      steps: [
        'Placez-vous en planche sur les avant-bras, pieds écartés.',
        'Montez sur une main, puis sur l’autre.',
        'Revenez sur les avant-bras, un bras après l’autre.',
      ],
      keyPoints: [
        'Ne laissez pas le bassin se balancer d’un côté à l’autre.',
        'Une montée et une descente font une répétition. Alternez le bras qui commence.',
      ],
    },
    'negative-pull-ups': {
      steps: [
        'Montez sur une box pour avoir le menton au-dessus de la barre, paumes vers l’avant.',
        'Serrez fort la barre et décollez les pieds de la box.',
        'Descendez en trois à cinq secondes, jusqu’à avoir les bras tendus.',
        'Remontez sur la box pour la répétition suivante.',
      ],
      keyPoints: [
        'Gardez un rythme lent et régulier jusqu’en bas.',
        'Arrêtez la série dès que vous ne contrôlez plus la descente.',
      ],
    },
    'face-pulls': {
      steps: [
        'Fixez solidement un élastique en bon état à hauteur d’épaules et prenez les deux bouts.',
        'Reculez, bras tendus, jusqu’à le mettre sous tension.',
        'Tirez les mains vers les oreilles, coudes hauts et écartés.',
        'Tenez une seconde, puis tendez de nouveau les bras.',
      ],
      keyPoints: [
        'Terminez le tirage les poings vers le plafond.',
        'N’avancez pas la tête vers l’élastique.',
      ],
    },
    'wall-angels': {
      steps: [
        'Plaquez le dos et la tête contre un mur, pieds un peu en avant.',
        'Placez les bras en chandelier contre le mur, coudes pliés.',
        'Faites-les glisser au-dessus de la tête, puis ramenez les coudes vers le bas.',
      ],
      keyPoints: [
        'Arrêtez-vous avant que le bas du dos ne se creuse.',
        'Si les poignets ne touchent pas le mur, ne forcez pas.',
      ],
    },
    'prone-y-raises': {
      steps: [
        'À plat ventre, tendez les bras en Y devant vous, pouces vers le haut.',
        'Décollez un peu les deux bras avec les muscles qui entourent les omoplates.',
        'Tenez deux secondes, puis reposez les bras en douceur.',
      ],
      keyPoints: [
        'La poitrine reste au sol et le regard vers le tapis.',
        'Gardez les bras tendus ; il suffit de les lever de quelques centimètres.',
      ],
    },
    'scapular-pull-ups': {
      steps: [
        'Suspendez-vous à la barre et laissez les épaules monter vers les oreilles.',
        'Abaissez les omoplates pour soulever légèrement le corps.',
        'Marquez un temps en haut, puis redescendez lentement.',
      ],
      keyPoints: [
        'Les coudes restent tendus du début à la fin.',
        'Le mouvement est court et se ressent sous les aisselles.',
      ],
    },
    'band-external-rotations': {
      steps: [
        'Fixez solidement un élastique léger en bon état à hauteur de coude et placez-vous de profil.',
        'Tenez-le de la main la plus éloignée, coude plié contre le corps.',
        'Faites pivoter l’avant-bras vers l’extérieur, puis revenez lentement.',
      ],
      keyPoints: [
        'Coincez une serviette roulée entre le coude et les côtes.',
        'Comptez chaque rotation vers l’extérieur et changez de bras à chaque série.',
      ],
    },
    'hindu-push-ups': {
      steps: [
        'Partez en appui sur les mains et les pieds, bassin haut, pieds écartés.',
        'Pliez les coudes et plongez la poitrine vers l’avant, au ras du sol.',
        'Tendez les bras et relevez la poitrine, bassin bas.',
        'Remontez le bassin vers l’arrière pour terminer la répétition.',
      ],
      keyPoints: [
        'Dessinez une seule courbe fluide et inspirez en plongeant.',
        'Serrez les fessiers pendant la cambrure pour soutenir le bas du dos.',
      ],
    },
    'clap-push-ups': {
      steps: [
        'En planche bras tendus, corps gainé, descendez vite la poitrine.',
        'Poussez assez fort pour décoller les mains du sol, et claquez-les.',
        'Amortissez la réception en fléchissant les coudes, puis reprenez la planche.',
      ],
      keyPoints: [
        'Maîtrisez d’abord 20 pompes strictes et échauffez vos poignets.',
        'Travaillez l’impulsion et la réception avant d’ajouter le claquement.',
      ],
    },
    'wall-handstand': {
      steps: [
        'Placez-vous en planche bras tendus, talons contre un mur.',
        'Faites grimper les pieds en reculant peu à peu les mains vers le mur.',
        'Repoussez le sol, bras tendus, et tenez en respirant régulièrement.',
        'Redescendez pas à pas tant qu’il vous reste de la force.',
      ],
      keyPoints: [
        'À éviter en cas d’hypertension, de glaucome ou de douleur aux poignets.',
        'Tenez 10 à 20 secondes, redescendez, puis appuyez sur Pause. Le temps de maintien se cumule.',
      ],
    },
    'muscle-ups': {
      steps: [
        'Suspendez-vous en pronation et amorcez un léger balancement vers l’avant.',
        'Au retour, tirez la barre de façon explosive vers le bas des côtes.',
        'Basculez le buste au-dessus de la barre et poussez jusqu’à tendre les bras.',
        'Revenez en suspension par le même chemin, en freinant la descente.',
      ],
      keyPoints: [
        'Maîtrisez d’abord 10 tractions strictes et autant de dips.',
        'Passez les deux coudes ensemble, jamais l’un après l’autre.',
      ],
    },
  }),
};
