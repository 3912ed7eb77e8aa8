import type { CategoryText } from '../catalogText';

export const CARDIO_TEXT: CategoryText<'cardio'> = {
  names: {
    'jumping-jacks': 'Jumping jacks',
    burpees: 'Burpees',
    'jump-rope': 'Saltar la cuerda',
    'mountain-climbers': 'Escaladores',
    'high-knees': 'Rodillas altas',
    cycling: 'Ciclismo',
    'stationary-bike': 'Bicicleta estática',
    'stair-climbing': 'Subir escaleras',
    swimming: 'Natación',
    'butt-kicks': 'Talones a los glúteos',
    'rowing-machine': 'Máquina de remo',
    elliptical: 'Elíptica',
    shadowboxing: 'Boxeo de sombra',
    'marching-in-place': 'Marcha en el lugar',
    dancing: 'Baile',
    'skater-jumps': 'Saltos de patinador',
    'box-jumps': 'Saltos al cajón',
    'plank-jacks': 'Plancha con saltos',
    inchworms: 'Caminata de oruga',
    'bear-crawl': 'Caminata del oso',
    'tuck-jumps': 'Saltos con rodillas al pecho',
    'front-kicks': 'Patadas frontales',
    'broad-jumps': 'Saltos horizontales',
    'battle-ropes': 'Cuerdas de batalla',
  },
  searchAliases: {
    'jumping-jacks': ['Saltos de tijera', 'Polichinelas'],
    'jump-rope': ['Saltar a la comba', 'Saltar la soga'],
    cycling: ['Bicicleta'],
    'stationary-bike': ['Bicicleta fija'],
    swimming: ['Nadar'],
    dancing: ['Bailar'],
  },
  createHowTos: () => ({
    'jumping-jacks': {
      steps: [
        'Empieza con los pies juntos y los brazos a los lados.',
        'Salta abriendo las piernas y sube los brazos por encima de la cabeza.',
        'Vuelve al inicio con otro salto para completar una repetición.',
      ],
      keyPoints: [
        'Rebota con ligereza, con las rodillas algo flexionadas.',
        'Para reducir el impacto, saca un pie cada vez, sin saltar.',
      ],
    },
    burpees: {
      steps: [
        'Agáchate y apoya las manos en el suelo.',
        'Lanza los pies hacia atrás hasta quedar en plancha con los brazos estirados.',
        'Tráelos de un salto justo detrás de las manos.',
        'Salta con los brazos arriba. Eso es una repetición.',
      ],
      keyPoints: [
        'Aprieta el abdomen al apoyar los pies para que no se hunda la cadera.',
        'Para una versión más suave, lleva los pies atrás de uno en uno y omite el salto.',
      ],
    },
    'jump-rope': {
      steps: [
        'Sujeta los mangos a la altura de la cadera, con la cuerda detrás de los talones.',
        'Hazla girar con las muñecas, sin despegar los codos del cuerpo.',
        'Salta solo lo justo para que pase la cuerda.',
      ],
      keyPoints: [
        'Cae con suavidad sobre la parte delantera de los pies y, si puedes, evita el cemento.',
        'Toca Pausar para recuperar el aliento. El tiempo de las tandas se acumula.',
      ],
    },
    'mountain-climbers': {
      steps: [
        'Colócate en plancha, con los brazos estirados y los hombros sobre las muñecas.',
        'Lleva una rodilla hacia el pecho.',
        'Alterna las piernas con rapidez, como si corrieras en horizontal.',
      ],
      keyPoints: [
        'Mantén la cadera a la altura de los hombros, sin rebotar.',
        'Cada rodilla al pecho es una repetición.',
      ],
    },
    'high-knees': {
      steps: [
        'Trota sin desplazarte, sobre la parte delantera de los pies.',
        'Sube cada rodilla hacia la altura de la cadera.',
        'Acompaña con el brazo contrario y aumenta el ritmo.',
      ],
      keyPoints: [
        'Mantén el torso erguido: si te inclinas hacia atrás, el abdomen trabaja menos.',
        'Cuenta una repetición por cada rodilla que subas.',
      ],
    },
    cycling: {
      steps: [
        'Ajusta el asiento para que la rodilla quede algo flexionada con el pedal abajo.',
        'Pedalea los primeros cinco minutos con un cambio suave.',
        'Busca un pedaleo ágil y fluido, y pon un cambio más ligero antes de las subidas.',
        'Pedalea con calma los últimos minutos.',
      ],
      keyPoints: [
        'Usa casco y revisa los frenos y los neumáticos antes de salir.',
        'Toca Iniciar y guarda el teléfono antes de ponerte en marcha.',
      ],
    },
    'stationary-bike': {
      steps: [
        'De pie junto a la bicicleta, ajusta el asiento a la altura de la cadera.',
        'Pedalea con poca resistencia hasta calentar las piernas.',
        'Sube la resistencia hasta que respires más fuerte, pero aún puedas hablar.',
        'Redúcela para volver a la calma antes de bajarte.',
      ],
      keyPoints: [
        'Si la cadera se balancea, el asiento está demasiado alto.',
        'Si rebotas en el asiento, añade un poco de resistencia.',
      ],
    },
    'stair-climbing': {
      steps: [
        'Elige una escalera seca, bien iluminada y con pasamanos.',
        'Sube a ritmo constante, apoyando todo el pie en cada escalón.',
        'Baja despacio para recuperarte y vuelve a subir.',
      ],
      keyPoints: [
        'Inclínate un poco desde la cadera y empuja con los glúteos.',
        'Bajar exige más a las rodillas, así que hazlo siempre sin prisa.',
      ],
    },
    swimming: {
      steps: [
        'Empieza con unos largos tranquilos, en el estilo que prefieras.',
        'Avanza con el cuerpo estirado y horizontal, soltando el aire de forma continua en el agua.',
        'Descansa un momento en el borde cuando empieces a perder la técnica.',
      ],
      keyPoints: [
        'Nada siempre a la vista de un socorrista o un acompañante.',
        'Toca Iniciar antes de entrar en el agua: el cronómetro sigue con la pantalla apagada.',
      ],
    },
    'butt-kicks': {
      steps: [
        'Trota suavemente sin desplazarte, con los codos doblados.',
        'Lleva un talón hacia el glúteo.',
        'Alterna los pies a un ritmo rápido y constante.',
      ],
      keyPoints: [
        'Mantén las rodillas apuntando al suelo y no arquees la espalda.',
        'Cada talón que sube es una repetición.',
      ],
    },
    'rowing-machine': {
      steps: [
        'Ajusta las correas y deslízate al frente, con las espinillas verticales y los brazos estirados.',
        'Empuja con las piernas y luego inclínate un poco hacia atrás.',
        'Lleva el mango a las costillas bajas.',
        'Vuelve en orden inverso: brazos, torso y rodillas.',
      ],
      keyPoints: [
        'La mayor parte de la fuerza sale de las piernas, con la espalda recta.',
        'El regreso debe durar el doble que el empuje.',
      ],
    },
    elliptical: {
      steps: [
        'Sujeta las asas fijas y pisa primero el pedal más bajo.',
        'Empieza a mover las piernas y luego acompaña con las asas móviles, adelante y atrás.',
        'Elige una resistencia que puedas mantener respirando con regularidad.',
        'Espera a que se detengan los pedales antes de bajarte.',
      ],
      keyPoints: [
        'Mantén el torso erguido, sin apoyarte en la máquina.',
        'No despegues los talones, para que no se te duerman los dedos.',
      ],
    },
    shadowboxing: {
      steps: [
        'Ponte en guardia: un pie delante, los puños junto a las mejillas y la barbilla baja.',
        'Lanza directos y ganchos, girando la cadera en cada golpe.',
        'Devuelve cada mano a la guardia y no dejes de mover los pies.',
      ],
      keyPoints: [
        'Frena cada golpe justo antes de bloquear el codo.',
        'Suelta el aire con fuerza al golpear.',
      ],
    },
    'marching-in-place': {
      steps: [
        'Ponte de pie, con la espalda recta y las piernas algo separadas.',
        'Sube una rodilla a una altura cómoda y luego la otra.',
        'Balancea los brazos y mantén un ritmo de caminata rápida.',
      ],
      keyPoints: [
        'Apoya los pies con suavidad, sin golpear el suelo.',
        'Sujétate al respaldo de una silla si te falta equilibrio.',
      ],
    },
    dancing: {
      steps: [
        'Despeja el espacio y pon música que te encante.',
        'Calienta con pasos de lado a lado durante la primera canción.',
        'Suma los brazos, la cadera y pasos más amplios a medida que te animes.',
        'Vuelve a la calma con una canción más lenta.',
      ],
      keyPoints: [
        'Levanta el talón al girar para no torcer la rodilla.',
        'Cualquier paso sirve, mientras no dejes de moverte.',
      ],
    },
    'skater-jumps': {
      steps: [
        'Apóyate en una pierna flexionada, con el torso algo inclinado al frente.',
        'Salta de lado y cae sobre el otro pie, cruzando la pierna libre por detrás.',
        'Lanza los brazos hacia el otro lado y salta de vuelta.',
      ],
      keyPoints: [
        'Cae con la rodilla en línea con el pie y empieza con saltos cortos.',
        'Cada salto, a un lado o al otro, es una repetición.',
      ],
    },
    'box-jumps': {
      steps: [
        'Colócate a un paso corto de un cajón bajo y estable.',
        'Flexiona las piernas, toma impulso con los brazos y salta con los dos pies.',
        'Cae con suavidad, con ambos pies bien dentro del cajón, y enderézate.',
        'Baja primero con un pie y luego con el otro.',
      ],
      keyPoints: [
        'Elige una altura que te permita caer sin bajar más de media sentadilla.',
        'Hazlos al principio de la sesión, antes de que se cansen las piernas.',
      ],
    },
    'plank-jacks': {
      steps: [
        'Colócate en plancha, con los brazos estirados y los pies juntos.',
        'Abre las piernas de un salto, sin mover las manos.',
        'Ciérralas con otro salto y cuenta una repetición.',
      ],
      keyPoints: [
        'Salta a ras del suelo para mantener estable la espalda.',
        'Saca un pie cada vez para reducir el impacto.',
      ],
    },
    inchworms: {
      steps: [
        'De pie, inclínate al frente y apoya las palmas en el suelo.',
        'Camina con las manos hasta quedar en plancha con los brazos estirados.',
        'Regresa con las manos hacia los pies y levántate para completar la repetición.',
      ],
      keyPoints: [
        'Dobla las rodillas lo que haga falta si notas tensión detrás de los muslos.',
        'Da pasos cortos con las manos para mantener estable la cadera.',
      ],
    },
    'bear-crawl': {
      steps: [
        'Apóyate en manos y rodillas, y despega las rodillas unos centímetros.',
        'Avanza a la vez una mano y el pie contrario.',
        'Sigue alternando y, cuando se acabe el espacio, ve hacia atrás.',
      ],
      keyPoints: [
        'Da pasos cortos, con la cadera a la altura de los hombros.',
        'Cuenta una repetición cada vez que muevas una mano.',
      ],
    },
    'tuck-jumps': {
      steps: [
        'Con los pies a la anchura de la cadera, flexiona rápido las piernas.',
        'Salta en vertical y lleva las dos rodillas hacia el pecho.',
        'Vuelve a colocar los pies bajo el cuerpo y cae con las rodillas flexionadas.',
      ],
      keyPoints: [
        'Sube las rodillas en vez de bajar el pecho.',
        'Calienta bien y evita estos saltos si te duelen las rodillas o los tobillos.',
      ],
    },
    'front-kicks': {
      steps: [
        'Ponte en guardia, con mucho espacio libre delante.',
        'Sube una rodilla y patea al frente con la parte delantera de la planta del pie.',
        'Vuelve a doblar la rodilla, apoya el pie y cambia de pierna.',
      ],
      keyPoints: [
        'Empieza con patadas bajas y no bloquees la rodilla de golpe.',
        'Cada patada es una repetición.',
      ],
    },
    'broad-jumps': {
      steps: [
        'Colócate frente a un tramo de suelo despejado y no resbaladizo.',
        'Lleva la cadera y los brazos hacia atrás.',
        'Lanza los brazos al frente y salta buscando distancia.',
        'Cae en sentadilla con los dos pies y regresa caminando.',
      ],
      keyPoints: [
        'Salta solo hasta donde puedas caer sin perder el equilibrio.',
        'Respira y vuelve a colocarte antes de cada salto.',
      ],
    },
    'battle-ropes': {
      steps: [
        'Sujeta un extremo con cada mano, sin tensar del todo las cuerdas.',
        'Baja a un cuarto de sentadilla, con el pecho alto.',
        'Sube y baja los brazos rápido y de forma alterna para enviar ondas hasta el anclaje.',
      ],
      keyPoints: [
        'No aprietes demasiado las manos y mantén el torso estable.',
        'Trabaja 20 segundos y toca Pausar. El tiempo de las rondas se acumula.',
      ],
    },
  }),
};
