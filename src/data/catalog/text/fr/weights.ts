import type { CategoryText } from '../catalogText';

export const WEIGHTS_TEXT: CategoryText<'weights'> = {
  names: {
    'bench-press': 'Développé couché',
    'barbell-squats': 'Squats à la barre',
    deadlifts: 'Soulevé de terre',
    'biceps-curls': 'Curl biceps',
    'shoulder-press': 'Développé épaules',
    'lat-pulldowns': 'Tirage vertical',
    'lateral-raises': 'Élévations latérales',
    'barbell-rows': 'Rowing barre',
    'leg-press': 'Presse à cuisses',
    'romanian-deadlifts': 'Soulevé de terre roumain',
    'hip-thrusts': 'Hip thrust',
    'goblet-squats': 'Goblet squats',
    'kettlebell-swings': 'Kettlebell swing',
    'one-arm-dumbbell-rows': 'Rowing haltère à un bras',
    'incline-dumbbell-press': 'Développé incliné aux haltères',
    'triceps-pushdowns': 'Extensions triceps à la poulie',
    'seated-cable-rows': 'Tirage horizontal',
    'hammer-curls': 'Curl marteau',
    'dumbbell-flyes': 'Écarté couché aux haltères',
    'leg-extensions': 'Leg extension',
    'lying-leg-curls': 'Leg curl allongé',
    'machine-chest-press': 'Développé assis à la machine',
    'overhead-triceps-extensions': 'Extensions triceps nuque',
    'reverse-flyes': 'Oiseau aux haltères',
    'front-raises': 'Élévations frontales',
    'skull-crushers': 'Barre au front aux haltères',
    shrugs: 'Shrugs',
    'farmers-carry': 'Marche du fermier',
    thrusters: 'Thrusters',
    'dumbbell-pullovers': 'Pull-over avec haltère',
  },
  searchAliases: {
    'shoulder-press': ['Développé militaire'],
    'lat-pulldowns': ['Tirage poitrine'],
    'one-arm-dumbbell-rows': ['Rowing bûcheron'],
    'seated-cable-rows': ['Rowing assis'],
    shrugs: ['Haussements d’épaules'],
  },
  createHowTos: () => ({
    'bench-press': {
      steps: [
        'Allongez-vous sur le banc, yeux sous la barre, pieds ancrés au sol.',
        'Mains plus écartées que les épaules, serrez les omoplates et décrochez la barre.',
        'Descendez-la au milieu de la poitrine, avant-bras verticaux.',
        'Repoussez-la jusqu’à l’aplomb des épaules.',
      ],
      keyPoints: [
        'Faites-vous toujours assurer par un partenaire ou utilisez des barres de sécurité.',
        'Refermez les pouces autour de la barre et ne la faites jamais rebondir sur la poitrine.',
      ],
    },
    'barbell-squats': {
      steps: [
        'Calez la barre sur le haut du dos, redressez-vous et dégagez-vous des supports.',
        'Pieds à largeur d’épaules, inspirez et gainez.',
        'Fléchissez les hanches et les genoux jusqu’à avoir les cuisses à peu près à l’horizontale.',
        'Poussez en montant la poitrine et le bassin ensemble.',
      ],
      keyPoints: [
        'Réglez les sécurités du rack juste sous le niveau qu’atteint la barre en bas du squat.',
        'Gardez la barre à l’aplomb du milieu des pieds.',
      ],
    },
    deadlifts: {
      steps: [
        'Pieds à largeur de hanches, placez le milieu des pieds sous la barre.',
        'Reculez les fesses, saisissez la barre juste à l’extérieur des jambes et placez le dos bien plat.',
        'Gainez, poussez dans le sol et redressez-vous.',
        'Reposez la barre en reculant les fesses, puis en pliant les genoux.',
      ],
      keyPoints: [
        'La barre frôle les jambes pendant tout le mouvement.',
        'Décollez-la sans à-coup et, une fois debout, ne vous penchez pas en arrière.',
        'Allégez la charge si le bas du dos s’arrondit.',
      ],
    },
    'biceps-curls': {
      steps: [
        'Debout, prenez un haltère dans chaque main, paumes vers l’avant.',
        'Montez les deux haltères vers les épaules, coudes contre le corps.',
        'Redescendez-les complètement, plus lentement qu’à la montée.',
      ],
      keyPoints: [
        'Si vous devez balancer le buste, prenez plus léger.',
        'Gardez les poignets dans l’axe des avant-bras.',
      ],
    },
    'shoulder-press': {
      steps: [
        'Tenez les haltères à hauteur d’épaules, coudes un peu en avant.',
        'Poussez-les au-dessus de la tête jusqu’à avoir les bras près des oreilles.',
        'Redescendez-les à hauteur du menton en freinant.',
      ],
      keyPoints: [
        'Serrez les abdos et les fessiers pour ne pas partir en arrière.',
        'Gardez les poignets à l’aplomb des coudes.',
      ],
    },
    'lat-pulldowns': {
      steps: [
        'Saisissez la barre, mains plus écartées que les épaules, et asseyez-vous, cuisses sous les boudins.',
        'Inclinez-vous un peu en arrière et tirez la barre vers le haut de la poitrine.',
        'Laissez-la remonter lentement jusqu’à tendre complètement les bras.',
      ],
      keyPoints: [
        'Tirez devant la tête, jamais derrière la nuque.',
        'Imaginez que vous rangez les coudes dans vos poches arrière.',
      ],
    },
    'lateral-raises': {
      steps: [
        'Tenez des haltères légers le long du corps, coudes un peu fléchis.',
        'Levez les deux bras sur les côtés jusqu’à hauteur d’épaules.',
        'Redescendez-les en deux ou trois secondes.',
      ],
      keyPoints: [
        'Montez les bras un peu en avant du corps, sans hausser les épaules.',
        'Gardez les pouces au moins aussi hauts que les petits doigts.',
      ],
    },
    'barbell-rows': {
      steps: [
        'Tenez la barre en pronation et penchez le buste en avant, genoux fléchis.',
        'Tirez-la vers le ventre en envoyant les coudes en arrière.',
        'Redescendez-la jusqu’à tendre les bras, sans vous redresser.',
      ],
      keyPoints: [
        'Gardez le dos plat et la même inclinaison du début à la fin.',
        'S’il vous faut un coup de reins, c’est trop lourd.',
      ],
    },
    'leg-press': {
      steps: [
        'Calez le dos et posez les pieds sur le plateau, à largeur d’épaules.',
        'Poussez le plateau et déverrouillez les sécurités.',
        'Pliez les genoux à environ 90 degrés, puis repoussez.',
        'Remettez les sécurités avant de retirer les pieds.',
      ],
      keyPoints: [
        'Ne verrouillez jamais brusquement les genoux sous la charge.',
        'Arrêtez la descente avant que le bassin ne décolle du siège.',
      ],
    },
    'romanian-deadlifts': {
      steps: [
        'Debout, tenez la barre contre les cuisses, genoux légèrement fléchis.',
        'Reculez les fesses et faites glisser la barre le long des cuisses, jusque sous les genoux.',
        'Quand l’arrière des cuisses est étiré, avancez le bassin pour vous redresser.',
      ],
      keyPoints: [
        'Les genoux gardent la même flexion : ce n’est pas un squat.',
        'Arrêtez la descente avant que le dos ne s’arrondisse.',
      ],
    },
    'hip-thrusts': {
      steps: [
        'Asseyez-vous au sol, omoplates contre un banc bien calé.',
        'Faites rouler une barre munie d’une mousse jusqu’aux hanches et ancrez les pieds.',
        'Montez le bassin jusqu’à avoir le buste horizontal et les tibias verticaux.',
        'Serrez les fessiers une seconde et redescendez sans à-coup.',
      ],
      keyPoints: [
        'Gardez le menton et les côtes rentrés.',
        'Tenez la barre à deux mains pour l’empêcher de rouler.',
      ],
    },
    'goblet-squats': {
      steps: [
        'Tenez un kettlebell ou un haltère à deux mains contre la poitrine.',
        'Descendez jusqu’à amener les coudes juste à l’intérieur des genoux.',
        'Remontez en gardant les coudes vers le bas.',
      ],
      keyPoints: [
        'Gardez la charge contre la poitrine pour qu’elle ne vous entraîne pas en avant.',
        'Maintenez le gainage en bas, sans vous relâcher.',
      ],
    },
    'kettlebell-swings': {
      steps: [
        'Penchez-vous depuis les hanches et saisissez un kettlebell posé juste devant les pieds.',
        'Envoyez-le en arrière, bien haut entre les cuisses.',
        'Projetez le bassin en avant pour propulser la charge à hauteur de poitrine.',
        'Laissez-la redescendre sans la lâcher et reculez les fesses quand les bras touchent le corps.',
      ],
      keyPoints: [
        'La puissance vient des hanches : gardez les bras souples et le dos plat.',
        'Dégagez l’espace devant vous et comptez chaque montée de la charge.',
      ],
    },
    'one-arm-dumbbell-rows': {
      steps: [
        'Posez sur un banc une main et le genou du même côté.',
        'Tenez l’haltère de l’autre main, bras tendu, dos plat.',
        'Tirez-le vers la hanche, puis redescendez jusqu’à l’étirement complet.',
      ],
      keyPoints: [
        'Gardez la poitrine face au sol, sans tourner le buste.',
        'Comptez chaque tirage et changez de bras après chaque série.',
      ],
    },
    'incline-dumbbell-press': {
      steps: [
        'Inclinez un banc à environ 30 degrés et asseyez-vous, haltères sur les cuisses.',
        'Allongez-vous en les amenant de chaque côté du haut de la poitrine.',
        'Poussez-les à l’aplomb des épaules, puis contrôlez la descente.',
      ],
      keyPoints: [
        'Gardez les coudes à environ 45 degrés du corps.',
        'Ramenez les haltères sur les cuisses avant de vous redresser.',
      ],
    },
    'triceps-pushdowns': {
      steps: [
        'Face à une poulie haute, tenez la barre ou la corde à hauteur de poitrine.',
        'Poussez vers le bas jusqu’à tendre complètement les bras.',
        'Laissez remonter les mains juste au-dessus du niveau des coudes.',
      ],
      keyPoints: [
        'Gardez le haut des bras collé aux côtes.',
        'Ne pesez pas sur la poignée avec le poids du corps.',
      ],
    },
    'seated-cable-rows': {
      steps: [
        'Asseyez-vous, pieds calés, genoux souples, et prenez la poignée.',
        'Tirez-la vers le nombril en resserrant les omoplates.',
        'Tendez les bras et laissez les épaules glisser vers l’avant.',
      ],
      keyPoints: [
        'Gardez le buste presque vertical, sans vous balancer.',
        'Ne reposez pas la charge entre les répétitions.',
      ],
    },
    'hammer-curls': {
      steps: [
        'Tenez les haltères le long du corps, paumes vers les cuisses.',
        'Pliez les deux coudes en gardant les pouces vers le haut.',
        'Arrêtez-vous juste avant les épaules et redescendez sans à-coup.',
      ],
      keyPoints: [
        'Les paumes restent face à face pendant tout le mouvement.',
        'Ne laissez pas les coudes avancer avec la fatigue.',
      ],
    },
    'dumbbell-flyes': {
      steps: [
        'Allongez-vous sur un banc, des haltères légers au-dessus de la poitrine, paumes face à face.',
        'Ouvrez les bras en grand arc de cercle, coudes un peu fléchis.',
        'Refermez-les comme pour enlacer un arbre.',
      ],
      keyPoints: [
        'Ne descendez pas plus bas que les épaules.',
        'Gardez la même flexion des coudes pour ne pas en faire un développé.',
      ],
    },
    'leg-extensions': {
      steps: [
        'Réglez le siège pour aligner les genoux avec l’axe de la machine.',
        'Calez le bas des tibias derrière le boudin et tenez les poignées.',
        'Tendez les jambes, marquez un temps, puis redescendez lentement.',
      ],
      keyPoints: [
        'Montez la charge sans à-coup, au lieu de la lancer.',
        'Réduisez la charge ou l’amplitude si vous avez mal aux rotules.',
      ],
    },
    'lying-leg-curls': {
      steps: [
        'Allongez-vous sur le ventre, le boudin juste au-dessus des talons.',
        'Tenez les poignées et ramenez les talons vers les fesses.',
        'Retenez la charge jusqu’à avoir les jambes presque tendues.',
      ],
      keyPoints: [
        'Gardez le bassin plaqué contre le banc.',
        'Les rotules doivent tout juste dépasser du bord du banc.',
      ],
    },
    'machine-chest-press': {
      steps: [
        'Réglez le siège pour avoir les poignées au niveau du milieu de la poitrine.',
        'Poussez-les devant vous jusqu’à avoir les bras presque tendus.',
        'Revenez lentement et arrêtez les mains juste avant la poitrine.',
      ],
      keyPoints: [
        'Gardez les omoplates contre le dossier.',
        'Les coudes restent un peu plus bas que les épaules.',
      ],
    },
    'overhead-triceps-extensions': {
      steps: [
        'Tenez un haltère à deux mains par une extrémité et levez-le au-dessus de la tête.',
        'Pliez les coudes pour le descendre derrière la tête.',
        'Tendez les bras vers le plafond.',
      ],
      keyPoints: [
        'Gardez le haut des bras près des oreilles, sans creuser le dos.',
        'Si l’haltère est réglable, vérifiez que les disques sont bien bloqués.',
      ],
    },
    'reverse-flyes': {
      steps: [
        'Penchez bien le buste en avant, bras pendants, un haltère léger dans chaque main.',
        'Levez les deux bras sur les côtés jusqu’à hauteur du dos.',
        'Redescendez-les sans relever le buste.',
      ],
      keyPoints: [
        'Ouvrez grand les bras, coudes à peine fléchis.',
        'Regardez le sol et gardez le dos droit.',
      ],
    },
    'front-raises': {
      steps: [
        'Debout, tenez les haltères contre l’avant des cuisses.',
        'Levez-les ensemble droit devant vous, jusqu’à hauteur d’épaules.',
        'Redescendez-les lentement par le même chemin.',
      ],
      keyPoints: [
        'Ne donnez pas de coup de reins pour lancer le mouvement.',
        'Tournez les pouces vers le haut en cas de pincement aux épaules.',
      ],
    },
    'skull-crushers': {
      steps: [
        'Allongez-vous sur un banc, haltères au-dessus des épaules, paumes face à face.',
        'Pliez seulement les coudes pour descendre les haltères près des oreilles.',
        'Tendez de nouveau les bras sans écarter les coudes.',
      ],
      keyPoints: [
        'Commencez léger et allez lentement près du visage.',
        'Inclinez un peu le haut des bras vers l’arrière pour soulager les coudes.',
      ],
    },
    shrugs: {
      steps: [
        'Debout, dos droit, tenez les haltères le long des jambes.',
        'Haussez les épaules tout droit vers les oreilles.',
        'Tenez une seconde, puis redescendez-les complètement.',
      ],
      keyPoints: [
        'Montez et descendez à la verticale, sans rouler les épaules.',
        'Gardez les bras tendus et n’avancez pas la tête.',
      ],
    },
    'farmers-carry': {
      steps: [
        'Accroupissez-vous entre deux haltères lourds et soulevez-les, dos plat.',
        'Marchez à petits pas réguliers et tournez lentement.',
        'Pliez les genoux pour reposer les haltères avant que les mains ne lâchent.',
      ],
      keyPoints: [
        'Grandissez-vous et ne laissez pas les haltères cogner les jambes.',
        'Appuyez sur Pause pendant la récupération. Le temps de marche se cumule.',
      ],
    },
    thrusters: {
      steps: [
        'Posez un haltère sur chaque épaule, coudes vers l’avant.',
        'Descendez en squat, buste droit.',
        'Remontez vite et poussez les haltères au-dessus de la tête, d’un seul mouvement.',
        'Ramenez-les aux épaules pour terminer la répétition.',
      ],
      keyPoints: [
        'Les jambes donnent l’impulsion avant que les bras ne poussent.',
        'Soufflez en haut, sans creuser le dos.',
      ],
    },
    'dumbbell-pullovers': {
      steps: [
        'Allongez-vous sur un banc et tenez un haltère à deux mains au-dessus de la poitrine.',
        'Coudes un peu fléchis, descendez-le en arc de cercle derrière la tête.',
        'Ramenez-le à l’aplomb du sternum.',
      ],
      keyPoints: [
        'Arrêtez-vous quand les bras arrivent aux oreilles, ou avant si cela tire.',
        'Gardez les côtes rentrées et tenez fermement l’haltère quand il passe au-dessus du visage.',
      ],
    },
  }),
};
