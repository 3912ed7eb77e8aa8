import type { CategoryText } from '../catalogText';

export const WEIGHTS_TEXT: CategoryText<'weights'> = {
  names: {
    'bench-press': 'Press de banca',
    'barbell-squats': 'Sentadillas con barra',
    deadlifts: 'Peso muerto',
    'biceps-curls': 'Curl de bíceps',
    'shoulder-press': 'Press de hombros',
    'lat-pulldowns': 'Jalón al pecho',
    'lateral-raises': 'Elevaciones laterales',
    'barbell-rows': 'Remo con barra',
    'leg-press': 'Prensa de piernas',
    'romanian-deadlifts': 'Peso muerto rumano',
    'hip-thrusts': 'Hip thrust',
    'goblet-squats': 'Sentadillas goblet',
    'kettlebell-swings': 'Swing con pesa rusa',
    'one-arm-dumbbell-rows': 'Remo con mancuerna a una mano',
    'incline-dumbbell-press': 'Press inclinado con mancuernas',
    'triceps-pushdowns': 'Extensión de tríceps en polea',
    'seated-cable-rows': 'Remo en polea baja',
    'hammer-curls': 'Curl martillo',
    'dumbbell-flyes': 'Aperturas con mancuernas',
    'leg-extensions': 'Extensión de cuádriceps',
    'lying-leg-curls': 'Curl femoral acostado',
    'machine-chest-press': 'Press de pecho en máquina',
    'overhead-triceps-extensions': 'Extensión de tríceps tras nuca',
    'reverse-flyes': 'Pájaros con mancuernas',
    'front-raises': 'Elevaciones frontales',
    'skull-crushers': 'Press francés',
    shrugs: 'Encogimientos de hombros',
    'farmers-carry': 'Paseo del granjero',
    thrusters: 'Thrusters',
    'dumbbell-pullovers': 'Pullover con mancuerna',
  },
  searchAliases: {
    'bench-press': ['Press banca plano'],
    'shoulder-press': ['Press militar'],
    'lateral-raises': ['Vuelos laterales'],
    'hip-thrusts': ['Empuje de cadera'],
    'seated-cable-rows': ['Remo sentado'],
    'lying-leg-curls': ['Curl femoral tumbado'],
    'reverse-flyes': ['Vuelos posteriores'],
    'skull-crushers': ['Rompecráneos'],
  },
  createHowTos: () => ({
    'bench-press': {
      steps: [
        'Acuéstate en el banco, con los ojos bajo la barra y los pies firmes en el suelo.',
        'Con un agarre más ancho que los hombros, junta las escápulas y saca la barra.',
        'Bájala al centro del pecho, con los antebrazos verticales.',
        'Empújala hasta dejarla en la vertical de los hombros.',
      ],
      keyPoints: [
        'Usa siempre barras de seguridad o pide a alguien que te asista.',
        'Rodea la barra con los pulgares y nunca la hagas rebotar en el pecho.',
      ],
    },
    'barbell-squats': {
      steps: [
        'Apoya la barra en la parte alta de la espalda, enderézate y sal del soporte.',
        'Separa los pies a la anchura de los hombros, toma aire y aprieta el abdomen.',
        'Flexiona la cadera y las rodillas hasta dejar los muslos más o menos horizontales.',
        'Empuja y sube el pecho y la cadera a la vez.',
      ],
      keyPoints: [
        'Coloca los topes de seguridad justo por debajo de donde queda la barra en lo más bajo de la sentadilla.',
        'Mantén la barra en la vertical del centro de los pies.',
      ],
    },
    deadlifts: {
      steps: [
        'Separa los pies a la anchura de la cadera, con la barra sobre la mitad del pie.',
        'Lleva la cadera atrás, sujeta la barra justo por fuera de las piernas y pon la espalda recta.',
        'Aprieta el abdomen, empuja el suelo y sube hasta enderezarte.',
        'Baja la barra llevando primero la cadera atrás y doblando después las rodillas.',
      ],
      keyPoints: [
        'Lleva la barra rozando las piernas.',
        'No la despegues de un tirón ni te inclines hacia atrás al llegar arriba.',
        'Quita peso si se te redondea la zona lumbar.',
      ],
    },
    'biceps-curls': {
      steps: [
        'De pie, sujeta una mancuerna en cada mano, con las palmas al frente.',
        'Sube las dos hacia los hombros, con los codos pegados al cuerpo.',
        'Bájalas por completo, más despacio que al subirlas.',
      ],
      keyPoints: [
        'Si necesitas balancear el cuerpo, usa menos peso.',
        'Mantén las muñecas en línea con los antebrazos.',
      ],
    },
    'shoulder-press': {
      steps: [
        'Sujeta las mancuernas a la altura de los hombros, con los codos algo adelantados.',
        'Empújalas hacia arriba hasta dejar los brazos junto a las orejas.',
        'Bájalas con control hasta la altura de la barbilla.',
      ],
      keyPoints: [
        'Aprieta el abdomen y los glúteos para no inclinarte hacia atrás.',
        'Mantén las muñecas justo encima de los codos.',
      ],
    },
    'lat-pulldowns': {
      steps: [
        'Toma la barra con un agarre más ancho que los hombros y siéntate con los muslos bajo los rodillos.',
        'Inclínate un poco hacia atrás y lleva la barra a la parte alta del pecho.',
        'Déjala subir despacio hasta estirar los brazos por completo.',
      ],
      keyPoints: [
        'Baja la barra por delante de la cabeza, nunca tras la nuca.',
        'Imagina que guardas los codos en los bolsillos traseros.',
      ],
    },
    'lateral-raises': {
      steps: [
        'Sujeta unas mancuernas ligeras a los lados, con los codos algo flexionados.',
        'Abre los dos brazos hasta la altura de los hombros.',
        'Bájalos en dos o tres segundos.',
      ],
      keyPoints: [
        'Sube los brazos un poco por delante del cuerpo, sin encoger los hombros.',
        'Mantén los pulgares al menos tan altos como los meñiques.',
      ],
    },
    'barbell-rows': {
      steps: [
        'Sujeta la barra con las palmas hacia ti, flexiona las rodillas e inclínate desde la cadera.',
        'Lleva la barra al abdomen, con los codos hacia atrás.',
        'Bájala hasta estirar los brazos, sin incorporarte.',
      ],
      keyPoints: [
        'Mantén la espalda recta y con la misma inclinación en todo momento.',
        'Si necesitas impulsarte con la cadera, es demasiado peso.',
      ],
    },
    'leg-press': {
      steps: [
        'Apoya bien la espalda y pon los pies en la plataforma, a la anchura de los hombros.',
        'Empújala y quita los seguros.',
        'Dobla las rodillas hasta unos 90 grados y vuelve a empujar.',
        'Pon los seguros antes de retirar los pies.',
      ],
      keyPoints: [
        'Nunca bloquees las rodillas de golpe bajo la carga.',
        'Deja de bajar antes de que la cadera se despegue del asiento.',
      ],
    },
    'romanian-deadlifts': {
      steps: [
        'De pie, sujeta la barra contra los muslos, con las rodillas algo flexionadas.',
        'Lleva la cadera atrás y desliza la barra hasta justo debajo de las rodillas.',
        'Al notar el estiramiento detrás de los muslos, lleva la cadera al frente para subir.',
      ],
      keyPoints: [
        'Las rodillas mantienen la misma flexión: no es una sentadilla.',
        'Deja de bajar antes de que la espalda empiece a redondearse.',
      ],
    },
    'hip-thrusts': {
      steps: [
        'Siéntate en el suelo, con las escápulas contra un banco que no pueda moverse.',
        'Haz rodar una barra acolchada hasta la cadera y apoya bien los pies.',
        'Sube la cadera hasta dejar el torso horizontal y las espinillas verticales.',
        'Aprieta los glúteos un segundo y baja con suavidad.',
      ],
      keyPoints: [
        'Mantén la barbilla hacia el pecho y no saques las costillas.',
        'Sujeta la barra con las dos manos para que no ruede.',
      ],
    },
    'goblet-squats': {
      steps: [
        'Sujeta una pesa rusa o una mancuerna contra el pecho con las dos manos.',
        'Baja hasta que los codos queden justo por dentro de las rodillas.',
        'Sube con los codos siempre apuntando al suelo.',
      ],
      keyPoints: [
        'Mantén el peso pegado al pecho para que no te lleve hacia delante.',
        'No te relajes al llegar abajo: sigue apretando el abdomen.',
      ],
    },
    'kettlebell-swings': {
      steps: [
        'Inclínate desde la cadera y sujeta una pesa rusa colocada justo delante de los pies.',
        'Llévala hacia atrás, entre la parte alta de los muslos.',
        'Extiende la cadera con fuerza para impulsar la pesa hasta la altura del pecho.',
        'Deja que baje sin soltarla y lleva la cadera atrás cuando los brazos toquen el cuerpo.',
      ],
      keyPoints: [
        'La fuerza sale de la cadera; mantén los brazos relajados y la espalda recta.',
        'Despeja el espacio frente a ti y cuenta cada subida de la pesa.',
      ],
    },
    'one-arm-dumbbell-rows': {
      steps: [
        'Apoya en un banco una mano y la rodilla del mismo lado.',
        'Sujeta la mancuerna con la otra mano, con el brazo estirado y la espalda recta.',
        'Llévala hacia la cadera y bájala hasta estirar el brazo por completo.',
      ],
      keyPoints: [
        'Mantén el pecho hacia el suelo, sin girar el torso.',
        'Cuenta cada subida y cambia de brazo tras cada serie.',
      ],
    },
    'incline-dumbbell-press': {
      steps: [
        'Inclina un banco a unos 30 grados y siéntate con las mancuernas en los muslos.',
        'Recuéstate y llévalas a los lados de la parte alta del pecho.',
        'Empújalas hasta la vertical de los hombros y bájalas con control.',
      ],
      keyPoints: [
        'Mantén los codos a unos 45 grados del cuerpo.',
        'Devuelve las mancuernas a los muslos antes de incorporarte.',
      ],
    },
    'triceps-pushdowns': {
      steps: [
        'Frente a una polea alta, sujeta la barra o la cuerda a la altura del pecho.',
        'Empuja hacia abajo hasta estirar los brazos por completo.',
        'Deja que las manos suban hasta justo por encima de los codos.',
      ],
      keyPoints: [
        'Mantén los codos pegados a los costados.',
        'No cargues el peso del cuerpo sobre el agarre.',
      ],
    },
    'seated-cable-rows': {
      steps: [
        'Siéntate con los pies firmes y las rodillas algo flexionadas, y toma el agarre.',
        'Llévalo al ombligo mientras juntas las escápulas.',
        'Estira los brazos y deja que los hombros vayan hacia delante.',
      ],
      keyPoints: [
        'Mantén el torso casi vertical, sin balancearte.',
        'No dejes que las placas se apoyen entre repeticiones.',
      ],
    },
    'hammer-curls': {
      steps: [
        'Sujeta las mancuernas a los lados, con las palmas hacia los muslos.',
        'Dobla los dos codos, con los pulgares hacia arriba.',
        'Detente justo antes de llegar a los hombros y baja con control.',
      ],
      keyPoints: [
        'Las palmas se miran entre sí durante toda la repetición.',
        'No dejes que los codos se adelanten con el cansancio.',
      ],
    },
    'dumbbell-flyes': {
      steps: [
        'Acuéstate en un banco y sostén mancuernas ligeras sobre el pecho, con las palmas enfrentadas.',
        'Abre los brazos en un arco amplio, con los codos algo flexionados.',
        'Ciérralos como si abrazaras un árbol.',
      ],
      keyPoints: [
        'No bajes más allá de la altura de los hombros.',
        'Mantén la misma flexión de codos para que no se convierta en un press.',
      ],
    },
    'leg-extensions': {
      steps: [
        'Ajusta el asiento para alinear las rodillas con el eje de la máquina.',
        'Coloca la parte baja de las espinillas detrás del rodillo y sujeta las asas.',
        'Estira las piernas, aguanta un instante y baja despacio.',
      ],
      keyPoints: [
        'Sube el peso con fluidez, sin lanzarlo de una patada.',
        'Reduce la carga o el recorrido si te duelen las rótulas.',
      ],
    },
    'lying-leg-curls': {
      steps: [
        'Acuéstate boca abajo, con el rodillo justo por encima de los talones.',
        'Sujeta las asas y lleva los talones hacia los glúteos.',
        'Frena el peso hasta dejar las piernas casi estiradas.',
      ],
      keyPoints: [
        'Mantén la cadera pegada al banco.',
        'Las rótulas deben quedar justo fuera del borde del banco.',
      ],
    },
    'machine-chest-press': {
      steps: [
        'Ajusta el asiento para que los agarres queden a la altura del centro del pecho.',
        'Empújalos al frente hasta dejar los brazos casi estirados.',
        'Vuelve despacio hasta que las manos queden justo por delante del pecho.',
      ],
      keyPoints: [
        'Mantén las escápulas contra el respaldo.',
        'Lleva los codos un poco por debajo de los hombros.',
      ],
    },
    'overhead-triceps-extensions': {
      steps: [
        'Sujeta una mancuerna por un extremo con las dos manos y súbela sobre la cabeza.',
        'Dobla los codos para bajarla por detrás de la cabeza.',
        'Estira los brazos hacia el techo.',
      ],
      keyPoints: [
        'Mantén los brazos cerca de las orejas y no arquees la espalda.',
        'Si la mancuerna es ajustable, comprueba que los discos estén bien asegurados.',
      ],
    },
    'reverse-flyes': {
      steps: [
        'Inclina bien el torso desde la cadera, con unas mancuernas ligeras colgando bajo el pecho.',
        'Abre los dos brazos hasta la altura de la espalda.',
        'Bájalos sin levantar el torso.',
      ],
      keyPoints: [
        'Abre bien los brazos, con los codos apenas flexionados.',
        'Mira al suelo y mantén la espalda recta.',
      ],
    },
    'front-raises': {
      steps: [
        'De pie, sujeta las mancuernas delante de los muslos.',
        'Sube las dos al frente hasta la altura de los hombros.',
        'Bájalas despacio por el mismo recorrido.',
      ],
      keyPoints: [
        'No tomes impulso con la cadera para empezar a subir.',
        'Gira los pulgares hacia arriba si notas un pinchazo en los hombros.',
      ],
    },
    'skull-crushers': {
      steps: [
        'Acuéstate en un banco y sostén las mancuernas sobre los hombros, con las palmas enfrentadas.',
        'Dobla solo los codos para bajar las mancuernas junto a las orejas.',
        'Vuelve a estirar los brazos sin abrir los codos.',
      ],
      keyPoints: [
        'Empieza con poco peso y muévete despacio cerca de la cara.',
        'Inclina un poco los brazos hacia atrás para aliviar los codos.',
      ],
    },
    shrugs: {
      steps: [
        'De pie y con la espalda recta, sujeta las mancuernas a los lados.',
        'Sube los hombros en línea recta hacia las orejas.',
        'Aguanta un segundo y bájalos por completo.',
      ],
      keyPoints: [
        'Sube y baja en vertical, sin hacer círculos con los hombros.',
        'Mantén los brazos estirados y no adelantes la cabeza.',
      ],
    },
    'farmers-carry': {
      steps: [
        'Agáchate entre dos mancuernas pesadas y levántalas con la espalda recta.',
        'Camina con pasos cortos y regulares, y gira despacio.',
        'Dobla las rodillas para dejar el peso en el suelo antes de que te falle el agarre.',
      ],
      keyPoints: [
        'Mantén el torso erguido y evita que las mancuernas te golpeen las piernas.',
        'Toca Pausar para descansar. El tiempo de los recorridos se acumula.',
      ],
    },
    thrusters: {
      steps: [
        'Apoya una mancuerna en cada hombro, con los codos al frente.',
        'Baja en sentadilla con el torso erguido.',
        'Sube rápido y empuja las mancuernas sobre la cabeza en un solo movimiento.',
        'Devuélvelas a los hombros para completar la repetición.',
      ],
      keyPoints: [
        'Las piernas dan el impulso antes de que empujen los brazos.',
        'Suelta el aire arriba, sin arquear la espalda.',
      ],
    },
    'dumbbell-pullovers': {
      steps: [
        'Acuéstate a lo largo de un banco y sostén una mancuerna sobre el pecho con las dos manos.',
        'Con los codos algo flexionados, bájala en arco por detrás de la cabeza.',
        'Tráela de vuelta hasta la vertical del esternón.',
      ],
      keyPoints: [
        'Detente cuando los brazos lleguen a las orejas, o antes si notas tirantez.',
        'No saques las costillas y sujeta bien la mancuerna cuando pase por encima de la cara.',
      ],
    },
  }),
};
