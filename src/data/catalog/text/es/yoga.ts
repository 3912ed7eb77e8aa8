import type { CategoryText } from '../catalogText';

export const YOGA_TEXT: CategoryText<'yoga'> = {
  names: {
    'sun-salutation': 'Saludo al sol',
    'downward-dog': 'Perro boca abajo',
    'childs-pose': 'Postura del niño',
    'cat-cow': 'Gato-vaca',
    'cobra-pose': 'Postura de la cobra',
    'warrior-1': 'Guerrero I',
    'warrior-2': 'Guerrero II',
    'tree-pose': 'Postura del árbol',
    'triangle-pose': 'Postura del triángulo',
    'standing-forward-fold': 'Pinza de pie',
    'low-lunge': 'Zancada baja',
    'pigeon-pose': 'Postura de la paloma',
    'chair-pose': 'Postura de la silla',
    'bridge-pose': 'Postura del puente',
    'seated-forward-fold': 'Pinza sentada',
    'butterfly-pose': 'Postura de la mariposa',
    'boat-pose': 'Postura del barco',
    'upward-dog': 'Perro boca arriba',
    'warrior-3': 'Guerrero III',
    'extended-side-angle': 'Ángulo lateral extendido',
    'supine-twist': 'Torsión supina',
    'happy-baby': 'Bebé feliz',
    'camel-pose': 'Postura del camello',
    'bow-pose': 'Postura del arco',
    'legs-up-the-wall': 'Piernas en la pared',
    'easy-pose': 'Postura fácil',
    'corpse-pose': 'Savasana',
  },
  searchAliases: {
    'warrior-1': ['Guerrero 1'],
    'warrior-2': ['Guerrero 2'],
    'warrior-3': ['Guerrero 3'],
    'easy-pose': ['Meditación'],
    'corpse-pose': ['Postura del cadáver'],
  },
  createHowTos: () => ({
    'sun-salutation': {
      steps: [
        'Inhala y sube los brazos; exhala e inclina el torso hacia delante.',
        'Sube el torso a media altura, lleva los pies atrás hasta la plancha y baja al suelo.',
        'Inhala y sube a la cobra; exhala y pasa al perro boca abajo.',
        'Lleva los pies al frente, sube con los brazos en alto y junta las palmas ante el pecho.',
      ],
      keyPoints: [
        'Deja que la respiración marque el ritmo de cada movimiento.',
        'La secuencia completa es una repetición. Alterna el pie con el que empiezas.',
      ],
    },
    'downward-dog': {
      steps: [
        'Sobre manos y rodillas, abre bien los dedos y apoya las puntas de los pies.',
        'Lleva la cadera arriba y atrás hasta formar una V invertida.',
        'Deja que bajen los talones y relaja la cabeza entre los brazos.',
      ],
      keyPoints: [
        'Dobla las rodillas: importa más alargar la espalda que estirar las piernas.',
        'Apoya las rodillas, toca Pausar y descansa en la postura del niño. El tiempo en la postura se acumula.',
        'Evita esta postura si tienes glaucoma o hipertensión no controlada.',
      ],
    },
    'childs-pose': {
      steps: [
        'Arrodíllate, junta los dedos gordos de los pies y separa las rodillas con comodidad.',
        'Lleva los glúteos hacia los talones y avanza con las manos.',
        'Apoya la frente y dirige la respiración hacia la espalda.',
      ],
      keyPoints: [
        'Pon un cojín detrás de las rodillas si las notas tensas.',
        'Relaja la mandíbula y los hombros con cada exhalación.',
      ],
    },
    'cat-cow': {
      steps: [
        'Apóyate en manos y rodillas, con las muñecas bajo los hombros.',
        'Inhala, baja el abdomen y eleva el pecho y el coxis.',
        'Exhala, redondea la espalda y suelta la cabeza.',
      ],
      keyPoints: [
        'Inicia cada onda en la pelvis y deja que el cuello la siga con suavidad.',
        'Arquear y redondear la espalda es una repetición.',
      ],
    },
    'cobra-pose': {
      steps: [
        'Acuéstate boca abajo, con las manos a los lados del pecho.',
        'Presiona el suelo con los empeines y eleva el pecho.',
        'Quédate ahí, con los codos doblados junto al cuerpo y la cadera apoyada.',
      ],
      keyPoints: [
        'Sube con la fuerza de la espalda y baja un poco si notas un pinchazo.',
        'Tras unas respiraciones, baja y toca Pausar. El tiempo en la postura se acumula.',
      ],
    },
    'warrior-1': {
      steps: [
        'Da un paso largo hacia atrás y apoya todo el pie, con la punta algo abierta.',
        'Dobla la rodilla delantera y orienta el pecho al frente.',
        'Sube los dos brazos y respira con calma.',
      ],
      keyPoints: [
        'Acorta el paso si se levanta el talón de atrás.',
        'Cronometra un lado por serie. Toca Pausar si se cansan las piernas: el tiempo en la postura se acumula.',
      ],
    },
    'warrior-2': {
      steps: [
        'Separa bien las piernas y gira un pie 90 grados hacia fuera.',
        'Dobla esa rodilla hasta que quede sobre el tobillo.',
        'Abre los brazos en cruz y mira por encima de la mano delantera.',
      ],
      keyPoints: [
        'Mantén el torso centrado y la rodilla en línea con los dedos del pie.',
        'Haz una serie por lado. Toca Pausar para descansar: el tiempo en la postura se acumula.',
      ],
    },
    'tree-pose': {
      steps: [
        'Pasa el peso a un pie y abre la otra rodilla hacia el lado.',
        'Coloca la planta del pie libre en la pantorrilla o el interior del muslo de la pierna de apoyo.',
        'Junta las palmas ante el pecho o sobre la cabeza y fija la mirada en un punto.',
      ],
      keyPoints: [
        'Apoya el pie por encima o por debajo de la rodilla, nunca contra ella.',
        'Haz una serie sobre una pierna y la siguiente sobre la otra.',
      ],
    },
    'triangle-pose': {
      steps: [
        'Separa bien las piernas, gira un pie hacia fuera y abre los brazos en cruz.',
        'Alarga el torso sobre esa pierna, estirada, y apoya la mano en la espinilla.',
        'Lleva el otro brazo hacia el techo y abre el pecho.',
      ],
      keyPoints: [
        'Alarga los dos costados y no bloquees la rodilla delantera.',
        'Mantén un lado durante una serie y cambia en la siguiente.',
      ],
    },
    'standing-forward-fold': {
      steps: [
        'Separa los pies a la anchura de la cadera y dobla un poco las rodillas.',
        'Inclínate desde la cadera y apoya las manos en las espinillas o en el suelo.',
        'Respira y deja que la cabeza cuelgue.',
        'Sube poco a poco, con las manos en los muslos.',
      ],
      keyPoints: [
        'Deja que la gravedad profundice el estiramiento, sin rebotes ni tirones.',
        'Quédate a media altura si tienes dolor de espalda, glaucoma o mareos.',
      ],
    },
    'low-lunge': {
      steps: [
        'Sobre manos y rodillas, adelanta un pie hasta dejarlo entre las manos.',
        'Desliza la otra rodilla hacia atrás hasta estirar la parte delantera de la cadera.',
        'Eleva el torso y sube los brazos.',
      ],
      keyPoints: [
        'Dirige el coxis al suelo y, si lo necesitas, pon un cojín bajo la rodilla de atrás.',
        'Haz una serie con cada pie delante.',
      ],
    },
    'pigeon-pose': {
      steps: [
        'Sobre manos y rodillas, lleva una rodilla detrás de la muñeca del mismo lado.',
        'Coloca la espinilla en diagonal y desliza la otra pierna hacia atrás.',
        'Nivela la cadera y mantén el torso erguido o inclínalo al frente.',
      ],
      keyPoints: [
        'Pon un cojín bajo el glúteo de la pierna doblada si no llega al suelo.',
        'Sal de la postura de inmediato si te duele la rodilla.',
        'Cronometra un lado por serie.',
      ],
    },
    'chair-pose': {
      steps: [
        'Junta los pies y sube los brazos.',
        'Dobla las rodillas y lleva la cadera atrás, como si fueras a sentarte.',
        'Mantén la postura con el peso en los talones y el pecho alto.',
      ],
      keyPoints: [
        'Mete las costillas para no arquear demasiado la espalda.',
        'Cuando se cansen los muslos, sube y toca Pausar. El tiempo en la postura se acumula.',
      ],
    },
    'bridge-pose': {
      steps: [
        'Acuéstate boca arriba y apoya los pies justo debajo de las rodillas.',
        'Eleva la cadera y entrelaza las manos bajo la espalda.',
        'Presiona el suelo con los brazos y respira con el pecho abierto.',
        'Suelta las manos y baja con suavidad, vértebra a vértebra.',
      ],
      keyPoints: [
        'Mira al techo y no gires la cabeza.',
        'Toca Pausar entre subidas. El tiempo en la postura se acumula: dos tandas de 30 segundos suman un minuto.',
      ],
    },
    'seated-forward-fold': {
      steps: [
        'Siéntate con las piernas estiradas y las puntas de los pies hacia ti.',
        'Inhala para alargar la espalda e inclínate desde la cadera.',
        'Sujeta las espinillas o los pies y relájate en el estiramiento.',
      ],
      keyPoints: [
        'Lleva el pecho hacia los pies, no la nariz hacia las rodillas.',
        'Dobla las rodillas si notas tirantez u hormigueo detrás de ellas.',
      ],
    },
    'butterfly-pose': {
      steps: [
        'Siéntate y junta las plantas de los pies.',
        'Sujeta los tobillos y deja que las rodillas se abran.',
        'Alarga la columna e inclínate al frente solo si te resulta cómodo.',
      ],
      keyPoints: [
        'Nunca empujes las rodillas hacia el suelo.',
        'Aleja los pies del cuerpo para suavizar el estiramiento.',
      ],
    },
    'boat-pose': {
      steps: [
        'Siéntate con las rodillas dobladas y sujeta los muslos por detrás.',
        'Inclínate hacia atrás y sube las espinillas hasta dejarlas paralelas al suelo.',
        'Estira los brazos al frente y, si puedes, también las piernas.',
      ],
      keyPoints: [
        'Vuelve a sujetar los muslos si la espalda empieza a redondearse.',
        'Haz cinco respiraciones, apoya los pies y toca Pausar. El tiempo en la postura se acumula.',
      ],
    },
    'upward-dog': {
      steps: [
        'Acuéstate boca abajo, con las manos junto a las costillas bajas.',
        'Estira los brazos y lleva el pecho hacia delante y arriba.',
        'Presiona con los empeines para despegar los muslos del suelo.',
      ],
      keyPoints: [
        'Alinea los hombros sobre las muñecas y cambia a la cobra si te duele la espalda.',
        'Mantén unas pocas respiraciones, baja y toca Pausar. El tiempo en la postura se acumula.',
      ],
    },
    'warrior-3': {
      steps: [
        'Desde una zancada corta, pasa el peso al pie delantero.',
        'Inclínate y eleva la pierna de atrás hasta dejar el cuerpo en horizontal.',
        'Estira los brazos al frente y empuja hacia atrás con el talón elevado.',
      ],
      keyPoints: [
        'Mantén la cadera nivelada y apoya las manos en una pared si lo necesitas.',
        'Reparte cada minuto entre las dos piernas. Toca Pausar para cambiar: el tiempo en la postura se acumula.',
      ],
    },
    'extended-side-angle': {
      steps: [
        'Con las piernas bien separadas, gira un pie hacia fuera y dobla esa rodilla.',
        'Apoya el antebrazo en ese muslo, sin cargar peso.',
        'Estira el otro brazo junto a la oreja, en línea con la pierna de atrás.',
      ],
      keyPoints: [
        'Presiona con el pie de atrás en vez de dejarte caer sobre el antebrazo.',
        'Haz un lado por serie y toca Pausar cuando lo necesites. El tiempo en la postura se acumula.',
      ],
    },
    'supine-twist': {
      steps: [
        'Acuéstate boca arriba, con los brazos en cruz y las rodillas hacia el pecho.',
        'Baja las dos rodillas hacia un lado.',
        'Gira suavemente la cabeza hacia el otro y respira con el abdomen.',
      ],
      keyPoints: [
        'Mantén los dos hombros apoyados y pon un cojín bajo las rodillas si lo necesitas.',
        'Quédate de un lado durante una serie y luego cambia.',
      ],
    },
    'happy-baby': {
      steps: [
        'Boca arriba, lleva las rodillas hacia las axilas.',
        'Sujeta el borde externo de los pies, con las plantas hacia el techo.',
        'Acerca las rodillas al suelo con suavidad y quédate ahí o mécete un poco.',
      ],
      keyPoints: [
        'Mantén la cabeza y el coxis apoyados en la colchoneta.',
        'Sujeta las espinillas si no llegas a los pies.',
      ],
    },
    'camel-pose': {
      steps: [
        'De rodillas y con el torso erguido, sostén la zona lumbar con las manos.',
        'Eleva el pecho y arquéate hacia atrás, con la cadera sobre las rodillas.',
        'Lleva las manos a los talones solo si sigues respirando con facilidad.',
        'Sube empezando por el pecho, con las manos en la zona lumbar.',
      ],
      keyPoints: [
        'Mantén el cuello largo. Evita esta postura si te duele la espalda o el cuello.',
        'Quédate unos 20 segundos, incorpórate y toca Pausar. El tiempo en la postura se acumula.',
      ],
    },
    'bow-pose': {
      steps: [
        'Boca abajo, dobla las rodillas y sujeta los tobillos.',
        'Empuja los pies hacia atrás para elevar el pecho y los muslos.',
        'Sigue respirando, sin abrir las rodillas más que la cadera.',
      ],
      keyPoints: [
        'Evita esta postura en el embarazo o si te duelen la espalda o los hombros.',
        'Suelta tras unas respiraciones y toca Pausar. El tiempo en la postura se acumula.',
      ],
    },
    'legs-up-the-wall': {
      steps: [
        'Siéntate de lado, con la cadera cerca de una pared.',
        'Recuéstate mientras giras y subes las piernas por la pared.',
        'Descansa con los brazos abiertos, respirando despacio.',
        'Para terminar, dobla las rodillas y rueda hacia un lado.',
      ],
      keyPoints: [
        'Aléjate de la pared si notas tirantez detrás de los muslos.',
        'Baja las piernas si sientes hormigueo en los pies o se te duermen.',
        'Evita esta postura si tienes glaucoma o hipertensión no controlada.',
      ],
    },
    'easy-pose': {
      steps: [
        'Siéntate con las piernas cruzadas y cada pie bajo la rodilla contraria.',
        'Apoya las manos en las rodillas y alarga la columna.',
        'Cierra los ojos y observa cómo entra y sale el aire.',
      ],
      keyPoints: [
        'Siéntate en una manta doblada para que la cadera quede más alta que las rodillas.',
        'A mitad del tiempo, cambia el cruce de las piernas sin detener el cronómetro.',
      ],
    },
    'corpse-pose': {
      steps: [
        'Acuéstate boca arriba y deja que los pies caigan hacia los lados.',
        'Apoya los brazos algo separados del cuerpo, con las palmas hacia arriba.',
        'Cierra los ojos y relaja cada parte del cuerpo, de los pies a la frente.',
        'Rueda hacia un lado antes de sentarte despacio.',
      ],
      keyPoints: [
        'Un cojín bajo las rodillas alivia la zona lumbar.',
        'Cuando la mente se distraiga, vuelve a tu respiración natural.',
      ],
    },
  }),
};
