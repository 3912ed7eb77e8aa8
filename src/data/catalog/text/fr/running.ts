import type { CategoryText } from '../catalogText';

export const RUNNING_TEXT: CategoryText<'running'> = {
  names: {
    running: 'Course à pied',
    walking: 'Marche',
    jogging: 'Footing',
    hiking: 'Randonnée',
    'treadmill-running': 'Course sur tapis',
    'interval-running': 'Fractionné',
    'trail-running': 'Trail',
    sprints: 'Sprints',
    'hill-repeats': 'Répétitions en côte',
    'tempo-run': 'Course tempo',
  },
  searchAliases: {
    running: ['Courir'],
    walking: ['Marcher', 'Promenade'],
    'treadmill-running': ['Tapis de course', 'Tapis roulant'],
    'interval-running': ['Intervalles'],
    'tempo-run': ['Course au seuil'],
  },
  createHowTos: () => ({
    running: {
      steps: [
        'Échauffez-vous cinq minutes en marchant vite ou en trottinant.',
        'Accélérez jusqu’à une allure qui permet encore de dire de courtes phrases.',
        'Faites des foulées rapides et légères, en posant le pied sous le corps.',
        'Terminez par quelques minutes de marche.',
      ],
      keyPoints: [
        'N’ajoutez que quelques minutes d’une semaine à l’autre.',
        'Arrêtez-vous en cas de douleur vive, d’oppression dans la poitrine ou de vertiges.',
      ],
    },
    walking: {
      steps: [
        'Partez d’un pas tranquille, regard devant vous, épaules relâchées.',
        'Déroulez le pied du talon aux orteils et laissez les bras se balancer.',
        'Accélérez jusqu’à vous réchauffer et respirer un peu plus vite.',
      ],
      keyPoints: [
        'Pour aller plus vite, augmentez la cadence plutôt que la longueur des pas.',
        'Plusieurs petites marches comptent autant qu’une longue.',
      ],
    },
    jogging: {
      steps: [
        'Marchez quelques minutes, puis mettez-vous à trottiner.',
        'Gardez des foulées courtes et les mains détendues.',
        'Intercalez une minute de marche dès que vous en avez besoin.',
      ],
      keyPoints: [
        'Si vous ne pouvez plus tenir une conversation, ralentissez.',
        'Au début, choisissez trois jours d’entraînement dans votre objectif, séparés par des jours de repos.',
      ],
    },
    hiking: {
      steps: [
        'Vérifiez l’itinéraire, la météo et l’heure du coucher du soleil ; emportez de l’eau et un vêtement chaud.',
        'Montez à petits pas, à un rythme que vous pourriez tenir des heures.',
        'En descente, gardez les genoux souples et regardez où vous posez les pieds.',
      ],
      keyPoints: [
        'Prévenez quelqu’un de votre parcours et de votre heure de retour.',
        'Faites demi-tour tant qu’il vous reste de l’énergie pour rentrer.',
      ],
    },
    'treadmill-running': {
      steps: [
        'Accrochez la pince de sécurité et lancez le tapis à une allure de marche.',
        'Augmentez peu à peu la vitesse jusqu’à courir sans forcer.',
        'Restez au milieu du tapis, regard devant vous.',
        'Marchez pour revenir au calme et attendez l’arrêt complet pour descendre.',
      ],
      keyPoints: [
        'Si vous devez vous tenir aux barres, la vitesse est trop élevée.',
        'Ne touchez pas à votre téléphone tant que le tapis tourne.',
      ],
    },
    'interval-running': {
      steps: [
        'Trottinez 10 minutes avant d’appuyer sur Démarrer.',
        'Courez vite pendant une minute, à environ 80 % de votre maximum.',
        'Marchez ou trottinez deux minutes, puis repartez.',
      ],
      keyPoints: [
        'Laissez tourner le chrono : un effort et sa récupération font une série.',
        'Dans votre objectif, ne choisissez qu’un ou deux jours d’entraînement, séparés par des journées légères.',
      ],
    },
    'trail-running': {
      steps: [
        'Choisissez un sentier balisé et des chaussures qui accrochent bien.',
        'Courez à petites foulées en regardant le sol quelques mètres devant vous.',
        'Marchez dans les montées raides et équilibrez-vous avec les bras en descente.',
      ],
      keyPoints: [
        'Fiez-vous à vos sensations : vous irez moins vite que sur route.',
        'Emportez de l’eau et communiquez votre parcours à un proche.',
      ],
    },
    sprints: {
      steps: [
        'Échauffez-vous 10 minutes en terminant par quelques accélérations.',
        'Sur terrain plat, penchez-vous en avant et accélérez en vous aidant des bras.',
        'Courez 10 secondes presque à pleine vitesse, puis ralentissez progressivement.',
        'Marchez deux minutes avant le sprint suivant.',
      ],
      keyPoints: [
        'Chaque sprint compte pour une répétition.',
        'Au moindre tiraillement à l’arrière des cuisses, arrêtez pour la journée.',
        'Dans votre objectif, ne choisissez qu’un ou deux jours d’entraînement, jamais consécutifs.',
      ],
    },
    'hill-repeats': {
      steps: [
        'Après un footing léger, trouvez une pente modérée, loin de la circulation.',
        'Montez à vive allure pendant environ 30 secondes, en levant bien les genoux.',
        'Redescendez en marchant pour reprendre votre souffle.',
      ],
      keyPoints: [
        'Penchez-vous vers la pente depuis les chevilles, sans plier le buste.',
        'Chaque montée compte pour une répétition.',
        'Dans votre objectif, ne choisissez qu’un ou deux jours d’entraînement, chacun suivi d’une journée légère.',
      ],
    },
    'tempo-run': {
      steps: [
        'Courez tranquillement 10 minutes, puis appuyez sur Démarrer.',
        'Tenez une allure soutenue et régulière, qui ne permet de dire que quelques mots.',
        'Appuyez sur Arrêter et trottinez jusqu’à retrouver un souffle calme.',
      ],
      keyPoints: [
        'Partez prudemment pour courir la dernière minute aussi vite que la première.',
        'Lancez-vous seulement quand vous tenez sans peine 30 minutes de footing.',
        'Une séance par semaine suffit. Dans votre objectif, ne choisissez qu’un jour d’entraînement.',
      ],
    },
  }),
};
