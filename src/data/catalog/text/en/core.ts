import type { CategoryText } from '../catalogText';

export const CORE_TEXT: CategoryText<'core'> = {
  names: {
    plank: 'Plank',
    crunches: 'Crunches',
    'sit-ups': 'Sit-ups',
    'leg-raises': 'Leg raises',
    'side-plank': 'Side plank',
    'bicycle-crunches': 'Bicycle crunches',
    'russian-twists': 'Russian twists',
    'dead-bugs': 'Dead bugs',
    'bird-dogs': 'Bird dogs',
    'reverse-crunches': 'Reverse crunches',
    supermans: 'Supermans',
    'flutter-kicks': 'Flutter kicks',
    'v-ups': 'V-ups',
    'shoulder-taps': 'Shoulder taps',
    'hollow-hold': 'Hollow hold',
    'heel-touches': 'Heel touches',
    'toe-touches': 'Lying toe touches',
    'ab-wheel-rollouts': 'Ab wheel rollouts',
    'hanging-knee-raises': 'Hanging knee raises',
    'seated-knee-tucks': 'Seated knee tucks',
    'side-plank-hip-lifts': 'Side plank hip lifts',
    'standing-side-crunches': 'Standing side crunches',
    'back-extensions': 'Back extensions',
    'bear-plank': 'Bear plank',
    'reverse-plank': 'Reverse plank',
    'pallof-press': 'Pallof press',
    'toes-to-bar': 'Toes-to-bar',
    'l-sit': 'L-sit',
  },
  searchAliases: {
    crunches: ['Abs'],
    'sit-ups': ['Abs'],
    'v-ups': ['Jackknives'],
    'hollow-hold': ['Hollow body'],
    'ab-wheel-rollouts': ['Ab roller'],
    'back-extensions': ['Hyperextensions'],
  },
  createHowTos: () => ({
    plank: {
      steps: [
        'Place your forearms on the mat, elbows under your shoulders.',
        'Step your feet back until your body is one straight line.',
        'Tighten your abs and glutes, and keep breathing as you hold.',
      ],
      keyPoints: [
        'Come down as soon as your hips sag.',
        'Pause the timer to rest. Three 20-second holds add up to a minute.',
      ],
    },
    crunches: {
      steps: [
        'Lie on your back with knees bent, hands on your thighs.',
        'Breathe out and curl your shoulder blades up, reaching toward your knees.',
        'Uncurl slowly until your head is just above the mat.',
      ],
      keyPoints: [
        'Leave a fist of space between chin and chest.',
        'Your lower back stays on the floor.',
      ],
    },
    'sit-ups': {
      steps: [
        'Lie back with knees bent, feet flat and arms crossed.',
        'Curl your head, shoulders and back up until you are sitting.',
        'Roll down the same way, without dropping.',
      ],
      keyPoints: [
        'Don’t jerk your neck to get started.',
        'Switch to crunches if your lower back aches.',
      ],
    },
    'leg-raises': {
      steps: [
        'Lie flat with your legs together and palms beside your hips.',
        'Raise your legs until they point at the ceiling.',
        'Lower them slowly, stopping before your heels touch.',
      ],
      keyPoints: [
        'Go only as low as you can without arching your back.',
        'Bend your knees to lighten the load.',
      ],
    },
    'side-plank': {
      steps: [
        'Lie on your side, propped on an elbow directly under your shoulder.',
        'Stack your feet and lift your hips into a straight line.',
        'Hold, pushing the floor away with your forearm.',
      ],
      keyPoints: [
        'Put your bottom knee down for an easier version.',
        'Time one side per set. Pause to rest; shorter holds add up.',
      ],
    },
    'bicycle-crunches': {
      steps: [
        'Lie back with knees raised and fingertips behind your ears.',
        'Turn one shoulder toward the opposite knee, extending the other leg.',
        'Pedal smoothly through to the other side.',
      ],
      keyPoints: [
        'Twist from your ribs rather than pulling on your head.',
        'Each twist is one rep, so both sides make two.',
      ],
    },
    'russian-twists': {
      steps: [
        'Sit with knees bent and lean back until your abs engage.',
        'Clasp your hands and turn your chest to one side.',
        'Turn through the middle to the other side.',
      ],
      keyPoints: [
        'Keep your spine long; lift your feet only if it stays that way.',
        'Count one for each side you turn to.',
      ],
    },
    'dead-bugs': {
      steps: [
        'Lie face up, arms pointing at the ceiling and knees above your hips.',
        'Slowly lower one arm overhead while extending the opposite leg.',
        'Bring them back and repeat with the other pair.',
      ],
      keyPoints: [
        'Breathe out as you reach, keeping your lower back down.',
        'Each reach and return is one rep.',
      ],
    },
    'bird-dogs': {
      steps: [
        'Start on hands and knees, looking at the floor.',
        'Reach one arm forward and the opposite leg back.',
        'Hold for a breath, return, and change sides.',
      ],
      keyPoints: [
        'Stay level enough to balance a cup on your lower back.',
        'Count every reach, left or right, as one.',
      ],
    },
    'reverse-crunches': {
      steps: [
        'Lie with your arms by your sides and bent knees lifted.',
        'Curl your hips off the mat, bringing your knees toward your chest.',
        'Set your hips down slowly, keeping your feet in the air.',
      ],
      keyPoints: [
        'Roll your pelvis up instead of swinging your legs.',
        'Keep your weight off your neck.',
      ],
    },
    supermans: {
      steps: [
        'Lie on your stomach with your arms stretched overhead.',
        'Raise your arms, chest and legs a little off the floor.',
        'Stay there for two seconds, then relax down.',
      ],
      keyPoints: [
        'Reach for length rather than height.',
        'Look down so your neck follows the line of your spine.',
      ],
    },
    'flutter-kicks': {
      steps: [
        'Lie on your back and tuck your hands under your hips.',
        'Lift both straight legs a short way off the mat.',
        'Kick them up and down in small, quick, alternating beats.',
      ],
      keyPoints: [
        'Raise your legs higher if your back starts to arch.',
        'A left kick plus a right kick is one rep.',
      ],
    },
    'v-ups': {
      steps: [
        'Stretch out on your back, arms overhead and legs together.',
        'Lift your legs and torso at once, reaching for your feet.',
        'Lower your legs and torso together, under control.',
      ],
      keyPoints: [
        'Balance on your hips for a moment at the top.',
        'Tuck your knees if straight legs strain your back.',
      ],
    },
    'shoulder-taps': {
      steps: [
        'Hold a straight-arm plank with your feet wider than your hips.',
        'Lift one hand and touch the opposite shoulder.',
        'Put it down softly and tap with the other hand.',
      ],
      keyPoints: [
        'Go slowly enough that your hips don’t sway.',
        'Every tap counts as one.',
      ],
    },
    'hollow-hold': {
      steps: [
        'Lie face up and press your lower back into the mat.',
        'Lift your shoulders and straight legs into a shallow curve.',
        'Reach your arms past your ears and hold.',
      ],
      keyPoints: [
        'If your back lifts, bend your knees and bring your arms forward.',
        'Hold 15 seconds, lie back down, then pause the timer. The holds add up.',
      ],
    },
    'heel-touches': {
      steps: [
        'Lie with knees bent and feet flat, a little apart.',
        'Lift your shoulders and hover your arms by your sides.',
        'Bend sideways to touch one heel, then the other.',
      ],
      keyPoints: [
        'Move from your waist and keep your neck relaxed.',
        'Count each heel you touch.',
      ],
    },
    'toe-touches': {
      steps: [
        'Lie on your back and point both legs at the ceiling.',
        'Curl your upper back off the mat, reaching for your toes.',
        'Lower your shoulders while your legs stay up.',
      ],
      keyPoints: [
        'Reaching your shins is fine; the lift is what matters.',
        'Keep your legs still rather than pulling them toward you.',
      ],
    },
    'ab-wheel-rollouts': {
      steps: [
        'Kneel on a pad and hold the wheel under your shoulders.',
        'Tuck your tailbone and roll forward, letting your hips follow.',
        'Stop before your back sags, then pull back with your abs.',
      ],
      keyPoints: [
        'Face a wall so it limits the distance while learning.',
        'Any pinch in your lower back means you went too far.',
      ],
    },
    'hanging-knee-raises': {
      steps: [
        'Hang from a bar with your legs together and still.',
        'Draw your knees above hip height, curling your pelvis upward.',
        'Straighten your legs slowly beneath you.',
      ],
      keyPoints: [
        'Let any swing settle before the next rep.',
        'Pull down slightly on the bar to steady your shoulders.',
      ],
    },
    'seated-knee-tucks': {
      steps: [
        'Sit with your hands behind you and your feet off the floor.',
        'Lean back as you stretch your legs out in front.',
        'Bring your knees and chest back toward each other.',
      ],
      keyPoints: [
        'Use your hands for balance, not to push.',
        'Extend only partway if you feel it in your back.',
      ],
    },
    'side-plank-hip-lifts': {
      steps: [
        'Come into a side plank on your forearm, top hand on your hip.',
        'Dip your bottom hip until it nearly meets the mat.',
        'Lift it as high as you can, using your waist.',
      ],
      keyPoints: [
        'Move straight up and down without rolling your chest forward.',
        'Down and up is one rep. Change sides each set.',
      ],
    },
    'standing-side-crunches': {
      steps: [
        'Stand with feet apart and hands lightly behind your head.',
        'Lift one knee out sideways and lower the same-side elbow toward it.',
        'Straighten up and repeat on the other side.',
      ],
      keyPoints: [
        'Bend directly sideways, as if between two walls.',
        'Each knee lift is one rep.',
      ],
    },
    'back-extensions': {
      steps: [
        'Set the pad just below your hip bones and secure your ankles.',
        'Cross your arms and fold forward from the hips.',
        'Raise your torso until it lines up with your legs.',
      ],
      keyPoints: [
        'Don’t swing up or arch past that straight line.',
        'Use body weight alone until 15 reps feel smooth.',
      ],
    },
    'bear-plank': {
      steps: [
        'Get on all fours and tuck your toes under.',
        'Press into your hands and hover your knees just off the mat.',
        'Stay there with your back as flat as a tabletop.',
      ],
      keyPoints: [
        'Keep your knees under your hips and your hips low.',
        'Pause the timer whenever you rest your knees. Hovering time adds up.',
      ],
    },
    'reverse-plank': {
      steps: [
        'Sit with legs straight and hands behind your hips, fingers forward.',
        'Push through palms and heels to lift your hips high.',
        'Hold with your chest open, looking at the ceiling.',
      ],
      keyPoints: [
        'Don’t let your head fall back; bend your knees if needed.',
        'When your hips drop, sit down and pause the timer. Short holds add up.',
      ],
    },
    'pallof-press': {
      steps: [
        'Tie an undamaged band securely at chest height and stand side-on to it.',
        'Hold it at your breastbone with both hands, under tension.',
        'Press it straight ahead, hold two seconds, and bring it back.',
      ],
      keyPoints: [
        'Don’t let the band turn your shoulders or hips.',
        'Count each press, and face the other way next set.',
      ],
    },
    'toes-to-bar': {
      steps: [
        'Hang with a firm overhand grip, slightly wider than your shoulders.',
        'Press down on the bar and lift your toes to touch it.',
        'Lower your legs with your abs still tight.',
      ],
      keyPoints: [
        'Get comfortable with hanging knee raises first.',
        'Finish the set before your grip starts to slip.',
      ],
    },
    'l-sit': {
      steps: [
        'Press up on parallel bars with straight arms and shoulders down.',
        'Raise your legs in front until they are level with your hips.',
        'Hold with your thighs tight and toes pointed.',
      ],
      keyPoints: [
        'Begin with tucked knees, then extend one leg at a time.',
        'Ten seconds is a good hold. Pause the timer between tries; they add up.',
      ],
    },
  }),
};
