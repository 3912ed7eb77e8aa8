import type { CategoryText } from '../catalogText';

export const PILATES_TEXT: CategoryText<'pilates'> = {
  names: {
    hundred: 'Le cent',
    'roll-up': 'Roll-up',
    'single-leg-circles': 'Cercles de jambe',
    'rolling-like-a-ball': 'Rouler comme une balle',
    'single-leg-stretch': 'Étirement d’une jambe',
    'double-leg-stretch': 'Étirement des deux jambes',
    'pelvic-curl': 'Enroulement du bassin',
    'toe-taps': 'Toe taps',
    scissors: 'Ciseaux',
    teaser: 'Teaser',
    'spine-stretch-forward': 'Étirement de la colonne',
    swan: 'Le cygne',
    'pilates-swimming': 'La nage (Pilates)',
    'side-kicks': 'Battements sur le côté',
    saw: 'La scie',
    mermaid: 'La sirène',
    'spine-twist': 'Torsion de la colonne',
    'single-leg-kick': 'Battement d’une jambe',
    'double-leg-kick': 'Battement des deux jambes',
    'standing-roll-down': 'Enroulement debout',
    'leg-pull-front': 'Planche avec lever de jambe',
    'roll-over': 'Roll-over',
  },
  createHowTos: () => ({
    hundred: {
      steps: [
        'Sur le dos, enroulez la tête et les épaules, puis levez les jambes.',
        'Bras tendus le long des hanches, faites de petits battements de haut en bas.',
        'Inspirez sur cinq battements et expirez sur cinq.',
      ],
      keyPoints: [
        'Pliez les genoux ou posez la tête si le dos ou la nuque fatigue.',
        'Une respiration complète vaut une répétition : il en faut 10 pour arriver à cent.',
      ],
    },
    'roll-up': {
      steps: [
        'Sur le dos, allongez les jambes serrées et tendez les bras derrière la tête.',
        'Ramenez les bras devant vous, rentrez le menton et décollez peu à peu le dos.',
        'Tendez les mains au-delà des genoux, dos arrondi.',
        'Redescendez vertèbre par vertèbre.',
      ],
      keyPoints: [
        'Gardez les talons ancrés au sol et ne prenez pas d’élan.',
        'Si vous bloquez, pliez les genoux et tenez vos cuisses.',
      ],
    },
    'single-leg-circles': {
      steps: [
        'Allongez-vous sur le dos et tendez une jambe vers le plafond.',
        'Dessinez un cercle : vers l’intérieur, le bas, l’extérieur, puis le haut.',
        'Changez de sens pour la seconde moitié de la série.',
      ],
      keyPoints: [
        'Faites des cercles assez petits pour que le bassin reste immobile.',
        'Chaque cercle compte pour une répétition. Faites une série par jambe.',
      ],
    },
    'rolling-like-a-ball': {
      steps: [
        'Asseyez-vous, tenez vos tibias et trouvez l’équilibre, pieds décollés.',
        'Inspirez et roulez en arrière jusqu’aux omoplates.',
        'Expirez et revenez en équilibre.',
      ],
      keyPoints: [
        'Ne roulez jamais sur la nuque ni sur la tête.',
        'À éviter en cas d’ostéoporose ou de problème discal.',
      ],
    },
    'single-leg-stretch': {
      steps: [
        'Sur le dos, décollez la tête et serrez un genou contre vous.',
        'Allongez l’autre jambe au-dessus du tapis.',
        'Changez de jambe en passant les mains sur l’autre tibia.',
      ],
      keyPoints: [
        'Le buste reste enroulé et immobile pendant que les jambes bougent.',
        'Comptez une répétition par genou ramené.',
      ],
    },
    'double-leg-stretch': {
      steps: [
        'Sur le dos, tête décollée, serrez les deux genoux contre vous.',
        'Inspirez et allongez les bras et les jambes dans des directions opposées.',
        'Expirez, ramenez les bras en cercle et regroupez les genoux.',
      ],
      keyPoints: [
        'Ne laissez pas la tête retomber quand les bras partent en arrière.',
        'Tendez les jambes plus haut pour garder le bas du dos sur le tapis.',
      ],
    },
    'pelvic-curl': {
      steps: [
        'Sur le dos, pliez les genoux, pieds parallèles, bras le long du corps.',
        'Expirez, plaquez le bas du dos, puis décollez peu à peu le bassin.',
        'Inspirez en haut, en appui sur les omoplates.',
        'Déroulez la colonne, du haut du dos jusqu’au coccyx.',
      ],
      keyPoints: [
        'Bougez vertèbre par vertèbre, pas d’un seul bloc.',
        'Gardez les genoux à largeur de hanches du début à la fin.',
      ],
    },
    'toe-taps': {
      steps: [
        'Sur le dos, placez les genoux au-dessus des hanches, tibias à l’horizontale.',
        'Descendez une jambe pliée jusqu’à effleurer le tapis des orteils.',
        'Remontez-la en douceur et descendez l’autre.',
      ],
      keyPoints: [
        'Le mouvement part de la hanche : le genou reste plié et le dos immobile.',
        'Chaque contact avec le tapis compte pour une répétition.',
      ],
    },
    scissors: {
      steps: [
        'Sur le dos, levez les deux jambes et décollez la tête et les épaules.',
        'Tenez un mollet et descendez l’autre jambe vers le tapis.',
        'Tirez doucement deux fois la jambe levée vers vous, puis changez.',
      ],
      keyPoints: [
        'Tenez plutôt la cuisse si vos ischio-jambiers sont raides.',
        'Chaque changement de jambe compte pour une répétition.',
      ],
    },
    teaser: {
      steps: [
        'Allongez-vous sur le dos, jambes tendues à environ 45 degrés.',
        'Tendez les mains vers les pieds et enroulez le buste pour monter en V.',
        'Tenez l’équilibre, poitrine haute, puis déroulez le dos sans baisser les jambes.',
      ],
      keyPoints: [
        'Pour apprendre, pliez les genoux ou gardez les pieds sur le tapis.',
        'Montez sans à-coup et sans lancer les bras.',
      ],
    },
    'spine-stretch-forward': {
      steps: [
        'Asseyez-vous dos droit, jambes ouvertes à la largeur du tapis, bras tendus devant.',
        'Expirez et enroulez-vous vers l’avant en partant du sommet du crâne.',
        'Inspirez et redressez la colonne de bas en haut.',
      ],
      keyPoints: [
        'Rentrez le ventre, comme pour épouser un gros ballon.',
        'Asseyez-vous sur un coussin si vous n’arrivez pas à partir le dos droit.',
      ],
    },
    swan: {
      steps: [
        'Allongez-vous sur le ventre, paumes près des épaules.',
        'Inspirez et levez la tête, puis la poitrine, en appuyant à peine sur les mains.',
        'Expirez et redescendez en allongeant le buste.',
      ],
      keyPoints: [
        'Gardez le ventre rentré et le bassin ancré au sol.',
        'Répartissez l’extension sur tout le dos et arrêtez-vous avant le moindre pincement.',
      ],
    },
    'pilates-swimming': {
      steps: [
        'Sur le ventre, décollez légèrement les bras, la tête et les jambes.',
        'Levez un peu plus un bras et la jambe opposée.',
        'Alternez vivement en respirant régulièrement.',
      ],
      keyPoints: [
        'Étirez les bras et les jambes, sans laisser le buste rouler.',
        'Un battement de chaque côté fait une répétition.',
      ],
    },
    'side-kicks': {
      steps: [
        'Allongez-vous sur le côté, tête soutenue, jambes un peu en avant.',
        'Levez la jambe du dessus à hauteur de hanche et envoyez-la vers l’avant.',
        'Ramenez-la derrière vous, toujours à la même hauteur.',
      ],
      keyPoints: [
        'Gardez les épaules l’une au-dessus de l’autre, et les hanches aussi.',
        'Un aller-retour compte pour une répétition. Changez de côté après chaque série.',
      ],
    },
    saw: {
      steps: [
        'Asseyez-vous, jambes écartées, bras en croix.',
        'Tournez le buste, puis tendez la main de devant au-delà du petit orteil opposé.',
        'Redressez le dos, revenez au centre et tournez de l’autre côté.',
      ],
      keyPoints: [
        'Les deux fesses restent sur le tapis pendant l’étirement.',
        'Comptez une répétition chaque fois que vous allez vers un pied.',
      ],
    },
    mermaid: {
      steps: [
        'Asseyez-vous, les deux jambes repliées du même côté.',
        'Posez sur le tapis la main la plus éloignée des pieds.',
        'Passez l’autre bras au-dessus de la tête en vous inclinant vers la main d’appui.',
        'Redressez-vous à la force des obliques.',
      ],
      keyPoints: [
        'Si replier les jambes de côté gêne vos genoux, asseyez-vous en tailleur.',
        'Comptez chaque inclinaison et passez les jambes de l’autre côté à la série suivante.',
      ],
    },
    'spine-twist': {
      steps: [
        'Asseyez-vous dos droit, jambes serrées, bras ouverts à hauteur d’épaules.',
        'Expirez et tournez le buste d’un côté en vous grandissant.',
        'Inspirez pour revenir de face, puis tournez de l’autre côté.',
      ],
      keyPoints: [
        'Le bassin ne bouge pas : les pieds doivent rester côte à côte.',
        'Chaque rotation, retour compris, compte pour une répétition.',
      ],
    },
    'single-leg-kick': {
      steps: [
        'Allongez-vous sur le ventre, en appui sur les avant-bras, poitrine haute.',
        'Envoyez un talon vers la fesse en deux petits battements.',
        'Allongez cette jambe pendant que l’autre se plie.',
      ],
      keyPoints: [
        'Rentrez le ventre pour ne pas tasser le bas du dos.',
        'Un double battement d’une jambe compte pour une répétition.',
      ],
    },
    'double-leg-kick': {
      steps: [
        'Allongez-vous sur le ventre, une joue au sol, mains jointes dans le dos.',
        'Envoyez trois fois les deux talons vers les fesses.',
        'Tendez les jambes et levez la poitrine en étirant les mains vers l’arrière.',
        'Redescendez en posant l’autre joue.',
      ],
      keyPoints: [
        'Gardez le bassin plaqué au sol pendant les battements.',
        'Trois battements et un relevé de poitrine font une répétition.',
      ],
    },
    'standing-roll-down': {
      steps: [
        'Debout, placez les pieds sous les hanches, genoux déverrouillés.',
        'Rentrez le menton et enroulez le dos vers le sol, bras ballants.',
        'Respirez une fois en bas, puis déroulez en relevant la tête en dernier.',
      ],
      keyPoints: [
        'Gardez le poids du corps au milieu des pieds.',
        'Remontez lentement pour éviter les étourdissements.',
      ],
    },
    'leg-pull-front': {
      steps: [
        'En planche bras tendus, levez une jambe tendue à hauteur de hanche.',
        'Basculez en arrière sur la cheville d’appui, puis revenez en avant.',
        'Reposez le pied et levez l’autre jambe.',
      ],
      keyPoints: [
        'Arrêtez de monter la jambe avant que le bassin ne bascule.',
        'Chaque lever de jambe compte pour une répétition.',
      ],
    },
    'roll-over': {
      steps: [
        'Sur le dos, appuyez les bras au sol, jambes à la verticale.',
        'Décollez le bassin et passez les jambes au-dessus de la tête, parallèles au sol.',
        'Écartez un peu les jambes et déroulez lentement le dos.',
      ],
      keyPoints: [
        'Restez en appui sur les omoplates et ne tournez jamais la tête.',
        'À éviter en cas de grossesse, d’ostéoporose, de glaucome ou de problème de nuque ou de dos.',
      ],
    },
  }),
};
