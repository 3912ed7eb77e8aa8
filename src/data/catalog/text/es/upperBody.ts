import type { CategoryText } from '../catalogText';

export const UPPER_BODY_TEXT: CategoryText<'upperBody'> = {
  names: {
    'push-ups': 'Flexiones',
    'knee-push-ups': 'Flexiones de rodillas',
    'diamond-push-ups': 'Flexiones diamante',
    'pull-ups': 'Dominadas',
    'dead-hang': 'Suspensión en barra',
    'bench-dips': 'Fondos en banco',
    'pike-push-ups': 'Flexiones en pica',
    'inverted-rows': 'Remo invertido',
    'chin-ups': 'Dominadas supinas',
    dips: 'Fondos en paralelas',
    'incline-push-ups': 'Flexiones inclinadas',
    'wall-push-ups': 'Flexiones en pared',
    'decline-push-ups': 'Flexiones declinadas',
    'wide-push-ups': 'Flexiones abiertas',
    'arm-circles': 'Círculos de brazos',
    'band-pull-aparts': 'Aperturas con banda',
    'band-rows': 'Remo con banda',
    'plank-up-downs': 'Plancha comando',
    'negative-pull-ups': 'Dominadas negativas',
    'face-pulls': 'Face pull',
    'wall-angels': 'Ángeles en la pared',
    'prone-y-raises': 'Elevaciones en Y boca abajo',
    'scapular-pull-ups': 'Dominadas escapulares',
    'band-external-rotations': 'Rotaciones externas con banda',
    'hindu-push-ups': 'Flexiones hindúes',
    'clap-push-ups': 'Flexiones con palmada',
    'wall-handstand': 'Parada de manos en pared',
    'muscle-ups': 'Muscle-ups',
  },
  searchAliases: {
    'push-ups': ['Lagartijas', 'Flexiones de brazos', 'Flexiones de pecho'],
    'knee-push-ups': ['Lagartijas de rodillas'],
    'diamond-push-ups': ['Lagartijas diamante'],
    'dead-hang': ['Colgarse de la barra'],
    'bench-dips': ['Fondos de tríceps', 'Fondos en silla'],
    'pike-push-ups': ['Lagartijas en pica'],
    'inverted-rows': ['Dominadas australianas'],
    'incline-push-ups': ['Lagartijas inclinadas'],
    'wall-push-ups': ['Lagartijas en pared'],
    'decline-push-ups': ['Lagartijas declinadas'],
    'wide-push-ups': ['Lagartijas abiertas'],
    'band-rows': ['Remo con liga'],
    'band-external-rotations': ['Manguito rotador'],
    'hindu-push-ups': ['Lagartijas hindúes'],
    'clap-push-ups': ['Lagartijas con aplauso'],
    'wall-handstand': ['Pino'],
  },
  createHowTos: () => ({
    'push-ups': {
      steps: [
        'Apoya las manos un poco más separadas que los hombros y lleva los pies atrás.',
        'Baja el pecho hasta que quede a un puño del suelo.',
        'Empuja para subir hasta estirar los brazos.',
      ],
      keyPoints: [
        'Mantén el cuerpo alineado de la cabeza a los talones.',
        'Lleva los codos hacia atrás, no hacia los lados.',
      ],
    },
    'knee-push-ups': {
      steps: [
        'De rodillas, avanza con las manos hasta alinear los muslos con el torso.',
        'Dobla los codos y baja el pecho entre las manos.',
        'Empuja el suelo y sube el pecho y la cadera a la vez.',
      ],
      keyPoints: [
        'Forma una línea de las rodillas a los hombros, sin doblar la cadera.',
        'Protege las rodillas con una colchoneta o una toalla doblada.',
      ],
    },
    'diamond-push-ups': {
      steps: [
        'En plancha con los brazos estirados, junta los pulgares y los índices bajo el pecho.',
        'Baja el esternón hacia las manos, con los codos rozando las costillas.',
        'Estira los brazos por completo y aprieta los tríceps.',
      ],
      keyPoints: [
        'Separa las manos si te duelen las muñecas o los codos.',
        'Apoya las rodillas en cuanto la cadera empiece a hundirse.',
      ],
    },
    'pull-ups': {
      steps: [
        'Cuélgate con las palmas al frente y las manos algo más separadas que los hombros.',
        'Lleva los codos hacia abajo hasta superar la barra con la barbilla.',
        'Baja con control hasta volver a estirar los brazos.',
      ],
      keyPoints: [
        'Mantén las piernas quietas, sin patalear ni balancearte.',
        'Lleva el pecho hacia la barra en vez de estirar el cuello.',
        '¿Aún no te sale ninguna? Empieza con dominadas negativas.',
      ],
    },
    'dead-hang': {
      steps: [
        'Sujeta una barra bien fija, con las manos a la anchura de los hombros y los pulgares rodeándola.',
        'Despega los pies poco a poco y cuélgate con los brazos estirados.',
        'Respira despacio y apoya los pies antes de que te falle el agarre.',
      ],
      keyPoints: [
        'Deja las puntas de los pies en un cajón si notas los hombros forzados.',
        'Empieza con 15 segundos, baja y toca Pausar. El tiempo que aguantas se acumula.',
      ],
    },
    'bench-dips': {
      steps: [
        'Siéntate en un banco estable y sujeta el borde a los lados de la cadera.',
        'Saca la cadera del banco, con las rodillas dobladas y los pies bien apoyados.',
        'Dobla los codos hacia atrás, sin pasar de 90 grados.',
        'Empuja con las palmas para subir.',
      ],
      keyPoints: [
        'La espalda casi roza el banco durante todo el movimiento.',
        'Baja menos si notas un pinchazo en la parte delantera del hombro.',
      ],
    },
    'pike-push-ups': {
      steps: [
        'Desde una plancha con los brazos estirados, acerca los pies a las manos y eleva la cadera.',
        'Baja la coronilla justo por delante de los dedos de las manos.',
        'Empuja hacia arriba y atrás hasta dejar la cabeza entre los brazos.',
      ],
      keyPoints: [
        'Mantén la cadera alta para que trabajen los hombros.',
        'Detente antes de tocar el suelo: nunca cargues peso en la cabeza.',
      ],
    },
    'inverted-rows': {
      steps: [
        'Colócate bajo una barra fija a la altura de la cintura y sujétala con las palmas hacia los pies.',
        'Clava los talones y sube la cadera hasta alinear el cuerpo.',
        'Lleva el pecho a la barra juntando las escápulas.',
        'Baja despacio hasta estirar los brazos.',
      ],
      keyPoints: [
        'Aprieta los glúteos para que la cadera suba con el pecho.',
        'Es más fácil con la barra más alta o las rodillas dobladas.',
      ],
    },
    'chin-ups': {
      steps: [
        'Sujeta la barra con las palmas hacia ti y las manos a la anchura de los hombros.',
        'Lleva los codos a las costillas y supera la barra con la barbilla.',
        'Baja en dos segundos hasta estirar los brazos por completo.',
      ],
      keyPoints: [
        'Mantén los pies un poco adelantados para no balancearte.',
        'No te dejes caer de golpe al estirar los codos.',
      ],
    },
    dips: {
      steps: [
        'Apóyate en las barras paralelas con los brazos estirados.',
        'Inclínate un poco al frente y baja hasta tener los hombros a la altura de los codos.',
        'Empuja las barras para volver arriba.',
      ],
      keyPoints: [
        'Mantén los hombros bajos, lejos de las orejas.',
        'Baja solo hasta donde tus hombros lo permitan sin dolor.',
      ],
    },
    'incline-push-ups': {
      steps: [
        'Apoya las manos en un banco que no pueda deslizarse.',
        'Lleva los pies atrás hasta formar una línea recta con el cuerpo.',
        'Acerca la parte baja del pecho al borde y empuja para subir.',
      ],
      keyPoints: [
        'Al banco llega primero el pecho, no el abdomen.',
        'Usa un apoyo más bajo a medida que ganes fuerza.',
      ],
    },
    'wall-push-ups': {
      steps: [
        'Ponte frente a una pared, a algo más de un brazo de distancia.',
        'Apoya las palmas a la altura del pecho y a la anchura de los hombros.',
        'Dobla los codos hasta casi tocar la pared con la nariz y empuja para volver.',
      ],
      keyPoints: [
        'Inclínate en bloque, desde los tobillos.',
        'Aleja los pies de la pared para aumentar la dificultad.',
      ],
    },
    'decline-push-ups': {
      steps: [
        'Apoya las puntas de los pies en un banco bajo, con las manos debajo de los hombros.',
        'Aprieta el abdomen y baja hasta acercar la cara al suelo.',
        'Sube sin dejar que se hunda la cadera.',
      ],
      keyPoints: [
        'Domina 15 flexiones normales antes de elevar los pies.',
        'Cuanto más alto sea el banco, más trabajarán los hombros.',
      ],
    },
    'wide-push-ups': {
      steps: [
        'En plancha con los brazos estirados, desplaza cada mano hacia fuera el ancho de una palma.',
        'Gira un poco los dedos hacia fuera y baja hasta notar que el pecho se estira.',
        'Sube como si quisieras juntar las manos.',
      ],
      keyPoints: [
        'Mantén las manos a la altura del pecho, no de la cabeza.',
        'Acerca las manos si notas los hombros forzados.',
      ],
    },
    'arm-circles': {
      steps: [
        'De pie y con la espalda recta, abre los brazos en cruz.',
        'Dibuja círculos pequeños hacia delante con ambos brazos y amplíalos poco a poco.',
        'Cambia de sentido a mitad de la serie.',
      ],
      keyPoints: [
        'El movimiento sale de los hombros, con el cuello relajado.',
        'Un círculo con los dos brazos es una repetición.',
      ],
    },
    'band-pull-aparts': {
      steps: [
        'Sujeta una banda ligera frente a ti, a la altura del pecho.',
        'Con los brazos rectos, estírala hacia los lados hasta que te toque el pecho.',
        'Vuelve a acercar las manos frenando la banda.',
      ],
      keyPoints: [
        'Junta las escápulas sin encoger los hombros.',
        'No saques las costillas ni te inclines hacia atrás.',
      ],
    },
    'band-rows': {
      steps: [
        'Siéntate con las piernas estiradas y pasa una banda alrededor de los pies.',
        'Sujeta un extremo con cada mano y endereza la espalda.',
        'Lleva las manos a las costillas bajas, aguanta un instante y vuelve despacio.',
      ],
      keyPoints: [
        'Comprueba que la banda esté intacta y no pueda soltarse de los pies.',
        'Dobla un poco las rodillas si se te redondea la espalda.',
      ],
    },
    'plank-up-downs': {
      steps: [
        'Empieza en plancha sobre los antebrazos, con los pies separados.',
        'Sube apoyando primero una mano y luego la otra.',
        'Vuelve a apoyar los antebrazos, primero uno y luego el otro.',
      ],
      keyPoints: [
        'Evita que la cadera se balancee de lado a lado.',
        'Subir y bajar es una repetición. Empieza cada vez con un brazo distinto.',
      ],
    },
    'negative-pull-ups': {
      steps: [
        'Sube a un cajón para tener la barbilla por encima de la barra, con las palmas al frente.',
        'Sujeta fuerte la barra y quita los pies del cajón.',
        'Tarda de tres a cinco segundos en bajar hasta estirar los brazos.',
        'Vuelve a subir al cajón para la siguiente repetición.',
      ],
      keyPoints: [
        'Mantén un ritmo lento y constante hasta abajo.',
        'Termina la serie cuando ya no puedas controlar la bajada.',
      ],
    },
    'face-pulls': {
      steps: [
        'Fija bien una banda en buen estado a la altura de los hombros y sujeta los dos extremos.',
        'Retrocede con los brazos estirados hasta que quede tensa.',
        'Lleva las manos junto a las orejas, con los codos altos y abiertos.',
        'Aguanta un segundo y vuelve a estirar los brazos.',
      ],
      keyPoints: [
        'Termina con los nudillos apuntando al techo.',
        'No adelantes la cabeza para buscar la banda.',
      ],
    },
    'wall-angels': {
      steps: [
        'Apoya la espalda y la cabeza en una pared, con los pies algo adelantados.',
        'Abre los brazos contra la pared, con los codos en ángulo recto y las manos arriba.',
        'Deslízalos por encima de la cabeza y vuelve a bajar los codos.',
      ],
      keyPoints: [
        'Detente antes de que se arquee la zona lumbar.',
        'Si las muñecas no llegan a la pared, no las fuerces.',
      ],
    },
    'prone-y-raises': {
      steps: [
        'Boca abajo, estira los brazos en forma de Y, con los pulgares hacia arriba.',
        'Eleva un poco ambos brazos con los músculos que rodean las escápulas.',
        'Aguanta dos segundos y baja los brazos con suavidad.',
      ],
      keyPoints: [
        'Mantén el pecho apoyado y la mirada en la colchoneta.',
        'No dobles los codos; basta con subir unos centímetros.',
      ],
    },
    'scapular-pull-ups': {
      steps: [
        'Cuélgate de la barra y deja que los hombros suban hacia las orejas.',
        'Baja las escápulas para que el cuerpo se eleve un poco.',
        'Aguanta un instante arriba y baja despacio.',
      ],
      keyPoints: [
        'Los codos siguen estirados de principio a fin.',
        'El recorrido es corto y se nota debajo de las axilas.',
      ],
    },
    'band-external-rotations': {
      steps: [
        'Fija bien una banda ligera en buen estado a la altura del codo y colócate de lado.',
        'Sujétala con la mano más alejada, con el codo doblado junto al costado.',
        'Gira el antebrazo hacia fuera y vuelve despacio.',
      ],
      keyPoints: [
        'Sostén una toalla enrollada entre el codo y las costillas.',
        'Cuenta cada giro hacia fuera y cambia de brazo tras cada serie.',
      ],
    },
    'hindu-push-ups': {
      steps: [
        'Apóyate en manos y pies, con la cadera alta y los pies separados.',
        'Dobla los codos y lleva el pecho hacia delante, a ras del suelo.',
        'Estira los brazos y eleva el pecho, con la cadera baja.',
        'Lleva la cadera arriba y atrás para completar la repetición.',
      ],
      keyPoints: [
        'Dibuja un solo arco fluido y toma aire al bajar.',
        'Aprieta los glúteos al arquearte para proteger la zona lumbar.',
      ],
    },
    'clap-push-ups': {
      steps: [
        'Desde una plancha firme con los brazos estirados, baja rápido el pecho.',
        'Empuja con fuerza para despegar las manos del suelo y da una palmada.',
        'Amortigua la caída doblando los codos y recupera la plancha.',
      ],
      keyPoints: [
        'Domina primero 20 flexiones estrictas y calienta las muñecas.',
        'Practica el impulso y la caída antes de añadir la palmada.',
      ],
    },
    'wall-handstand': {
      steps: [
        'Empieza en plancha, con los brazos estirados y los talones tocando una pared.',
        'Sube los pies por la pared mientras acercas a ella las manos.',
        'Empuja el suelo con los brazos estirados y aguanta, respirando con calma.',
        'Baja paso a paso mientras aún te queden fuerzas.',
      ],
      keyPoints: [
        'Evítala si tienes hipertensión, glaucoma o dolor de muñecas.',
        'Aguanta de 10 a 20 segundos, baja y toca Pausar. El tiempo de los intentos se acumula.',
      ],
    },
    'muscle-ups': {
      steps: [
        'Cuélgate con las palmas al frente e inicia un pequeño balanceo hacia delante.',
        'Al volver hacia atrás, lleva la barra a las costillas bajas de forma explosiva.',
        'Pasa el pecho sobre la barra y empuja hasta estirar los brazos.',
        'Baja con control por el mismo camino hasta volver a colgarte.',
      ],
      keyPoints: [
        'Domina primero 10 dominadas estrictas y otros tantos fondos.',
        'Pasa los dos codos a la vez, nunca uno antes que el otro.',
      ],
    },
  }),
};
