import type { CategoryText } from '../catalogText';

export const CORE_TEXT: CategoryText<'core'> = {
  names: {
    plank: 'Plancha',
    crunches: 'Crunch abdominal',
    'sit-ups': 'Abdominales completos',
    'leg-raises': 'Elevaciones de piernas',
    'side-plank': 'Plancha lateral',
    'bicycle-crunches': 'Abdominales bicicleta',
    'russian-twists': 'Giros rusos',
    'dead-bugs': 'Dead bug',
    'bird-dogs': 'Bird dog',
    'reverse-crunches': 'Crunch inverso',
    supermans: 'Superman',
    'flutter-kicks': 'Aleteo de piernas',
    'v-ups': 'Abdominales en V',
    'shoulder-taps': 'Plancha con toque de hombros',
    'hollow-hold': 'Hollow hold',
    'heel-touches': 'Toques de talón',
    'toe-touches': 'Crunch con piernas verticales',
    'ab-wheel-rollouts': 'Rueda abdominal',
    'hanging-knee-raises': 'Elevaciones de rodillas en barra',
    'seated-knee-tucks': 'Encogimientos de rodillas',
    'side-plank-hip-lifts': 'Plancha lateral dinámica',
    'standing-side-crunches': 'Crunch lateral de pie',
    'back-extensions': 'Extensiones lumbares',
    'bear-plank': 'Plancha del oso',
    'reverse-plank': 'Plancha invertida',
    'pallof-press': 'Press Pallof',
    'toes-to-bar': 'Pies a la barra',
    'l-sit': 'L-sit',
  },
  searchAliases: {
    crunches: ['Abdominales'],
    'reverse-crunches': ['Abdominales inversos'],
    'v-ups': ['Navajas'],
    'back-extensions': ['Hiperextensiones'],
  },
  createHowTos: () => ({
    plank: {
      steps: [
        'Apoya los antebrazos en la colchoneta, con los codos bajo los hombros.',
        'Lleva los pies atrás hasta formar una línea recta con el cuerpo.',
        'Aprieta el abdomen y los glúteos, y aguanta sin dejar de respirar.',
      ],
      keyPoints: [
        'Deja la posición en cuanto se hunda la cadera.',
        'Toca Pausar para descansar. El tiempo que aguantas se acumula: tres tandas de 20 segundos suman un minuto.',
      ],
    },
    crunches: {
      steps: [
        'Acuéstate boca arriba, con las rodillas dobladas y las manos en los muslos.',
        'Suelta el aire y despega las escápulas, llevando las manos hacia las rodillas.',
        'Baja despacio hasta que la cabeza casi toque la colchoneta.',
      ],
      keyPoints: [
        'Deja el espacio de un puño entre la barbilla y el pecho.',
        'La zona lumbar no se despega del suelo.',
      ],
    },
    'sit-ups': {
      steps: [
        'Boca arriba, dobla las rodillas, apoya los pies y cruza los brazos.',
        'Despega la cabeza, los hombros y la espalda hasta sentarte.',
        'Baja del mismo modo, sin dejarte caer.',
      ],
      keyPoints: [
        'No des tirones con el cuello para empezar a subir.',
        'Si te duele la zona lumbar, cambia al crunch abdominal.',
      ],
    },
    'leg-raises': {
      steps: [
        'Acuéstate boca arriba, con las piernas juntas y las palmas a los lados de la cadera.',
        'Sube las piernas hasta que apunten al techo.',
        'Bájalas despacio, sin llegar a apoyar los talones.',
      ],
      keyPoints: [
        'Baja solo hasta donde puedas sin arquear la espalda.',
        'Dobla las rodillas para reducir el esfuerzo.',
      ],
    },
    'side-plank': {
      steps: [
        'Acuéstate de lado y apóyate en el codo, justo debajo del hombro.',
        'Pon un pie sobre el otro y sube la cadera hasta alinear el cuerpo.',
        'Aguanta empujando el suelo con el antebrazo.',
      ],
      keyPoints: [
        'Apoya la rodilla de abajo para que sea más fácil.',
        'Cronometra un lado por serie. Toca Pausar para descansar: el tiempo que aguantas se acumula.',
      ],
    },
    'bicycle-crunches': {
      steps: [
        'Boca arriba, eleva las rodillas y pon los dedos detrás de las orejas.',
        'Lleva un hombro hacia la rodilla contraria mientras estiras la otra pierna.',
        'Cambia de lado con un pedaleo fluido.',
      ],
      keyPoints: [
        'Gira el torso en vez de empujar la cabeza con las manos.',
        'Cada giro es una repetición: izquierda y derecha suman dos.',
      ],
    },
    'russian-twists': {
      steps: [
        'Siéntate con las rodillas dobladas e inclínate hacia atrás hasta activar el abdomen.',
        'Junta las manos y gira el torso hacia un lado.',
        'Pasa por el centro y gira hacia el otro.',
      ],
      keyPoints: [
        'Mantén la espalda recta y levanta los pies solo si logras conservarla así.',
        'Cada giro, a un lado o al otro, es una repetición.',
      ],
    },
    'dead-bugs': {
      steps: [
        'Boca arriba, estira los brazos hacia el techo y coloca las rodillas sobre la cadera.',
        'Baja despacio un brazo por detrás de la cabeza mientras estiras la pierna contraria.',
        'Vuelve y repite con el otro brazo y la otra pierna.',
      ],
      keyPoints: [
        'Suelta el aire al estirarte, con la zona lumbar pegada al suelo.',
        'Cada ida y vuelta es una repetición.',
      ],
    },
    'bird-dogs': {
      steps: [
        'Apóyate en manos y rodillas, con la mirada al suelo.',
        'Estira un brazo al frente y la pierna contraria hacia atrás.',
        'Mantén la posición durante una respiración, vuelve y cambia de lado.',
      ],
      keyPoints: [
        'Imagina que llevas un vaso sobre la zona lumbar y no debe caerse.',
        'Cada extensión, de un lado o del otro, es una repetición.',
      ],
    },
    'reverse-crunches': {
      steps: [
        'Boca arriba y con los brazos a los lados, eleva las rodillas dobladas.',
        'Despega la cadera de la colchoneta llevando las rodillas hacia el pecho.',
        'Apoya la cadera despacio, con los pies siempre en el aire.',
      ],
      keyPoints: [
        'Enrolla la pelvis en vez de tomar impulso con las piernas.',
        'No cargues el peso en el cuello.',
      ],
    },
    supermans: {
      steps: [
        'Acuéstate boca abajo, con los brazos estirados al frente.',
        'Despega un poco del suelo los brazos, el pecho y las piernas.',
        'Aguanta dos segundos y baja con suavidad.',
      ],
      keyPoints: [
        'Busca alargarte, más que subir mucho.',
        'Mira al suelo para mantener el cuello en línea con la columna.',
      ],
    },
    'flutter-kicks': {
      steps: [
        'Acuéstate boca arriba, con las manos bajo los glúteos.',
        'Despega un poco las dos piernas, bien estiradas.',
        'Súbelas y bájalas de forma alterna, con patadas cortas y rápidas.',
      ],
      keyPoints: [
        'Sube más las piernas si la espalda empieza a arquearse.',
        'Una patada con cada pierna completa una repetición.',
      ],
    },
    'v-ups': {
      steps: [
        'Estírate boca arriba, con los brazos por detrás de la cabeza y las piernas juntas.',
        'Eleva las piernas y el torso a la vez, llevando las manos hacia los pies.',
        'Baja las piernas y el torso al mismo tiempo, con control.',
      ],
      keyPoints: [
        'Arriba, quédate un instante en equilibrio sobre los glúteos.',
        'Dobla las rodillas si con las piernas estiradas fuerzas la espalda.',
      ],
    },
    'shoulder-taps': {
      steps: [
        'Colócate en plancha, con los brazos estirados y los pies más separados que la cadera.',
        'Levanta una mano y toca el hombro contrario.',
        'Apóyala con suavidad y repite con la otra.',
      ],
      keyPoints: [
        'Hazlo despacio para que la cadera no se balancee.',
        'Cada toque de hombro es una repetición.',
      ],
    },
    'hollow-hold': {
      steps: [
        'Acuéstate boca arriba y pega la zona lumbar a la colchoneta.',
        'Eleva los hombros y las piernas estiradas hasta formar una curva suave.',
        'Estira los brazos junto a las orejas y aguanta.',
      ],
      keyPoints: [
        'Si se despega la zona lumbar, dobla las rodillas y lleva los brazos al frente.',
        'Aguanta 15 segundos, baja los brazos y las piernas y toca Pausar. El tiempo que aguantas se acumula.',
      ],
    },
    'heel-touches': {
      steps: [
        'Boca arriba, dobla las rodillas y apoya los pies algo separados.',
        'Despega los hombros y deja los brazos en el aire, a los lados.',
        'Inclina el torso de lado para tocar un talón y luego el otro.',
      ],
      keyPoints: [
        'Muévete desde la cintura, con el cuello relajado.',
        'Cuenta cada talón que toques.',
      ],
    },
    'toe-touches': {
      steps: [
        'Acuéstate boca arriba y estira las dos piernas hacia el techo.',
        'Despega la parte alta de la espalda y lleva las manos hacia los pies.',
        'Baja los hombros y deja las piernas arriba.',
      ],
      keyPoints: [
        'Basta con llegar a las espinillas: lo importante es despegar los hombros.',
        'Mantén las piernas quietas en vez de acercarlas a ti.',
      ],
    },
    'ab-wheel-rollouts': {
      steps: [
        'Arrodíllate sobre algo acolchado y sujeta la rueda bajo los hombros.',
        'Mete el coxis y rueda hacia delante, acompañando con la cadera.',
        'Detente antes de que se hunda la espalda y vuelve con la fuerza del abdomen.',
      ],
      keyPoints: [
        'Mientras aprendes, ponte frente a una pared que frene la rueda.',
        'Cualquier pinchazo en la zona lumbar indica que vas demasiado lejos.',
      ],
    },
    'hanging-knee-raises': {
      steps: [
        'Cuélgate de una barra, con las piernas juntas y quietas.',
        'Sube las rodillas por encima de la cadera, enrollando la pelvis.',
        'Baja las piernas despacio hasta estirarlas.',
      ],
      keyPoints: [
        'Espera a dejar de balancearte antes de la siguiente repetición.',
        'Presiona un poco la barra hacia abajo para estabilizar los hombros.',
      ],
    },
    'seated-knee-tucks': {
      steps: [
        'Siéntate con las manos apoyadas detrás y los pies en el aire.',
        'Inclínate hacia atrás mientras estiras las piernas al frente.',
        'Vuelve a acercar las rodillas y el pecho.',
      ],
      keyPoints: [
        'Usa las manos para equilibrarte, no para empujar.',
        'Estira menos las piernas si notas el esfuerzo en la espalda.',
      ],
    },
    'side-plank-hip-lifts': {
      steps: [
        'Colócate en plancha lateral sobre el antebrazo, con la mano libre en la cintura.',
        'Baja la cadera hasta casi tocar la colchoneta.',
        'Súbela todo lo que puedas con la fuerza de los oblicuos.',
      ],
      keyPoints: [
        'Sube y baja en vertical, sin girar el pecho hacia el suelo.',
        'Bajar y subir es una repetición. Cambia de lado en cada serie.',
      ],
    },
    'standing-side-crunches': {
      steps: [
        'Separa los pies y apoya las manos detrás de la cabeza, sin presionar.',
        'Sube una rodilla por el costado y acerca a ella el codo del mismo lado.',
        'Enderézate y repite hacia el otro lado.',
      ],
      keyPoints: [
        'Inclínate justo hacia el lado, como si estuvieras entre dos paredes.',
        'Cada subida de rodilla es una repetición.',
      ],
    },
    'back-extensions': {
      steps: [
        'Ajusta el apoyo justo debajo de los huesos de la cadera y asegura los tobillos.',
        'Cruza los brazos e inclínate al frente desde la cadera.',
        'Sube el torso hasta alinearlo con las piernas.',
      ],
      keyPoints: [
        'No subas con impulso ni te arquees más allá de esa línea.',
        'No añadas peso hasta que hagas 15 repeticiones con soltura.',
      ],
    },
    'bear-plank': {
      steps: [
        'Apóyate en manos y rodillas, con los dedos de los pies clavados en el suelo.',
        'Empuja con las manos y despega las rodillas unos centímetros.',
        'Aguanta con la espalda plana como una mesa.',
      ],
      keyPoints: [
        'Mantén la cadera baja y las rodillas justo debajo de ella.',
        'Toca Pausar cada vez que apoyes las rodillas. El tiempo que aguantas se acumula.',
      ],
    },
    'reverse-plank': {
      steps: [
        'Siéntate con las piernas estiradas y apoya las manos detrás, con los dedos al frente.',
        'Empuja con las palmas y los talones para subir bien la cadera.',
        'Aguanta con el pecho abierto y la mirada al techo.',
      ],
      keyPoints: [
        'No dejes caer la cabeza hacia atrás; dobla las rodillas si lo necesitas.',
        'Cuando la cadera baje, siéntate y toca Pausar. El tiempo que aguantas se acumula.',
      ],
    },
    'pallof-press': {
      steps: [
        'Fija bien una banda en buen estado a la altura del pecho y colócate de lado.',
        'Sujétala tensa, con las dos manos junto al esternón.',
        'Estira los brazos al frente, aguanta dos segundos y vuelve.',
      ],
      keyPoints: [
        'No dejes que la banda te gire los hombros ni la cadera.',
        'Cuenta cada empuje y cambia de lado en la siguiente serie.',
      ],
    },
    'toes-to-bar': {
      steps: [
        'Cuélgate con las palmas al frente y un agarre firme, algo más ancho que los hombros.',
        'Presiona la barra hacia abajo y sube los pies hasta tocarla.',
        'Baja las piernas sin relajar el abdomen.',
      ],
      keyPoints: [
        'Domina primero las elevaciones de rodillas en barra.',
        'Termina la serie antes de que empiecen a resbalar las manos.',
      ],
    },
    'l-sit': {
      steps: [
        'Apóyate en las paralelas, con los brazos estirados y los hombros bajos.',
        'Sube las piernas al frente hasta la altura de la cadera.',
        'Aguanta con los muslos firmes y los pies en punta.',
      ],
      keyPoints: [
        'Empieza con las rodillas dobladas y luego prueba a estirar una pierna cada vez.',
        'Diez segundos ya es una buena marca. Toca Pausar entre intentos: el tiempo que aguantas se acumula.',
      ],
    },
  }),
};
