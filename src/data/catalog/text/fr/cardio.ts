import type { CategoryText } from '../catalogText';

export const CARDIO_TEXT: CategoryText<'cardio'> = {
  names: {
    'jumping-jacks': 'Jumping jacks',
    burpees: 'Burpees',
    'jump-rope': 'Corde à sauter',
    'mountain-climbers': 'Mountain climbers',
    'high-knees': 'Montées de genoux',
    cycling: 'Vélo',
    'stationary-bike': 'Vélo d’appartement',
    'stair-climbing': 'Montée d’escaliers',
    swimming: 'Natation',
    'butt-kicks': 'Talons-fesses',
    'rowing-machine': 'Rameur',
    elliptical: 'Vélo elliptique',
    shadowboxing: 'Shadow boxing',
    'marching-in-place': 'Marche sur place',
    dancing: 'Danse',
    'skater-jumps': 'Sauts du patineur',
    'box-jumps': 'Box jumps',
    'plank-jacks': 'Plank jacks',
    inchworms: 'Chenille',
    'bear-crawl': 'Marche de l’ours',
    'tuck-jumps': 'Sauts groupés',
    'front-kicks': 'Coups de pied de face',
    'broad-jumps': 'Sauts en longueur sans élan',
    'battle-ropes': 'Battle rope',
  },
  searchAliases: {
    'jumping-jacks': ['Sauts avec écart'],
    'jump-rope': ['Saut à la corde'],
    cycling: ['Cyclisme', 'VTT'],
    swimming: ['Nager', 'Piscine'],
    shadowboxing: ['Boxe'],
  },
  createHowTos: () => ({
    'jumping-jacks': {
      steps: [
        'Tenez-vous debout, pieds joints, bras le long du corps.',
        'Sautez en écartant les pieds et en levant les bras au-dessus de la tête.',
        'Revenez d’un saut à la position de départ : cela fait une répétition.',
      ],
      keyPoints: [
        'Rebondissez en souplesse, genoux légèrement fléchis.',
        'Pour limiter les impacts, écartez un pied à la fois, sans sauter.',
      ],
    },
    burpees: {
      steps: [
        'Accroupissez-vous et posez les mains au sol.',
        'Lancez les pieds en arrière pour arriver en planche bras tendus.',
        'Ramenez-les d’un bond juste derrière les mains.',
        'Sautez en levant les bras : cela fait une répétition.',
      ],
      keyPoints: [
        'Gainez quand les pieds touchent le sol pour que le bassin ne s’affaisse pas.',
        'Pour une version plus douce, reculez un pied à la fois et supprimez le saut.',
      ],
    },
    'jump-rope': {
      steps: [
        'Tenez les poignées à hauteur de hanches, la corde derrière les talons.',
        'Faites-la tourner avec les poignets, coudes près du corps.',
        'Sautez juste assez haut pour la laisser passer.',
      ],
      keyPoints: [
        'Retombez en douceur sur l’avant des pieds, en évitant si possible le béton.',
        'Appuyez sur Pause pour reprendre votre souffle. Le temps d’effort se cumule.',
      ],
    },
    'mountain-climbers': {
      steps: [
        'Placez-vous en planche bras tendus, épaules au-dessus des poignets.',
        'Ramenez un genou vers la poitrine.',
        'Alternez vite les jambes, comme si vous couriez à l’horizontale.',
      ],
      keyPoints: [
        'Gardez le bassin à hauteur des épaules, sans le faire rebondir.',
        'Chaque genou ramené compte pour une répétition.',
      ],
    },
    'high-knees': {
      steps: [
        'Trottinez sur place, sur l’avant des pieds.',
        'Montez les genoux tour à tour à hauteur de hanches.',
        'Accompagnez avec le bras opposé et accélérez le rythme.',
      ],
      keyPoints: [
        'Gardez le buste droit : s’il part en arrière, les abdos travaillent moins.',
        'Comptez une répétition par genou levé.',
      ],
    },
    cycling: {
      steps: [
        'Réglez la selle pour garder le genou un peu fléchi quand la pédale est en bas.',
        'Roulez les cinq premières minutes sur un petit braquet.',
        'Adoptez un pédalage fluide et rapide, et réduisez le braquet avant les côtes.',
        'Moulinez tranquillement pendant les dernières minutes.',
      ],
      keyPoints: [
        'Portez un casque et vérifiez les freins et les pneus avant de partir.',
        'Appuyez sur Démarrer et rangez votre téléphone avant de rouler.',
      ],
    },
    'stationary-bike': {
      steps: [
        'Debout à côté du vélo, réglez la selle à hauteur de hanche.',
        'Pédalez avec peu de résistance pour échauffer les jambes.',
        'Augmentez la résistance jusqu’à respirer plus fort, tout en pouvant parler.',
        'Réduisez-la pour revenir au calme avant de descendre.',
      ],
      keyPoints: [
        'Si le bassin se balance, la selle est trop haute.',
        'Si vous rebondissez sur la selle, ajoutez un peu de résistance.',
      ],
    },
    'stair-climbing': {
      steps: [
        'Choisissez un escalier sec, bien éclairé et muni d’une rampe.',
        'Montez à un rythme régulier en posant tout le pied sur chaque marche.',
        'Redescendez lentement pour récupérer, puis remontez.',
      ],
      keyPoints: [
        'Penchez un peu le buste depuis les hanches et poussez avec les fessiers.',
        'La descente sollicite davantage les genoux : prenez toujours votre temps.',
      ],
    },
    swimming: {
      steps: [
        'Commencez par quelques longueurs tranquilles, dans la nage de votre choix.',
        'Allongez le corps à l’horizontale et soufflez régulièrement dans l’eau.',
        'Récupérez un instant au bord dès que votre nage se dégrade.',
      ],
      keyPoints: [
        'Nagez sous le regard d’un maître-nageur ou d’un partenaire.',
        'Appuyez sur Démarrer avant d’entrer dans l’eau : le chrono tourne même écran éteint.',
      ],
    },
    'butt-kicks': {
      steps: [
        'Trottinez sur place, coudes pliés.',
        'Envoyez un talon vers la fesse.',
        'Alternez à un rythme vif et régulier.',
      ],
      keyPoints: [
        'Gardez les genoux dirigés vers le sol, sans creuser le dos.',
        'Chaque talon levé compte pour une répétition.',
      ],
    },
    'rowing-machine': {
      steps: [
        'Sanglez les pieds et avancez le siège, tibias verticaux, bras tendus.',
        'Poussez sur les jambes, puis inclinez un peu le buste en arrière.',
        'Tirez la poignée vers le bas des côtes.',
        'Revenez dans l’ordre inverse : bras, buste, puis genoux.',
      ],
      keyPoints: [
        'L’essentiel de la puissance vient des jambes, et le dos reste droit.',
        'Le retour dure deux fois plus longtemps que la poussée.',
      ],
    },
    elliptical: {
      steps: [
        'Tenez les poignées fixes et montez d’abord sur la pédale la plus basse.',
        'Lancez le mouvement des jambes, puis poussez et tirez les poignées mobiles.',
        'Choisissez une résistance que vous pouvez tenir en respirant régulièrement.',
        'Attendez l’arrêt des pédales pour descendre.',
      ],
      keyPoints: [
        'Gardez le buste droit au lieu de vous appuyer sur l’appareil.',
        'Laissez les talons posés pour ne pas avoir les orteils engourdis.',
      ],
    },
    shadowboxing: {
      steps: [
        'Mettez-vous en garde : un pied devant, poings près des joues, menton rentré.',
        'Enchaînez directs et crochets en tournant les hanches à chaque coup.',
        'Ramenez chaque poing en garde et gardez les pieds en mouvement.',
      ],
      keyPoints: [
        'Arrêtez chaque coup juste avant que le coude ne se verrouille.',
        'Soufflez d’un coup sec à chaque frappe.',
      ],
    },
    'marching-in-place': {
      steps: [
        'Tenez-vous debout, dos droit, pieds un peu écartés.',
        'Levez un genou à une hauteur confortable, puis l’autre.',
        'Balancez les bras et gardez un rythme de marche rapide.',
      ],
      keyPoints: [
        'Posez les pieds en douceur, sans frapper le sol.',
        'Tenez le dossier d’une chaise si vous manquez d’équilibre.',
      ],
    },
    dancing: {
      steps: [
        'Faites de la place et lancez une musique que vous adorez.',
        'Échauffez-vous par des pas de côté pendant le premier morceau.',
        'Ajoutez les bras, les hanches et de plus grands pas quand l’énergie monte.',
        'Revenez au calme sur un morceau plus lent.',
      ],
      keyPoints: [
        'Décollez le talon quand vous pivotez pour ne pas tordre le genou.',
        'Tous les pas sont permis, tant que vous bougez.',
      ],
    },
    'skater-jumps': {
      steps: [
        'Tenez-vous sur une jambe fléchie, buste un peu penché en avant.',
        'Bondissez de côté sur l’autre pied en croisant la jambe libre derrière.',
        'Lancez les bras de l’autre côté et repartez d’un bond.',
      ],
      keyPoints: [
        'Réceptionnez-vous le genou dans l’axe du pied et commencez par de petits bonds.',
        'Chaque bond, à gauche ou à droite, compte pour une répétition.',
      ],
    },
    'box-jumps': {
      steps: [
        'Placez-vous à un petit pas d’une box basse et stable.',
        'Fléchissez les jambes, lancez les bras et sautez des deux pieds.',
        'Atterrissez en douceur, les deux pieds entièrement sur la box, et redressez-vous.',
        'Redescendez un pied après l’autre.',
      ],
      keyPoints: [
        'Choisissez une hauteur qui permet d’atterrir en demi-squat, pas plus bas.',
        'Placez ces sauts en début de séance, avant que les jambes ne fatiguent.',
      ],
    },
    'plank-jacks': {
      steps: [
        'Placez-vous en planche bras tendus, pieds joints.',
        'Écartez les pieds d’un petit saut, sans bouger les mains.',
        'Resserrez-les d’un autre saut et comptez une répétition.',
      ],
      keyPoints: [
        'Sautez au ras du sol pour garder le dos stable.',
        'Pour limiter les impacts, écartez un pied à la fois.',
      ],
    },
    inchworms: {
      steps: [
        'Debout, penchez-vous en avant et posez les paumes au sol.',
        'Avancez sur les mains jusqu’à la planche bras tendus.',
        'Ramenez les mains vers les pieds et relevez-vous pour terminer la répétition.',
      ],
      keyPoints: [
        'Pliez les genoux autant qu’il le faut si l’arrière des cuisses tire.',
        'Avancez les mains à petits pas pour garder le bassin stable.',
      ],
    },
    'bear-crawl': {
      steps: [
        'À quatre pattes, décollez à peine les genoux du sol.',
        'Avancez en même temps une main et le pied opposé.',
        'Continuez en alternant, et repartez à reculons quand la place manque.',
      ],
      keyPoints: [
        'Faites de petits pas, bassin à hauteur des épaules.',
        'Comptez une répétition chaque fois qu’une main se déplace.',
      ],
    },
    'tuck-jumps': {
      steps: [
        'Pieds à largeur de hanches, fléchissez rapidement les jambes.',
        'Sautez à la verticale en ramenant les deux genoux vers la poitrine.',
        'Replacez les pieds sous vous et réceptionnez-vous genoux fléchis.',
      ],
      keyPoints: [
        'Ce sont les genoux qui montent, pas la poitrine qui descend.',
        'Échauffez-vous bien et évitez ces sauts si vous avez mal aux genoux ou aux chevilles.',
      ],
    },
    'front-kicks': {
      steps: [
        'Mettez-vous en garde, avec beaucoup d’espace devant vous.',
        'Levez un genou, puis frappez droit devant avec l’avant de la plante du pied.',
        'Ramenez le pied, posez-le et changez de jambe.',
      ],
      keyPoints: [
        'Commencez bas, sans verrouiller brusquement le genou.',
        'Chaque coup de pied compte pour une répétition.',
      ],
    },
    'broad-jumps': {
      steps: [
        'Placez-vous face à un espace dégagé, sur un sol qui ne glisse pas.',
        'Reculez les fesses et envoyez les bras en arrière.',
        'Lancez les bras en avant et sautez loin devant vous.',
        'Réceptionnez-vous en squat sur les deux pieds, puis revenez en marchant.',
      ],
      keyPoints: [
        'Limitez la distance pour vous réceptionner sans perdre l’équilibre.',
        'Soufflez et replacez-vous avant chaque saut.',
      ],
    },
    'battle-ropes': {
      steps: [
        'Prenez une extrémité dans chaque main en laissant un peu de mou.',
        'Descendez en quart de squat, poitrine haute.',
        'Montez et descendez vite les bras en alternance pour envoyer des vagues jusqu’à l’attache.',
      ],
      keyPoints: [
        'Ne serrez pas trop la corde et gardez le buste stable.',
        'Travaillez 20 secondes, puis appuyez sur Pause. Le temps d’effort se cumule.',
      ],
    },
  }),
};
