import type { CategoryText } from '../catalogText';

export const LOWER_BODY_TEXT: CategoryText<'lowerBody'> = {
  names: {
    squats: 'Squats',
    lunges: 'Fentes',
    'glute-bridges': 'Pont fessier',
    'calf-raises': 'Mollets debout',
    'reverse-lunges': 'Fentes arrière',
    'bulgarian-split-squats': 'Squats bulgares',
    'sumo-squats': 'Squats sumo',
    'jump-squats': 'Squats sautés',
    'side-lunges': 'Fentes latérales',
    'step-ups': 'Step-ups',
    'donkey-kicks': 'Donkey kicks',
    'side-lying-leg-raises': 'Abductions de hanche au sol',
    'walking-lunges': 'Fentes marchées',
    'single-leg-glute-bridges': 'Pont fessier sur une jambe',
    'fire-hydrants': 'Fire hydrants',
    clamshells: 'Clamshells',
    'single-leg-deadlifts': 'Soulevé de terre sur une jambe',
    'sit-to-stands': 'Assis-debout',
    'good-mornings': 'Good morning',
    'jumping-lunges': 'Fentes sautées',
    'curtsy-lunges': 'Fentes croisées',
    'lateral-band-walks': 'Marche latérale à l’élastique',
    'pistol-squats': 'Pistol squats',
    'inner-thigh-lifts': 'Adductions de hanche au sol',
    'leg-swings': 'Balancements de jambe',
    'standing-leg-curls': 'Leg curl debout',
    'single-leg-balance': 'Équilibre sur une jambe',
    'tibialis-raises': 'Relevés de pointes de pieds',
    'sliding-leg-curls': 'Leg curl glissé',
    'nordic-curls': 'Nordic curl',
  },
  searchAliases: {
    squats: ['Flexions de jambes'],
    'glute-bridges': ['Relevés de bassin'],
    'calf-raises': ['Extensions mollets'],
    'step-ups': ['Montées sur banc'],
  },
  createHowTos: () => ({
    squats: {
      steps: [
        'Placez les pieds à largeur d’épaules, pointes légèrement ouvertes.',
        'Descendez comme pour vous asseoir, cuisses à peu près à l’horizontale.',
        'Poussez sur toute la plante des pieds pour vous redresser.',
      ],
      keyPoints: [
        'Gardez les genoux dans l’axe des pieds.',
        'Les talons restent au sol et la poitrine haute.',
      ],
    },
    lunges: {
      steps: [
        'Pieds à largeur de hanches, faites un grand pas en avant.',
        'Pliez les deux jambes jusqu’à ce que le genou arrière frôle le sol.',
        'Poussez sur le pied avant pour revenir, puis changez de jambe.',
      ],
      keyPoints: [
        'Ne laissez pas le genou avant partir vers l’intérieur.',
        'Chaque fente compte pour une répétition : gauche et droite en font deux.',
      ],
    },
    'glute-bridges': {
      steps: [
        'Allongez-vous sur le dos, genoux pliés, talons près des fesses.',
        'Poussez sur les talons jusqu’à aligner genoux, bassin et épaules.',
        'Serrez les fessiers une seconde, puis redescendez.',
      ],
      keyPoints: [
        'Montez le bassin sans creuser le dos.',
        'En cas de crampe à l’arrière des cuisses, rapprochez les pieds des fesses.',
      ],
    },
    'calf-raises': {
      steps: [
        'Tenez-vous debout, pieds parallèles, une main au mur si besoin pour l’équilibre.',
        'Montez le plus haut possible sur la pointe des pieds.',
        'Marquez un temps, puis redescendez les talons en deux secondes.',
      ],
      keyPoints: [
        'Appuyez sur les gros orteils pour que les chevilles ne partent pas vers l’extérieur.',
        'Ne rebondissez pas en bas du mouvement.',
      ],
    },
    'reverse-lunges': {
      steps: [
        'Debout, faites un grand pas en arrière, sur la pointe du pied.',
        'Descendez le genou arrière vers le sol, tibia avant presque vertical.',
        'Poussez sur le talon avant pour vous relever, puis changez de jambe.',
      ],
      keyPoints: [
        'Gardez l’essentiel du poids sur la jambe avant.',
        'Comptez une répétition chaque fois que vous vous relevez.',
      ],
    },
    'bulgarian-split-squats': {
      steps: [
        'Placez-vous dos à un banc, à un grand pas, et posez-y le pied arrière.',
        'Descendez le genou arrière jusqu’à avoir la cuisse avant presque à l’horizontale.',
        'Remontez en poussant sur le pied avant.',
      ],
      keyPoints: [
        'Si le talon avant décolle, avancez davantage ce pied.',
        'Comptez toutes les répétitions sur une jambe et changez à chaque série.',
      ],
    },
    'sumo-squats': {
      steps: [
        'Écartez largement les pieds et ouvrez les pointes sans forcer.',
        'Descendez le bassin à la verticale, entre les talons.',
        'Remontez en serrant les adducteurs et les fessiers.',
      ],
      keyPoints: [
        'Poussez les genoux vers l’extérieur, dans l’axe des pieds.',
        'Gardez le buste plus droit que dans un squat classique.',
      ],
    },
    'jump-squats': {
      steps: [
        'Descendez en demi-squat, bras vers l’arrière.',
        'Lancez les bras en l’air et sautez le plus haut possible.',
        'Réceptionnez-vous sur l’avant des pieds et enchaînez le squat suivant.',
      ],
      keyPoints: [
        'Une bonne réception ne fait pas de bruit.',
        'Reposez-vous dès que les genoux commencent à rentrer.',
      ],
    },
    'side-lunges': {
      steps: [
        'Faites un grand pas de côté, pointes de pieds vers l’avant.',
        'Pliez cette jambe en reculant les fesses, l’autre restant tendue.',
        'Poussez pour revenir au centre, puis changez de côté.',
      ],
      keyPoints: [
        'Les deux pieds restent à plat au sol.',
        'Chaque aller-retour compte pour une répétition.',
      ],
    },
    'step-ups': {
      steps: [
        'Posez tout le pied sur un support solide, pas plus haut que le genou.',
        'Penchez un peu le buste et poussez sur ce pied pour monter.',
        'Redescendez lentement, puis repartez de l’autre pied.',
      ],
      keyPoints: [
        'C’est la jambe du haut qui travaille : ne prenez pas d’impulsion au sol.',
        'Comptez une répétition à chaque montée.',
      ],
    },
    'donkey-kicks': {
      steps: [
        'Mettez-vous à quatre pattes, dos plat.',
        'Genou plié, poussez la plante d’un pied vers le plafond.',
        'Arrêtez-vous quand la cuisse prolonge le dos, puis redescendez.',
      ],
      keyPoints: [
        'Serrez les abdos pour ne pas creuser le bas du dos.',
        'Chaque montée compte pour une répétition. Changez de jambe à la série suivante.',
      ],
    },
    'side-lying-leg-raises': {
      steps: [
        'Allongez-vous sur le côté, tête sur le bras, genou du dessous plié.',
        'Levez la jambe du dessus, tendue, à environ 45 degrés.',
        'Redescendez-la lentement, sans la poser.',
      ],
      keyPoints: [
        'Guidez le mouvement avec le talon, orteils vers l’avant.',
        'Comptez chaque montée et changez de côté après chaque série.',
      ],
    },
    'walking-lunges': {
      steps: [
        'Dans un espace dégagé, faites un grand pas en avant.',
        'Descendez jusqu’à avoir les deux genoux presque à angle droit.',
        'Remontez et passez la jambe arrière devant pour le pas suivant.',
      ],
      keyPoints: [
        'Gardez les pieds à largeur de hanches, comme sur deux rails.',
        'Chaque pas compte pour une répétition.',
      ],
    },
    'single-leg-glute-bridges': {
      steps: [
        'Sur le dos, genoux pliés, tendez une jambe en l’air.',
        'Poussez sur le talon d’appui pour monter le bassin.',
        'Tenez un instant, puis redescendez jusqu’à effleurer le tapis.',
      ],
      keyPoints: [
        'Gardez les deux hanches à la même hauteur.',
        'Comptez chaque montée sur la même jambe et changez entre les séries.',
      ],
    },
    'fire-hydrants': {
      steps: [
        'Placez-vous à quatre pattes, mains sous les épaules, genoux sous les hanches.',
        'Levez un genou sur le côté en le gardant plié.',
        'Marquez un temps au plus haut, puis ramenez-le.',
      ],
      keyPoints: [
        'Gardez les deux bras tendus pour ne pas pencher de l’autre côté.',
        'Un aller-retour compte pour une répétition. Changez de côté à chaque série.',
      ],
    },
    clamshells: {
      steps: [
        'Allongez-vous sur le côté, genoux pliés l’un sur l’autre.',
        'Pieds joints, ouvrez le genou du dessus.',
        'Refermez lentement en sentant travailler le côté de la hanche.',
      ],
      keyPoints: [
        'Arrêtez-vous avant que le bassin ne bascule en arrière.',
        'Comptez chaque ouverture et changez de côté à la série suivante.',
      ],
    },
    'single-leg-deadlifts': {
      steps: [
        'Tenez-vous sur une jambe, genou légèrement fléchi.',
        'Basculez le buste depuis la hanche en allongeant la jambe libre derrière vous.',
        'Quand l’arrière de la cuisse s’étire, serrez le fessier pour vous redresser.',
      ],
      keyPoints: [
        'Orientez les orteils du pied levé vers le sol pour garder le bassin droit.',
        'Comptez chaque remontée et changez de jambe à chaque série.',
      ],
    },
    'sit-to-stands': {
      steps: [
        'Asseyez-vous au bord d’une chaise solide, pieds un peu en arrière des genoux.',
        'Tendez les bras devant vous, penchez le buste et levez-vous complètement.',
        'Reculez les fesses et rasseyez-vous en douceur.',
      ],
      keyPoints: [
        'Calez la chaise contre un mur pour qu’elle ne glisse pas.',
        'Au début, aidez-vous si besoin en poussant sur les cuisses.',
      ],
    },
    'good-mornings': {
      steps: [
        'Debout, genoux souples, croisez les bras sur la poitrine.',
        'Reculez les fesses et inclinez le buste, dos bien droit.',
        'Ramenez le bassin vers l’avant pour vous redresser.',
      ],
      keyPoints: [
        'Descendez seulement aussi bas que vous le pouvez en gardant le dos plat.',
        'L’étirement doit se sentir derrière les cuisses, pas dans le dos.',
      ],
    },
    'jumping-lunges': {
      steps: [
        'Partez en fente, buste droit.',
        'Sautez à la verticale et changez de jambe en l’air.',
        'Amortissez la réception en descendant en fente de l’autre côté.',
      ],
      keyPoints: [
        'Stabilisez-vous avant chaque saut, sans poser le genou arrière.',
        'Chaque réception compte pour une répétition.',
      ],
    },
    'curtsy-lunges': {
      steps: [
        'Debout, croisez un pied en diagonale derrière l’autre.',
        'Pliez les deux genoux en gardant le bassin de face.',
        'Poussez sur le pied avant pour revenir, puis alternez.',
      ],
      keyPoints: [
        'Raccourcissez le pas si le genou avant vrille ou devient douloureux.',
        'Chaque fente, à gauche ou à droite, compte pour une répétition.',
      ],
    },
    'lateral-band-walks': {
      steps: [
        'Placez une mini-bande au-dessus des genoux et fléchissez un peu les jambes.',
        'Faites un pas de côté contre la résistance, puis rapprochez l’autre pied.',
        'Faites la moitié de la série dans un sens, puis revenez.',
      ],
      keyPoints: [
        'Gardez les pieds assez écartés pour que l’élastique reste tendu.',
        'Écarter un pied puis rapprocher l’autre compte pour une répétition.',
      ],
    },
    'pistol-squats': {
      steps: [
        'Sur un pied, tendez les bras et l’autre jambe devant vous.',
        'Descendez tant que vous gardez le contrôle, talon au sol.',
        'Remontez sans poser le pied libre.',
      ],
      keyPoints: [
        'Pour apprendre, descendez jusqu’à vous asseoir sur un banc ou tenez un cadre de porte.',
        'Comptez chaque squat et consacrez une série à chaque jambe.',
      ],
    },
    'inner-thigh-lifts': {
      steps: [
        'Allongez-vous sur le côté et posez le pied du dessus devant vous.',
        'Tendez la jambe du dessous et décollez-la du tapis.',
        'Redescendez-la jusqu’à frôler le sol, puis recommencez.',
      ],
      keyPoints: [
        'L’amplitude est faible : ne basculez pas en arrière pour monter plus haut.',
        'Une montée compte pour une répétition. Changez de côté après chaque série.',
      ],
    },
    'leg-swings': {
      steps: [
        'Placez-vous de profil près d’un mur et posez-y une main.',
        'Balancez une jambe d’avant en arrière, comme un pendule.',
        'Gagnez en amplitude à mesure que la hanche se délie.',
      ],
      keyPoints: [
        'Gardez le buste droit, sans cambrer ni chercher à monter trop haut.',
        'Un aller-retour compte pour une répétition. Changez de jambe à chaque série.',
      ],
    },
    'standing-leg-curls': {
      steps: [
        'Tenez le dossier d’une chaise et portez le poids sur une jambe.',
        'Pliez l’autre genou pour amener le talon vers la fesse.',
        'Contractez en haut, puis redescendez lentement le pied.',
      ],
      keyPoints: [
        'Gardez les genoux côte à côte du début à la fin.',
        'Comptez chaque flexion et changez de jambe à la série suivante.',
      ],
    },
    'single-leg-balance': {
      steps: [
        'Placez-vous assez près d’un mur ou d’un plan de travail pour vous y retenir.',
        'Levez un pied en gardant le genou d’appui souple.',
        'Fixez un point et bougez le moins possible.',
      ],
      keyPoints: [
        'Les oscillations font travailler la cheville ; posez la pointe du pied si besoin.',
        'Chronométrez une jambe par série, puis changez.',
      ],
    },
    'tibialis-raises': {
      steps: [
        'Adossez-vous à un mur et avancez les talons d’un petit pas.',
        'Jambes tendues, relevez la pointe des pieds vers les tibias.',
        'Reposez l’avant des pieds sans le faire claquer au sol.',
      ],
      keyPoints: [
        'Portez des chaussures qui accrochent pour que les talons ne glissent pas.',
        'Rapprochez les pieds du mur pour faciliter l’exercice.',
      ],
    },
    'sliding-leg-curls': {
      steps: [
        'Sur un sol lisse, allongez-vous à plat dos, genoux pliés, une serviette sous les talons.',
        'Montez le bassin et éloignez lentement les talons en les faisant glisser.',
        'Ramenez-les vers vous sans poser le bassin.',
      ],
      keyPoints: [
        'Glissez moins loin si une crampe s’annonce à l’arrière des cuisses.',
        'Pour faciliter l’exercice, posez le bassin avant de ramener les talons.',
      ],
    },
    'nordic-curls': {
      steps: [
        'Agenouillez-vous sur un coussin, chevilles solidement bloquées ou tenues.',
        'Basculez en avant le plus lentement possible, corps aligné des genoux à la tête.',
        'Rattrapez-vous sur les mains et poussez pour revenir à genoux.',
      ],
      keyPoints: [
        'Commencez par une faible amplitude et attendez-vous à des courbatures aux ischio-jambiers.',
        'Dans votre objectif, ne choisissez qu’un ou deux jours d’entraînement, séparés par au moins deux jours de repos.',
      ],
    },
  }),
};
