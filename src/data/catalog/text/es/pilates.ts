import type { CategoryText } from '../catalogText';

export const PILATES_TEXT: CategoryText<'pilates'> = {
  names: {
    hundred: 'El cien',
    'roll-up': 'Roll-up',
    'single-leg-circles': 'Círculos con una pierna',
    'rolling-like-a-ball': 'Rodar como una pelota',
    'single-leg-stretch': 'Estiramiento de una pierna',
    'double-leg-stretch': 'Estiramiento de ambas piernas',
    'pelvic-curl': 'Puente articulado',
    'toe-taps': 'Toques de punta',
    scissors: 'Tijeras',
    teaser: 'Teaser',
    'spine-stretch-forward': 'Estiramiento de columna',
    swan: 'El cisne',
    'pilates-swimming': 'El nadador (pilates)',
    'side-kicks': 'Patada lateral (pilates)',
    saw: 'La sierra',
    mermaid: 'La sirena',
    'spine-twist': 'Giro de columna',
    'single-leg-kick': 'Patada con una pierna',
    'double-leg-kick': 'Patada con ambas piernas',
    'standing-roll-down': 'Roll-down de pie',
    'leg-pull-front': 'Plancha con elevación de pierna',
    'roll-over': 'Roll-over',
  },
  createHowTos: () => ({
    hundred: {
      steps: [
        'Boca arriba, despega la cabeza y los hombros y eleva las piernas.',
        'Bombea con los brazos estirados, arriba y abajo, junto a la cadera.',
        'Inhala durante cinco bombeos y exhala durante otros cinco.',
      ],
      keyPoints: [
        'Dobla las rodillas o apoya la cabeza si se te cansa la espalda o el cuello.',
        'Una respiración completa es una repetición: con 10 llegas a los cien bombeos.',
      ],
    },
    'roll-up': {
      steps: [
        'Boca arriba, junta y estira las piernas y lleva los brazos por detrás de la cabeza.',
        'Trae los brazos al frente, baja la barbilla y despega la columna poco a poco.',
        'Lleva las manos más allá de las rodillas, con la espalda redondeada.',
        'Baja vértebra a vértebra.',
      ],
      keyPoints: [
        'Mantén los talones pegados al suelo y no tomes impulso.',
        'Si no logras subir, dobla las rodillas y sujétate los muslos.',
      ],
    },
    'single-leg-circles': {
      steps: [
        'Acuéstate boca arriba y estira una pierna hacia el techo.',
        'Dibuja un círculo: hacia dentro, abajo, hacia fuera y arriba.',
        'Cambia de sentido en la segunda mitad de la serie.',
      ],
      keyPoints: [
        'Haz círculos pequeños para que la pelvis no se mueva.',
        'Cada círculo es una repetición. Haz una serie por pierna.',
      ],
    },
    'rolling-like-a-ball': {
      steps: [
        'Siéntate, sujétate las espinillas y busca el equilibrio con los pies en el aire.',
        'Inhala y rueda hacia atrás hasta las escápulas.',
        'Exhala y vuelve a subir hasta quedar en equilibrio.',
      ],
      keyPoints: [
        'Nunca ruedes sobre el cuello ni la cabeza.',
        'Evítalo si tienes osteoporosis o algún problema en los discos de la columna.',
      ],
    },
    'single-leg-stretch': {
      steps: [
        'Boca arriba, levanta la cabeza y abraza una rodilla.',
        'Estira la otra pierna sin apoyarla en la colchoneta.',
        'Cambia de pierna y pasa las manos a la otra espinilla.',
      ],
      keyPoints: [
        'El torso sigue flexionado y quieto mientras se mueven las piernas.',
        'Cuenta una repetición por cada rodilla que acerques.',
      ],
    },
    'double-leg-stretch': {
      steps: [
        'Boca arriba, levanta la cabeza y abraza las dos rodillas.',
        'Inhala y estira los brazos y las piernas en direcciones opuestas.',
        'Exhala, dibuja un círculo con los brazos y vuelve a abrazar las rodillas.',
      ],
      keyPoints: [
        'No dejes caer la cabeza al llevar los brazos atrás.',
        'Estira las piernas más arriba para que la zona lumbar siga apoyada.',
      ],
    },
    'pelvic-curl': {
      steps: [
        'Boca arriba, dobla las rodillas, con los pies paralelos y los brazos a los lados.',
        'Exhala, pega la zona lumbar al suelo y despega la pelvis poco a poco.',
        'Inhala arriba, con el peso sobre las escápulas.',
        'Baja apoyando la columna desde la espalda alta hasta el coxis.',
      ],
      keyPoints: [
        'Muévete vértebra a vértebra, no en bloque.',
        'Mantén las rodillas a la anchura de la cadera en todo momento.',
      ],
    },
    'toe-taps': {
      steps: [
        'Boca arriba, coloca las rodillas sobre la cadera y las espinillas en horizontal.',
        'Baja una pierna doblada hasta rozar la colchoneta con la punta del pie.',
        'Súbela con suavidad y baja la otra.',
      ],
      keyPoints: [
        'Muévete desde la cadera, con la rodilla doblada y la espalda quieta.',
        'Cada toque en la colchoneta es una repetición.',
      ],
    },
    scissors: {
      steps: [
        'Boca arriba, eleva las dos piernas y despega la cabeza y los hombros.',
        'Sujeta una pantorrilla y baja la otra pierna hacia la colchoneta.',
        'Acerca la pierna de arriba hacia ti dos veces, con suavidad, y cambia.',
      ],
      keyPoints: [
        'Sujeta el muslo si te falta flexibilidad en los isquiotibiales.',
        'Cada cambio de pierna es una repetición.',
      ],
    },
    teaser: {
      steps: [
        'Acuéstate boca arriba, con las piernas estiradas a unos 45 grados.',
        'Lleva las manos hacia los pies y sube el torso hasta formar una V.',
        'Mantén el equilibrio con el pecho alto y baja vértebra a vértebra, con las piernas arriba.',
      ],
      keyPoints: [
        'Para aprender, dobla las rodillas o deja los pies en la colchoneta.',
        'Sube con fluidez, sin tomar impulso con los brazos.',
      ],
    },
    'spine-stretch-forward': {
      steps: [
        'Siéntate con la espalda recta, las piernas al ancho de la colchoneta y los brazos al frente.',
        'Exhala y cúrvate hacia delante, empezando por la coronilla.',
        'Inhala y endereza la columna de abajo arriba.',
      ],
      keyPoints: [
        'Mete el abdomen, como si te curvaras sobre una pelota grande.',
        'Siéntate en un cojín si no logras empezar con la espalda recta.',
      ],
    },
    swan: {
      steps: [
        'Acuéstate boca abajo, con las palmas junto a los hombros.',
        'Inhala y eleva la cabeza y luego el pecho, empujando apenas con las manos.',
        'Exhala y baja a la colchoneta alargando el torso.',
      ],
      keyPoints: [
        'Mantén el abdomen hacia dentro y la pelvis apoyada.',
        'Reparte el arco por toda la columna y detente antes de notar un pinchazo.',
      ],
    },
    'pilates-swimming': {
      steps: [
        'Boca abajo, despega un poco los brazos, la cabeza y las piernas.',
        'Eleva algo más un brazo y la pierna contraria.',
        'Alterna con agilidad, respirando a un ritmo constante.',
      ],
      keyPoints: [
        'Alarga los brazos y las piernas, sin que el torso se balancee.',
        'Un movimiento de cada lado completa una repetición.',
      ],
    },
    'side-kicks': {
      steps: [
        'Acuéstate de lado, con la cabeza apoyada y las piernas algo adelantadas.',
        'Eleva la pierna de arriba a la altura de la cadera y llévala al frente.',
        'Llévala hacia atrás, siempre a la misma altura.',
      ],
      keyPoints: [
        'No dejes que los hombros ni la cadera giren mientras se mueve la pierna.',
        'Cada ida y vuelta es una repetición. Cambia de lado tras cada serie.',
      ],
    },
    saw: {
      steps: [
        'Siéntate con las piernas separadas y los brazos en cruz.',
        'Gira el torso y lleva la mano delantera más allá del dedo pequeño del pie contrario.',
        'Incorpórate, vuelve al centro y gira hacia el otro lado.',
      ],
      keyPoints: [
        'Los dos glúteos siguen apoyados mientras te estiras.',
        'Cuenta una repetición cada vez que vayas hacia un pie.',
      ],
    },
    mermaid: {
      steps: [
        'Siéntate con las dos piernas dobladas hacia un lado.',
        'Apoya en la colchoneta la mano más alejada de los pies.',
        'Pasa el otro brazo sobre la cabeza e inclínate hacia la mano de apoyo.',
        'Incorpórate con la fuerza de los oblicuos.',
      ],
      keyPoints: [
        'Si esta posición te molesta en las rodillas, siéntate con las piernas cruzadas.',
        'Cuenta cada inclinación y pasa las piernas al otro lado en la siguiente serie.',
      ],
    },
    'spine-twist': {
      steps: [
        'Siéntate con la espalda recta, las piernas juntas y los brazos en cruz.',
        'Exhala y gira el torso hacia un lado, creciendo hacia el techo.',
        'Inhala para volver al centro y gira hacia el otro lado.',
      ],
      keyPoints: [
        'No muevas la cadera: los pies deben seguir uno junto al otro.',
        'Girar y volver es una repetición.',
      ],
    },
    'single-leg-kick': {
      steps: [
        'Boca abajo, apóyate en los antebrazos con el pecho alto.',
        'Lleva un talón hacia el glúteo con dos patadas cortas.',
        'Estira esa pierna mientras doblas la otra.',
      ],
      keyPoints: [
        'Mete el abdomen para no hundir la zona lumbar.',
        'Dos patadas con la misma pierna son una repetición.',
      ],
    },
    'double-leg-kick': {
      steps: [
        'Boca abajo, apoya una mejilla y junta las manos sobre la espalda.',
        'Lleva los dos talones hacia los glúteos tres veces.',
        'Estira las piernas y eleva el pecho, llevando las manos hacia atrás.',
        'Baja y apoya la otra mejilla.',
      ],
      keyPoints: [
        'Mantén la cadera pegada al suelo durante las patadas.',
        'Tres patadas y una elevación de pecho son una repetición.',
      ],
    },
    'standing-roll-down': {
      steps: [
        'De pie, separa las piernas a la anchura de la cadera, sin bloquear las rodillas.',
        'Baja la barbilla y redondea la espalda hacia el suelo, con los brazos sueltos.',
        'Respira una vez abajo y sube vértebra a vértebra; la cabeza llega al final.',
      ],
      keyPoints: [
        'Mantén el peso en el centro de los pies.',
        'Sube despacio para no marearte.',
      ],
    },
    'leg-pull-front': {
      steps: [
        'En plancha con los brazos estirados, eleva una pierna recta hasta la altura de la cadera.',
        'Balancéate hacia atrás sobre el tobillo de apoyo y vuelve al frente.',
        'Apoya el pie y eleva la otra pierna.',
      ],
      keyPoints: [
        'Sube la pierna solo hasta donde la pelvis siga nivelada.',
        'Cada elevación de pierna es una repetición.',
      ],
    },
    'roll-over': {
      steps: [
        'Boca arriba, presiona el suelo con los brazos y estira las piernas hacia el techo.',
        'Despega la cadera y pasa las piernas sobre la cabeza, paralelas al suelo.',
        'Separa un poco las piernas y baja despacio, vértebra a vértebra.',
      ],
      keyPoints: [
        'Apoya el peso en las escápulas y nunca gires la cabeza.',
        'Evítalo en el embarazo o si tienes osteoporosis, glaucoma o problemas de cuello o espalda.',
      ],
    },
  }),
};
