import type { CategoryText } from '../catalogText';

export const WEIGHTS_TEXT: CategoryText<'weights'> = {
  names: {
    'bench-press': 'Bench press',
    'barbell-squats': 'Barbell squats',
    deadlifts: 'Deadlifts',
    'biceps-curls': 'Biceps curls',
    'shoulder-press': 'Shoulder press',
    'lat-pulldowns': 'Lat pulldowns',
    'lateral-raises': 'Lateral raises',
    'barbell-rows': 'Barbell rows',
    'leg-press': 'Leg press',
    'romanian-deadlifts': 'Romanian deadlifts',
    'hip-thrusts': 'Hip thrusts',
    'goblet-squats': 'Goblet squats',
    'kettlebell-swings': 'Kettlebell swings',
    'one-arm-dumbbell-rows': 'One-arm dumbbell rows',
    'incline-dumbbell-press': 'Incline dumbbell press',
    'triceps-pushdowns': 'Triceps pushdowns',
    'seated-cable-rows': 'Seated cable rows',
    'hammer-curls': 'Hammer curls',
    'dumbbell-flyes': 'Dumbbell flyes',
    'leg-extensions': 'Leg extensions',
    'lying-leg-curls': 'Lying leg curls',
    'machine-chest-press': 'Machine chest press',
    'overhead-triceps-extensions': 'Overhead triceps extensions',
    'reverse-flyes': 'Reverse flyes',
    'front-raises': 'Front raises',
    'skull-crushers': 'Skull crushers',
    shrugs: 'Shrugs',
    'farmers-carry': 'Farmer’s carry',
    thrusters: 'Thrusters',
    'dumbbell-pullovers': 'Dumbbell pullovers',
  },
  searchAliases: {
    'barbell-squats': ['Back squats'],
    'biceps-curls': ['Bicep curls', 'Dumbbell curls'],
    'shoulder-press': ['Overhead press', 'Military press', 'OHP'],
    'lateral-raises': ['Side raises'],
    'barbell-rows': ['Bent-over rows'],
    'romanian-deadlifts': ['RDL'],
    'one-arm-dumbbell-rows': ['Single-arm rows'],
    'dumbbell-flyes': ['Chest flyes', 'Dumbbell flies'],
    'lying-leg-curls': ['Hamstring curls'],
    'reverse-flyes': ['Rear delt flyes'],
    'skull-crushers': ['Lying triceps extensions'],
    'farmers-carry': ['Farmer’s walk'],
  },
  createHowTos: () => ({
    'bench-press': {
      steps: [
        'Lie with your eyes under the bar and your feet planted.',
        'Grip wider than your shoulders, squeeze your shoulder blades and unrack.',
        'Lower the bar to mid-chest, forearms upright.',
        'Press it back up over your shoulders.',
      ],
      keyPoints: [
        'Always use a spotter or safety bars.',
        'Wrap your thumbs around the bar, and never bounce it off your chest.',
      ],
    },
    'barbell-squats': {
      steps: [
        'Rest the bar across your upper back, stand, and step out.',
        'Set your feet shoulder-width apart, breathe in and brace.',
        'Bend your hips and knees until your thighs are about horizontal.',
        'Drive up, raising your chest and hips together.',
      ],
      keyPoints: [
        'Set the safety bars just below where the barbell is at the bottom of your squat.',
        'Keep the bar over the middle of your feet.',
      ],
    },
    deadlifts: {
      steps: [
        'Stand with feet hip-width apart and the bar over your midfoot.',
        'Hinge down, grip just outside your legs and flatten your back.',
        'Brace, push the floor away and stand tall.',
        'Lower it by sending your hips back, then bending your knees.',
      ],
      keyPoints: [
        'Keep the bar close enough to brush your legs.',
        'Don’t jerk it off the floor or lean back at the top.',
        'Take weight off if your lower back rounds.',
      ],
    },
    'biceps-curls': {
      steps: [
        'Stand with a dumbbell in each hand, palms facing forward.',
        'Curl both toward your shoulders, elbows staying at your sides.',
        'Lower them all the way, more slowly than you lifted.',
      ],
      keyPoints: [
        'If you have to swing your body, go lighter.',
        'Keep your wrists in line with your forearms.',
      ],
    },
    'shoulder-press': {
      steps: [
        'Hold the dumbbells at shoulder height, elbows slightly in front of you.',
        'Press both overhead until your arms are beside your ears.',
        'Bring them back down to chin level with control.',
      ],
      keyPoints: [
        'Tighten your abs and glutes so you don’t lean back.',
        'Keep your wrists stacked above your elbows.',
      ],
    },
    'lat-pulldowns': {
      steps: [
        'Grip the bar wider than your shoulders and sit, thighs under the pads.',
        'Lean back a little and pull it to your upper chest.',
        'Let it rise slowly until your arms are fully stretched.',
      ],
      keyPoints: [
        'Pull in front of your head, never behind your neck.',
        'Think of drawing your elbows into your back pockets.',
      ],
    },
    'lateral-raises': {
      steps: [
        'Hold light dumbbells at your sides, elbows slightly bent.',
        'Raise both arms outward until they reach shoulder height.',
        'Take two or three seconds to lower them.',
      ],
      keyPoints: [
        'Lift slightly in front of your body, without shrugging.',
        'Keep your thumbs at least as high as your little fingers.',
      ],
    },
    'barbell-rows': {
      steps: [
        'Hold the bar overhand and hinge forward with your knees bent.',
        'Pull it to your belly, driving your elbows behind you.',
        'Lower it to straight arms while staying bent over.',
      ],
      keyPoints: [
        'Keep your back flat and at the same angle throughout.',
        'If you need to heave with your hips, it is too heavy.',
      ],
    },
    'leg-press': {
      steps: [
        'Sit back with your feet shoulder-width apart on the platform.',
        'Push it away and release the safety handles.',
        'Bend your knees to about 90 degrees, then press back out.',
        'Lock the safety handles before taking your feet off.',
      ],
      keyPoints: [
        'Never snap your knees straight under the load.',
        'Stop lowering before your hips curl off the seat.',
      ],
    },
    'romanian-deadlifts': {
      steps: [
        'Stand holding the bar against your thighs, knees slightly bent.',
        'Push your hips back and slide the bar just below your knees.',
        'When your hamstrings are stretched, drive your hips forward to stand.',
      ],
      keyPoints: [
        'Your knees keep the same bend; this is not a squat.',
        'Stop lowering before your back begins to round.',
      ],
    },
    'hip-thrusts': {
      steps: [
        'Sit with your shoulder blades against a bench that cannot move.',
        'Roll a padded bar over your hips and plant your feet.',
        'Drive your hips up until your torso is level, shins upright.',
        'Squeeze for a second and lower smoothly.',
      ],
      keyPoints: [
        'Keep your chin tucked and your ribs down.',
        'Steady the bar with both hands so it can’t roll.',
      ],
    },
    'goblet-squats': {
      steps: [
        'Hold a kettlebell or dumbbell against your chest with both hands.',
        'Squat until your elbows come just inside your knees.',
        'Stand back up with your elbows still pointing down.',
      ],
      keyPoints: [
        'Keep the weight touching your chest so it can’t pull you forward.',
        'Stay braced at the bottom instead of relaxing into it.',
      ],
    },
    'kettlebell-swings': {
      steps: [
        'Hinge forward and grip a kettlebell placed just ahead of your feet.',
        'Swing it back high between your thighs.',
        'Snap your hips forward so it floats to chest height.',
        'Keep your grip as it swings down, and hinge when your arms meet your body.',
      ],
      keyPoints: [
        'The power comes from your hips; keep your arms loose and back flat.',
        'Clear the space ahead, and count each time the weight rises.',
      ],
    },
    'one-arm-dumbbell-rows': {
      steps: [
        'Put one hand and the same-side knee on a bench.',
        'Let the dumbbell hang from your other arm, back flat.',
        'Pull it toward your hip, then lower to a full stretch.',
      ],
      keyPoints: [
        'Keep your chest facing the floor instead of twisting open.',
        'Count each pull, and change arms after every set.',
      ],
    },
    'incline-dumbbell-press': {
      steps: [
        'Set a bench to about 30 degrees and sit with dumbbells on your thighs.',
        'Lie back, bringing them beside your upper chest.',
        'Press them up over your shoulders, then lower with control.',
      ],
      keyPoints: [
        'Angle your elbows about 45 degrees from your body.',
        'Bring the weights back to your thighs before sitting up.',
      ],
    },
    'triceps-pushdowns': {
      steps: [
        'Face a high pulley and hold the bar or rope at chest height.',
        'Push down until your elbows are completely straight.',
        'Let your hands rise to just above elbow level.',
      ],
      keyPoints: [
        'Pin your upper arms to your ribs.',
        'Don’t lean your body weight onto the handle.',
      ],
    },
    'seated-cable-rows': {
      steps: [
        'Sit with your feet braced and knees soft, holding the handle.',
        'Draw it to your navel as your shoulder blades come together.',
        'Extend your arms and let your shoulders glide forward.',
      ],
      keyPoints: [
        'Keep your torso nearly upright rather than rocking.',
        'Don’t let the weight stack touch down between reps.',
      ],
    },
    'hammer-curls': {
      steps: [
        'Let the dumbbells hang with your palms facing your thighs.',
        'Bend both elbows, keeping your thumbs on top.',
        'Stop just short of your shoulders and lower steadily.',
      ],
      keyPoints: [
        'Your palms face each other for the whole rep.',
        'Don’t let your elbows drift forward as you tire.',
      ],
    },
    'dumbbell-flyes': {
      steps: [
        'Lie on a bench with light dumbbells above your chest, palms in.',
        'Open your arms in a wide arc, elbows slightly bent.',
        'Bring them back together as if hugging a tree.',
      ],
      keyPoints: [
        'Go no lower than the level of your shoulders.',
        'Hold the same elbow bend so it doesn’t become a press.',
      ],
    },
    'leg-extensions': {
      steps: [
        'Adjust the seat so your knees line up with the machine’s pivot.',
        'Hook your lower shins behind the pad and hold the handles.',
        'Straighten your legs, pause, and lower slowly.',
      ],
      keyPoints: [
        'Lift smoothly instead of kicking the weight up.',
        'Reduce the load or range if your kneecaps ache.',
      ],
    },
    'lying-leg-curls': {
      steps: [
        'Lie face down with the roller just above your heels.',
        'Hold the handles and curl your heels toward your glutes.',
        'Resist the weight until your legs are almost straight.',
      ],
      keyPoints: [
        'Keep your hips pressed into the bench.',
        'Your kneecaps should sit just past the edge of the pad.',
      ],
    },
    'machine-chest-press': {
      steps: [
        'Set the seat so the handles are level with your mid-chest.',
        'Push them forward until your arms are nearly straight.',
        'Return slowly until your hands are just ahead of your chest.',
      ],
      keyPoints: [
        'Keep your shoulder blades against the backrest.',
        'Hold your elbows a little below shoulder height.',
      ],
    },
    'overhead-triceps-extensions': {
      steps: [
        'Cup one end of a dumbbell in both hands and lift it overhead.',
        'Bend your elbows to lower it behind your head.',
        'Straighten your arms toward the ceiling.',
      ],
      keyPoints: [
        'Keep your upper arms near your ears, and don’t arch your back.',
        'Check that any adjustable plates are locked tight.',
      ],
    },
    'reverse-flyes': {
      steps: [
        'Hinge well forward with light dumbbells hanging under your chest.',
        'Lift both arms out to the sides until level with your back.',
        'Lower them without raising your torso.',
      ],
      keyPoints: [
        'Reach wide, with only a slight bend in your elbows.',
        'Look at the floor and keep your spine long.',
      ],
    },
    'front-raises': {
      steps: [
        'Stand with the dumbbells resting on the front of your thighs.',
        'Lift both straight ahead, stopping at shoulder level.',
        'Lower them slowly along the same path.',
      ],
      keyPoints: [
        'Don’t thrust your hips to start the lift.',
        'Turn your thumbs up if your shoulders pinch.',
      ],
    },
    'skull-crushers': {
      steps: [
        'Lie on a bench, holding dumbbells above your shoulders, palms facing each other.',
        'Bend only your elbows to lower the weights beside your ears.',
        'Extend your arms again without flaring your elbows.',
      ],
      keyPoints: [
        'Start light and move slowly near your face.',
        'Tilt your upper arms back a little to ease your elbows.',
      ],
    },
    shrugs: {
      steps: [
        'Stand upright with the dumbbells hanging beside your legs.',
        'Lift your shoulders straight up toward your ears.',
        'Hold for a second, then let them down fully.',
      ],
      keyPoints: [
        'Go up and down; don’t roll your shoulders.',
        'Keep your arms straight and your head from poking forward.',
      ],
    },
    'farmers-carry': {
      steps: [
        'Squat between two heavy dumbbells and lift them with a flat back.',
        'Walk with short, even steps, turning slowly.',
        'Bend your knees to set them down before your grip fails.',
      ],
      keyPoints: [
        'Stay tall, and keep the weights from swinging into your legs.',
        'Pause the timer while you rest. Your carries add up.',
      ],
    },
    thrusters: {
      steps: [
        'Rest a dumbbell on each shoulder, elbows pointing forward.',
        'Squat down with your torso upright.',
        'Stand up fast and press the weights overhead in one motion.',
        'Return them to your shoulders to finish the rep.',
      ],
      keyPoints: [
        'Let your legs launch the weights before your arms push.',
        'Breathe out at the top without arching your back.',
      ],
    },
    'dumbbell-pullovers': {
      steps: [
        'Lie along a bench, holding one dumbbell over your chest in both hands.',
        'With soft elbows, lower it in an arc behind your head.',
        'Pull it back until it is above your breastbone.',
      ],
      keyPoints: [
        'Stop when your arms are beside your ears, or sooner if tight.',
        'Keep your ribs down, and grip the dumbbell firmly as it passes over your face.',
      ],
    },
  }),
};
