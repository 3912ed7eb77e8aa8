import type { CategoryText } from '../catalogText';

export const LOWER_BODY_TEXT: CategoryText<'lowerBody'> = {
  names: {
    squats: 'Sentadillas',
    lunges: 'Zancadas',
    'glute-bridges': 'Puente de glúteos',
    'calf-raises': 'Elevaciones de talones',
    'reverse-lunges': 'Zancadas hacia atrás',
    'bulgarian-split-squats': 'Sentadillas búlgaras',
    'sumo-squats': 'Sentadillas sumo',
    'jump-squats': 'Sentadillas con salto',
    'side-lunges': 'Zancadas laterales',
    'step-ups': 'Subidas al cajón',
    'donkey-kicks': 'Patadas de glúteo',
    'side-lying-leg-raises': 'Elevaciones laterales de pierna',
    'walking-lunges': 'Zancadas caminando',
    'single-leg-glute-bridges': 'Puente de glúteos a una pierna',
    'fire-hydrants': 'Abducción de cadera en cuadrupedia',
    clamshells: 'Almejas',
    'single-leg-deadlifts': 'Peso muerto a una pierna',
    'sit-to-stands': 'Sentadillas con silla',
    'good-mornings': 'Buenos días',
    'jumping-lunges': 'Zancadas con salto',
    'curtsy-lunges': 'Zancadas cruzadas',
    'lateral-band-walks': 'Pasos laterales con banda',
    'pistol-squats': 'Sentadillas pistol',
    'inner-thigh-lifts': 'Aducción de cadera en el suelo',
    'leg-swings': 'Balanceos de pierna',
    'standing-leg-curls': 'Curl femoral de pie',
    'single-leg-balance': 'Equilibrio a una pierna',
    'tibialis-raises': 'Elevaciones de tibial',
    'sliding-leg-curls': 'Curl femoral deslizante',
    'nordic-curls': 'Curl nórdico',
  },
  searchAliases: {
    squats: ['Cuclillas'],
    lunges: ['Desplantes', 'Estocadas'],
    'glute-bridges': ['Elevación de pelvis'],
    'calf-raises': ['Gemelos', 'Pantorrillas'],
    'reverse-lunges': ['Desplantes hacia atrás', 'Estocadas hacia atrás'],
    'side-lunges': ['Desplantes laterales', 'Estocadas laterales'],
    'walking-lunges': ['Desplantes caminando', 'Estocadas caminando'],
    'jumping-lunges': ['Desplantes con salto', 'Estocadas con salto'],
    'curtsy-lunges': ['Desplantes cruzados', 'Estocadas cruzadas'],
  },
  createHowTos: () => ({
    squats: {
      steps: [
        'Separa los pies a la anchura de los hombros, con las puntas algo abiertas.',
        'Baja como si fueras a sentarte, hasta dejar los muslos más o menos horizontales.',
        'Empuja con toda la planta de los pies para subir.',
      ],
      keyPoints: [
        'Las rodillas siguen la dirección de las puntas de los pies.',
        'Mantén los talones en el suelo y el pecho alto.',
      ],
    },
    lunges: {
      steps: [
        'Con los pies a la anchura de la cadera, da un paso largo al frente.',
        'Dobla las dos rodillas hasta que la de atrás casi toque el suelo.',
        'Empuja con el pie delantero para volver y cambia de pierna.',
      ],
      keyPoints: [
        'No dejes que la rodilla delantera se vaya hacia dentro.',
        'Cada zancada es una repetición: izquierda y derecha suman dos.',
      ],
    },
    'glute-bridges': {
      steps: [
        'Acuéstate boca arriba, con las rodillas dobladas y los talones cerca de los glúteos.',
        'Empuja con los talones hasta alinear rodillas, cadera y hombros.',
        'Aprieta los glúteos un segundo y baja.',
      ],
      keyPoints: [
        'Sube la cadera sin arquear la espalda.',
        'Si te da un calambre detrás del muslo, acerca los pies a los glúteos.',
      ],
    },
    'calf-raises': {
      steps: [
        'Coloca los pies paralelos y apóyate en una pared si te falta equilibrio.',
        'Sube todo lo que puedas sobre las puntas de los pies.',
        'Aguanta un instante y baja los talones en dos segundos.',
      ],
      keyPoints: [
        'Empuja con los dedos gordos para que los tobillos no se vayan hacia fuera.',
        'No rebotes al llegar abajo.',
      ],
    },
    'reverse-lunges': {
      steps: [
        'Da un paso largo hacia atrás y apoya la punta del pie.',
        'Baja la rodilla de atrás hacia el suelo, con la espinilla delantera casi vertical.',
        'Empuja con el talón delantero para subir y cambia de pierna.',
      ],
      keyPoints: [
        'Carga la mayor parte del peso en la pierna delantera.',
        'Cuenta una repetición cada vez que vuelvas arriba.',
      ],
    },
    'bulgarian-split-squats': {
      steps: [
        'Ponte de espaldas a un banco, a un paso largo, y apoya en él un pie.',
        'Baja la rodilla de atrás hasta que el muslo delantero quede casi horizontal.',
        'Sube empujando con el pie delantero.',
      ],
      keyPoints: [
        'Si se levanta el talón delantero, adelanta más ese pie.',
        'Cuenta todas las repeticiones con una pierna y cambia en cada serie.',
      ],
    },
    'sumo-squats': {
      steps: [
        'Separa bien los pies y abre las puntas sin forzar.',
        'Baja la cadera en vertical, entre los talones.',
        'Sube apretando los aductores y los glúteos.',
      ],
      keyPoints: [
        'Empuja las rodillas hacia fuera, en línea con los pies.',
        'Mantén el torso más erguido que en una sentadilla normal.',
      ],
    },
    'jump-squats': {
      steps: [
        'Baja a media sentadilla con los brazos atrás.',
        'Lanza los brazos hacia arriba y salta lo más alto que puedas.',
        'Cae sobre la parte delantera de los pies y enlaza la siguiente sentadilla.',
      ],
      keyPoints: [
        'Un buen aterrizaje no hace ruido.',
        'Descansa cuando las rodillas empiecen a irse hacia dentro.',
      ],
    },
    'side-lunges': {
      steps: [
        'Da un paso amplio hacia un lado, con las puntas de los pies al frente.',
        'Dobla esa pierna llevando la cadera atrás y deja la otra estirada.',
        'Empuja para volver al centro y cambia de lado.',
      ],
      keyPoints: [
        'Mantén las plantas de los dos pies bien apoyadas.',
        'Cada ida y vuelta es una repetición.',
      ],
    },
    'step-ups': {
      steps: [
        'Apoya todo el pie en un cajón firme que no supere la altura de la rodilla.',
        'Inclínate un poco al frente y empuja con ese pie para subir.',
        'Baja despacio y repite con el otro pie.',
      ],
      keyPoints: [
        'Sube con la fuerza de la pierna de arriba: no te impulses desde el suelo.',
        'Cuenta una repetición cada vez que llegues arriba.',
      ],
    },
    'donkey-kicks': {
      steps: [
        'Apóyate en manos y rodillas, con la espalda recta.',
        'Con la rodilla doblada, lleva la planta de un pie hacia el techo.',
        'Detente cuando el muslo quede en línea con la espalda y baja.',
      ],
      keyPoints: [
        'Aprieta el abdomen para que no se hunda la zona lumbar.',
        'Cada patada es una repetición. Cambia de pierna en la siguiente serie.',
      ],
    },
    'side-lying-leg-raises': {
      steps: [
        'Acuéstate de lado, con la cabeza sobre el brazo y la rodilla de abajo doblada.',
        'Eleva la pierna de arriba, estirada, hasta unos 45 grados.',
        'Bájala despacio, sin llegar a apoyarla.',
      ],
      keyPoints: [
        'Guía el movimiento con el talón y mantén la punta del pie al frente.',
        'Cuenta cada elevación y cambia de lado tras cada serie.',
      ],
    },
    'walking-lunges': {
      steps: [
        'Busca un tramo despejado y da un paso largo al frente.',
        'Baja hasta tener las dos rodillas casi en ángulo recto.',
        'Sube y adelanta la pierna de atrás para dar el siguiente paso.',
      ],
      keyPoints: [
        'Mantén los pies a la anchura de la cadera, como sobre dos rieles.',
        'Cada paso es una repetición.',
      ],
    },
    'single-leg-glute-bridges': {
      steps: [
        'Boca arriba y con las rodillas dobladas, estira una pierna en el aire.',
        'Empuja con el talón de apoyo para subir la cadera.',
        'Aguanta un instante y baja hasta rozar la colchoneta.',
      ],
      keyPoints: [
        'Mantén los dos lados de la cadera a la misma altura.',
        'Cuenta cada subida con la misma pierna y cambia entre series.',
      ],
    },
    'fire-hydrants': {
      steps: [
        'Apoya las manos bajo los hombros y las rodillas bajo la cadera.',
        'Eleva una rodilla hacia el lado, sin estirarla.',
        'Aguanta un instante en el punto más alto y vuelve.',
      ],
      keyPoints: [
        'Mantén los dos brazos estirados para no inclinarte al lado contrario.',
        'Abrir y cerrar es una repetición. Cambia de lado en cada serie.',
      ],
    },
    clamshells: {
      steps: [
        'Acuéstate de lado, con las rodillas dobladas una sobre otra.',
        'Sin separar los pies, abre la rodilla de arriba.',
        'Ciérrala despacio y nota cómo trabaja el lateral de la cadera.',
      ],
      keyPoints: [
        'Detente antes de que la pelvis gire hacia atrás.',
        'Cuenta cada apertura y cambia de lado en la siguiente serie.',
      ],
    },
    'single-leg-deadlifts': {
      steps: [
        'Apóyate en una sola pierna, con la rodilla algo flexionada.',
        'Inclínate desde la cadera mientras estiras la pierna libre hacia atrás.',
        'Al notar el estiramiento detrás del muslo, aprieta el glúteo para subir.',
      ],
      keyPoints: [
        'Dirige la punta del pie elevado al suelo para que no gire la cadera.',
        'Cuenta cada subida y cambia de pierna en cada serie.',
      ],
    },
    'sit-to-stands': {
      steps: [
        'Siéntate cerca del borde de una silla firme, con los pies algo por detrás de las rodillas.',
        'Estira los brazos al frente, inclina el torso y levántate por completo.',
        'Lleva la cadera atrás y siéntate con suavidad.',
      ],
      keyPoints: [
        'Pon la silla contra una pared para que no se deslice.',
        'Al principio, apoya las manos en los muslos si necesitas ayuda.',
      ],
    },
    'good-mornings': {
      steps: [
        'De pie, flexiona un poco las rodillas y cruza los brazos sobre el pecho.',
        'Lleva la cadera atrás e inclina el torso con la espalda recta.',
        'Lleva la cadera al frente para incorporarte.',
      ],
      keyPoints: [
        'Baja solo hasta donde puedas mantener la espalda recta.',
        'El estiramiento debe notarse detrás de los muslos, no en la columna.',
      ],
    },
    'jumping-lunges': {
      steps: [
        'Empieza en posición de zancada, con el torso erguido.',
        'Salta en vertical y cambia de pierna en el aire.',
        'Amortigua la caída bajando en zancada con la otra pierna delante.',
      ],
      keyPoints: [
        'Recupera el equilibrio antes de cada salto, sin apoyar la rodilla de atrás.',
        'Cada aterrizaje es una repetición.',
      ],
    },
    'curtsy-lunges': {
      steps: [
        'De pie, cruza una pierna en diagonal por detrás de la otra.',
        'Dobla las dos rodillas sin girar la cadera.',
        'Empuja con el pie delantero para volver y alterna.',
      ],
      keyPoints: [
        'Acorta el paso si la rodilla delantera se tuerce o te duele.',
        'Cada zancada, a un lado o al otro, es una repetición.',
      ],
    },
    'lateral-band-walks': {
      steps: [
        'Ponte una minibanda por encima de las rodillas y flexiónalas un poco.',
        'Da un paso lateral contra la resistencia y acerca el otro pie.',
        'Haz media serie hacia un lado y la otra media de regreso.',
      ],
      keyPoints: [
        'Deja suficiente espacio entre los pies para que la banda siga tensa.',
        'Separar un pie y acercar el otro es una repetición.',
      ],
    },
    'pistol-squats': {
      steps: [
        'Sobre un solo pie, estira al frente los brazos y la otra pierna.',
        'Baja hasta donde mantengas el control, con el talón en el suelo.',
        'Sube sin apoyar el pie libre.',
      ],
      keyPoints: [
        'Para aprender, baja hasta sentarte en un banco o sujétate al marco de una puerta.',
        'Cuenta cada sentadilla y dedica una serie a cada pierna.',
      ],
    },
    'inner-thigh-lifts': {
      steps: [
        'Acuéstate de lado y apoya el pie de arriba delante del cuerpo.',
        'Estira la pierna de abajo y despégala de la colchoneta.',
        'Bájala hasta casi apoyarla y vuelve a subirla.',
      ],
      keyPoints: [
        'El recorrido es corto: no te vayas hacia atrás para subir más.',
        'Cada elevación es una repetición. Cambia de lado tras cada serie.',
      ],
    },
    'leg-swings': {
      steps: [
        'Ponte de lado junto a una pared y apoya en ella una mano.',
        'Balancea una pierna adelante y atrás, como un péndulo.',
        'Amplía el movimiento a medida que se suelte la cadera.',
      ],
      keyPoints: [
        'Mantén el torso erguido, sin arquear la espalda ni forzar la altura.',
        'Cada ida y vuelta es una repetición. Cambia de pierna en cada serie.',
      ],
    },
    'standing-leg-curls': {
      steps: [
        'Sujétate al respaldo de una silla y pasa el peso a una pierna.',
        'Dobla la otra rodilla para llevar el talón hacia el glúteo.',
        'Aprieta arriba y baja el pie despacio.',
      ],
      keyPoints: [
        'Mantén las rodillas una junto a la otra en todo momento.',
        'Cuenta cada subida del talón y cambia de pierna en la siguiente serie.',
      ],
    },
    'single-leg-balance': {
      steps: [
        'Colócate con una pared o un mueble firme al alcance de la mano.',
        'Levanta un pie, sin bloquear la rodilla de apoyo.',
        'Fija la mirada en un punto y muévete lo menos posible.',
      ],
      keyPoints: [
        'Las oscilaciones fortalecen el tobillo; apoya la punta del pie si lo necesitas.',
        'Cronometra una pierna por serie y luego cambia.',
      ],
    },
    'tibialis-raises': {
      steps: [
        'Apoya la espalda en una pared y adelanta los talones un paso corto.',
        'Con las piernas estiradas, sube las puntas de los pies hacia las espinillas.',
        'Bájalas sin golpear el suelo.',
      ],
      keyPoints: [
        'Usa calzado con buen agarre para que no resbalen los talones.',
        'Acerca los pies a la pared para que sea más fácil.',
      ],
    },
    'sliding-leg-curls': {
      steps: [
        'Boca arriba en un suelo liso, dobla las rodillas y apoya los talones en una toalla.',
        'Eleva la cadera y aleja los talones deslizándolos despacio.',
        'Arrástralos de vuelta sin apoyar la cadera.',
      ],
      keyPoints: [
        'Acorta el recorrido si notas un principio de calambre detrás del muslo.',
        'Para que sea más fácil, apoya la cadera antes de acercar los talones.',
      ],
    },
    'nordic-curls': {
      steps: [
        'Arrodíllate sobre algo acolchado, con los tobillos bien anclados o sujetos por alguien.',
        'Inclínate al frente lo más despacio posible, con el cuerpo alineado de las rodillas a la cabeza.',
        'Frena la caída con las manos y empuja para volver a quedar de rodillas.',
      ],
      keyPoints: [
        'Empieza con poco recorrido; es normal tener dolor muscular en los isquiotibiales después.',
        'En tu objetivo, elige solo uno o dos días de entrenamiento, con al menos dos de descanso entre ellos.',
      ],
    },
  }),
};
