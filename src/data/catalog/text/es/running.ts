import type { CategoryText } from '../catalogText';

export const RUNNING_TEXT: CategoryText<'running'> = {
  names: {
    running: 'Correr',
    walking: 'Caminar',
    jogging: 'Trotar',
    hiking: 'Senderismo',
    'treadmill-running': 'Correr en cinta',
    'interval-running': 'Carrera por intervalos',
    'trail-running': 'Trail running',
    sprints: 'Sprints',
    'hill-repeats': 'Repeticiones en cuesta',
    'tempo-run': 'Carrera tempo',
  },
  searchAliases: {
    running: ['Carrera'],
    walking: ['Andar', 'Caminata'],
    jogging: ['Trote', 'Footing'],
    hiking: ['Excursión'],
    'treadmill-running': ['Caminadora', 'Trotadora', 'Cinta de correr'],
    'interval-running': ['Series'],
    sprints: ['Esprints'],
    'hill-repeats': ['Cuestas'],
  },
  createHowTos: () => ({
    running: {
      steps: [
        'Calienta cinco minutos caminando rápido o trotando suavemente.',
        'Acelera hasta un ritmo que te permita decir frases cortas.',
        'Da pasos rápidos y ligeros, apoyando el pie bajo el cuerpo.',
        'Termina caminando unos minutos.',
      ],
      keyPoints: [
        'Añade solo unos minutos de una semana a otra.',
        'Detente si sientes un dolor agudo, opresión en el pecho o mareo.',
      ],
    },
    walking: {
      steps: [
        'Empieza a paso tranquilo, con la mirada al frente y los hombros relajados.',
        'Apoya el pie del talón a la punta y deja que los brazos se balanceen.',
        'Acelera hasta entrar en calor y respirar un poco más rápido.',
      ],
      keyPoints: [
        'Para ganar velocidad, da pasos más rápidos, no más largos.',
        'Varias caminatas cortas cuentan tanto como una larga.',
      ],
    },
    jogging: {
      steps: [
        'Camina unos minutos y pasa poco a poco a un trote suave.',
        'Da pasos cortos y lleva las manos relajadas.',
        'Intercala un minuto de caminata siempre que lo necesites.',
      ],
      keyPoints: [
        'Si no puedes mantener una conversación, baja el ritmo.',
        'Al principio, elige tres días de entrenamiento en tu objetivo, con días de descanso entre ellos.',
      ],
    },
    hiking: {
      steps: [
        'Revisa la ruta, el pronóstico y las horas de luz, y lleva agua y ropa de abrigo.',
        'Sube con pasos cortos, a un ritmo que puedas mantener durante horas.',
        'Baja con las rodillas algo flexionadas, mirando dónde pisas.',
      ],
      keyPoints: [
        'Dile a alguien adónde vas y a qué hora piensas volver.',
        'Da la vuelta mientras aún tengas energía para el regreso.',
      ],
    },
    'treadmill-running': {
      steps: [
        'Ponte la pinza de seguridad y arranca la cinta a ritmo de caminata.',
        'Sube la velocidad poco a poco hasta correr con comodidad.',
        'Mantente en el centro de la cinta, con la mirada al frente.',
        'Camina para volver a la calma y bájate cuando la cinta se haya detenido.',
      ],
      keyPoints: [
        'Si necesitas sujetarte a las barras, la velocidad es demasiado alta.',
        'No uses el teléfono mientras la cinta esté en marcha.',
      ],
    },
    'interval-running': {
      steps: [
        'Trota suavemente 10 minutos antes de tocar Iniciar.',
        'Corre fuerte un minuto, más o menos al 80 % de tu máximo.',
        'Camina o trota dos minutos y repite.',
      ],
      keyPoints: [
        'Deja el cronómetro en marcha: un esfuerzo y su recuperación son una serie.',
        'En tu objetivo, elige solo uno o dos días de entrenamiento, con días suaves entre ellos.',
      ],
    },
    'trail-running': {
      steps: [
        'Elige un sendero señalizado y usa calzado con buen agarre.',
        'Corre con pasos cortos, mirando el terreno unos metros por delante.',
        'Camina en las subidas empinadas y equilíbrate con los brazos al bajar.',
      ],
      keyPoints: [
        'Guíate por el esfuerzo: irás más despacio que en asfalto.',
        'Lleva agua y comparte tu ruta con alguien.',
      ],
    },
    sprints: {
      steps: [
        'Calienta 10 minutos y termina con unas cuantas aceleraciones.',
        'En terreno plano, inclínate al frente y acelera braceando con fuerza.',
        'Corre 10 segundos casi a tu máxima velocidad y frena poco a poco.',
        'Camina dos minutos antes del siguiente.',
      ],
      keyPoints: [
        'Cada sprint es una repetición.',
        'Al menor pinchazo detrás del muslo, da por terminada la sesión.',
        'En tu objetivo, elige solo uno o dos días de entrenamiento, nunca seguidos.',
      ],
    },
    'hill-repeats': {
      steps: [
        'Tras un trote suave, busca una pendiente moderada, lejos del tráfico.',
        'Sube corriendo con fuerza unos 30 segundos, elevando bien las rodillas.',
        'Baja caminando y recupera el aliento.',
      ],
      keyPoints: [
        'Inclínate hacia la pendiente desde los tobillos, no desde la cintura.',
        'Cada subida es una repetición.',
        'En tu objetivo, elige solo uno o dos días de entrenamiento, con un día suave después de cada uno.',
      ],
    },
    'tempo-run': {
      steps: [
        'Corre suavemente 10 minutos y luego toca Iniciar.',
        'Mantén un ritmo fuerte y constante que solo te deje decir unas palabras.',
        'Toca Detener y trota hasta volver a respirar con calma.',
      ],
      keyPoints: [
        'Empieza con prudencia para correr el último minuto tan rápido como el primero.',
        'Hazla solo cuando ya trotes 30 minutos con comodidad.',
        'Basta con una vez por semana: en tu objetivo, elige un solo día de entrenamiento.',
      ],
    },
  }),
};
