import type { CategoryText } from '../catalogText';

export const CARDIO_TEXT: CategoryText<'cardio'> = {
  names: {
    'jumping-jacks': 'Jumping jacks',
    burpees: 'Burpees',
    'jump-rope': 'Jump rope',
    'mountain-climbers': 'Mountain climbers',
    'high-knees': 'High knees',
    cycling: 'Cycling',
    'stationary-bike': 'Stationary bike',
    'stair-climbing': 'Stair climbing',
    swimming: 'Swimming',
    'butt-kicks': 'Butt kicks',
    'rowing-machine': 'Rowing machine',
    elliptical: 'Elliptical',
    shadowboxing: 'Shadowboxing',
    'marching-in-place': 'Marching in place',
    dancing: 'Dancing',
    'skater-jumps': 'Skater jumps',
    'box-jumps': 'Box jumps',
    'plank-jacks': 'Plank jacks',
    inchworms: 'Inchworms',
    'bear-crawl': 'Bear crawl',
    'tuck-jumps': 'Tuck jumps',
    'front-kicks': 'Front kicks',
    'broad-jumps': 'Broad jumps',
    'battle-ropes': 'Battle ropes',
  },
  searchAliases: {
    'jumping-jacks': ['Star jumps'],
    'jump-rope': ['Skipping rope'],
    cycling: ['Biking', 'Bike ride'],
    'stationary-bike': ['Exercise bike', 'Indoor cycling', 'Spinning'],
    'stair-climbing': ['Stairs'],
    'rowing-machine': ['Rower', 'Ergometer'],
    elliptical: ['Cross trainer'],
    dancing: ['Dance'],
    inchworms: ['Walkouts'],
    'broad-jumps': ['Standing long jumps'],
  },
  createHowTos: () => ({
    'jumping-jacks': {
      steps: [
        'Stand with your feet together and arms at your sides.',
        'Jump your feet apart as your arms sweep overhead.',
        'Jump back to the start to complete one rep.',
      ],
      keyPoints: [
        'Stay springy, with your knees slightly bent.',
        'For less impact, step out one foot at a time.',
      ],
    },
    burpees: {
      steps: [
        'Squat down and put your hands on the floor.',
        'Kick your feet back into a straight-arm plank.',
        'Hop them forward again, just behind your hands.',
        'Jump up with your arms overhead. That is one rep.',
      ],
      keyPoints: [
        'Brace as your feet land so your hips don’t collapse.',
        'Step back and skip the jump for a gentler version.',
      ],
    },
    'jump-rope': {
      steps: [
        'Hold the handles at hip height, the rope behind your heels.',
        'Turn it with your wrists, elbows close to your body.',
        'Hop just high enough for the rope to pass under.',
      ],
      keyPoints: [
        'Land lightly on the balls of your feet, ideally not on concrete.',
        'Pause the timer to catch your breath. Short bursts add up.',
      ],
    },
    'mountain-climbers': {
      steps: [
        'Set up in a straight-arm plank, shoulders above your wrists.',
        'Drive one knee toward your chest.',
        'Swap legs quickly, as if running along the floor.',
      ],
      keyPoints: [
        'Keep your hips at shoulder height instead of bouncing.',
        'Each knee drive counts as one.',
      ],
    },
    'high-knees': {
      steps: [
        'Start jogging in place on the balls of your feet.',
        'Bring each knee up toward hip height.',
        'Pump the opposite arm and pick up the rhythm.',
      ],
      keyPoints: [
        'Stay upright; leaning back takes the work off your abs.',
        'Count one for every knee that comes up.',
      ],
    },
    cycling: {
      steps: [
        'Set the saddle so your knee stays slightly bent with the pedal down.',
        'Ride the first five minutes in an easy gear.',
        'Settle into smooth, quick pedaling, shifting down before hills.',
        'Spin gently for the last few minutes.',
      ],
      keyPoints: [
        'Wear a helmet, and check your brakes and tires first.',
        'Start the timer and put your phone away before you ride.',
      ],
    },
    'stationary-bike': {
      steps: [
        'Stand beside the bike and raise the seat to hip height.',
        'Pedal with light resistance until your legs feel warm.',
        'Add resistance until you breathe harder but can still talk.',
        'Lower the resistance to cool down before you get off.',
      ],
      keyPoints: [
        'If your hips rock, the seat is too high.',
        'If you bounce in the saddle, add a little resistance.',
      ],
    },
    'stair-climbing': {
      steps: [
        'Choose a dry, well-lit staircase with a handrail.',
        'Climb at an even pace, placing your whole foot on each step.',
        'Walk down slowly to recover, then go up again.',
      ],
      keyPoints: [
        'Lean slightly from the hips and push with your glutes.',
        'Going down is harder on the knees, so never rush it.',
      ],
    },
    swimming: {
      steps: [
        'Begin with a few relaxed lengths in any stroke.',
        'Swim long and level, breathing out steadily into the water.',
        'Rest briefly at the wall whenever your stroke gets ragged.',
      ],
      keyPoints: [
        'Swim where a lifeguard or partner can see you.',
        'Start the timer before getting in; it runs with the screen off.',
      ],
    },
    'butt-kicks': {
      steps: [
        'Jog lightly in place with your elbows bent.',
        'Flick one heel up toward your glutes.',
        'Switch feet in a quick, even rhythm.',
      ],
      keyPoints: [
        'Keep your knees pointing down and your back from arching.',
        'Each heel that comes up is one rep.',
      ],
    },
    'rowing-machine': {
      steps: [
        'Strap in and slide forward, shins upright and arms long.',
        'Push with your legs, then lean back slightly.',
        'Pull the handle to your lower ribs.',
        'Return in reverse order: arms, body, then knees.',
      ],
      keyPoints: [
        'Most of the power comes from your legs, with your back straight.',
        'Take twice as long to slide forward as to push back.',
      ],
    },
    elliptical: {
      steps: [
        'Hold the fixed handles and step onto the lower pedal first.',
        'Start striding, then push and pull the moving handles.',
        'Set a resistance that you can sustain with steady breathing.',
        'Let the pedals stop before stepping off.',
      ],
      keyPoints: [
        'Stand tall instead of leaning on the machine.',
        'Keep your heels down to avoid numb toes.',
      ],
    },
    shadowboxing: {
      steps: [
        'Stand with one foot forward, fists by your cheeks and chin down.',
        'Throw straight punches and hooks, turning your hips into each.',
        'Bring each hand back to guard and keep your feet moving.',
      ],
      keyPoints: [
        'Stop each punch just before your elbow locks.',
        'Breathe out sharply as you strike.',
      ],
    },
    'marching-in-place': {
      steps: [
        'Stand tall with a little space between your feet.',
        'Lift one knee to a comfortable height, then the other.',
        'Swing your arms and keep a brisk walking rhythm.',
      ],
      keyPoints: [
        'Set each foot down softly rather than stomping.',
        'Hold a chair back if you feel unsteady.',
      ],
    },
    dancing: {
      steps: [
        'Clear some space and put on music you love.',
        'Step side to side through the first song to warm up.',
        'Add your arms, hips and bigger steps as the energy builds.',
        'Wind down with a slower track.',
      ],
      keyPoints: [
        'Lift your heel when you turn so your knee doesn’t twist.',
        'Any moves will do, as long as you keep moving.',
      ],
    },
    'skater-jumps': {
      steps: [
        'Balance on one bent leg, leaning slightly forward.',
        'Leap sideways onto the other foot, sweeping your free leg behind.',
        'Swing your arms across and bound back.',
      ],
      keyPoints: [
        'Land with your knee over your foot, and start with short leaps.',
        'Each leap, left or right, is one rep.',
      ],
    },
    'box-jumps': {
      steps: [
        'Stand a short step from a low, stable box.',
        'Dip, swing your arms and jump off both feet.',
        'Land softly with both feet fully on top, and stand up.',
        'Step down one foot at a time.',
      ],
      keyPoints: [
        'Choose a height where you land no deeper than a half squat.',
        'Do these early in your workout, before your legs tire.',
      ],
    },
    'plank-jacks': {
      steps: [
        'Take a straight-arm plank with your feet together.',
        'Hop both feet out wide, keeping your hands planted.',
        'Hop them together again and count one.',
      ],
      keyPoints: [
        'Keep the hops low so your back stays level.',
        'Tap one foot out at a time to reduce the impact.',
      ],
    },
    inchworms: {
      steps: [
        'From standing, bend forward and place your palms on the floor.',
        'Walk your hands out until you reach a straight-arm plank.',
        'Walk them back to your feet and stand to finish the rep.',
      ],
      keyPoints: [
        'Bend your knees as much as your hamstrings need.',
        'Take small hand steps so your hips stay steady.',
      ],
    },
    'bear-crawl': {
      steps: [
        'From all fours, lift your knees just off the floor.',
        'Move one hand and the opposite foot forward together.',
        'Continue with the other pair, crawling backward when space runs out.',
      ],
      keyPoints: [
        'Take short steps and keep your hips level with your shoulders.',
        'Count one each time a hand moves.',
      ],
    },
    'tuck-jumps': {
      steps: [
        'Stand with feet hip-width apart and dip quickly.',
        'Spring straight up and pull both knees toward your chest.',
        'Get your feet back under you and land with bent knees.',
      ],
      keyPoints: [
        'Bring your knees up, not your chest down.',
        'Warm up well, and skip these if your knees or ankles hurt.',
      ],
    },
    'front-kicks': {
      steps: [
        'Stand with your fists up and plenty of room ahead.',
        'Raise one knee, then kick forward with the ball of your foot.',
        'Pull the foot back, set it down and change legs.',
      ],
      keyPoints: [
        'Start low, and don’t snap your knee fully straight.',
        'Every kick counts as one rep.',
      ],
    },
    'broad-jumps': {
      steps: [
        'Face a clear, non-slip stretch of floor.',
        'Push your hips back and swing your arms behind you.',
        'Throw your arms forward and jump for distance.',
        'Land on both feet in a squat, then walk back.',
      ],
      keyPoints: [
        'Jump only as far as you can land without stumbling.',
        'Take a breath and reset before each jump.',
      ],
    },
    'battle-ropes': {
      steps: [
        'Hold one end in each hand, leaving some slack in the ropes.',
        'Sit into a quarter squat with your chest up.',
        'Whip your arms up and down alternately, sending waves to the anchor.',
      ],
      keyPoints: [
        'Keep your grip light and your torso steady.',
        'Work 20 seconds, then pause the timer. The rounds add up.',
      ],
    },
  }),
};
