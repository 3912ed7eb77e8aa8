import type { CategoryText } from '../catalogText';

export const PILATES_TEXT: CategoryText<'pilates'> = {
  names: {
    hundred: 'The hundred',
    'roll-up': 'Roll-up',
    'single-leg-circles': 'Single-leg circles',
    'rolling-like-a-ball': 'Rolling like a ball',
    'single-leg-stretch': 'Single-leg stretch',
    'double-leg-stretch': 'Double-leg stretch',
    'pelvic-curl': 'Pelvic curl',
    'toe-taps': 'Toe taps',
    scissors: 'Scissors',
    teaser: 'Teaser',
    'spine-stretch-forward': 'Spine stretch forward',
    swan: 'Swan',
    'pilates-swimming': 'Pilates swimming',
    'side-kicks': 'Side-lying kicks',
    saw: 'Saw',
    mermaid: 'Mermaid',
    'spine-twist': 'Spine twist',
    'single-leg-kick': 'Single-leg kick',
    'double-leg-kick': 'Double-leg kick',
    'standing-roll-down': 'Standing roll-down',
    'leg-pull-front': 'Leg pull front',
    'roll-over': 'Roll-over',
  },
  searchAliases: {
    hundred: ['100'],
  },
  createHowTos: () => ({
    hundred: {
      steps: [
        'Lie back, curl your head and shoulders up, and lift your legs.',
        'Pump your straight arms up and down beside your hips.',
        'Breathe in for five pumps and out for five.',
      ],
      keyPoints: [
        'Bend your knees or rest your head if your back or neck tires.',
        'One full breath is one rep, so 10 reps make the hundred.',
      ],
    },
    'roll-up': {
      steps: [
        'Lie with your legs long and together, arms overhead.',
        'Bring your arms forward, nod, and peel your spine off the mat.',
        'Reach past your knees, keeping your back rounded.',
        'Roll down one vertebra at a time.',
      ],
      keyPoints: [
        'Keep your heels heavy and avoid using momentum.',
        'If you get stuck, bend your knees and hold your thighs.',
      ],
    },
    'single-leg-circles': {
      steps: [
        'Lie on your back and reach one leg toward the ceiling.',
        'Circle it across your body, down, out and back up.',
        'Circle the opposite way for the second half of the set.',
      ],
      keyPoints: [
        'Keep the circle small enough that your pelvis stays still.',
        'Each circle is one rep. Do one set per leg.',
      ],
    },
    'rolling-like-a-ball': {
      steps: [
        'Sit, hold your shins and balance with your feet off the mat.',
        'Breathe in and roll back as far as your shoulder blades.',
        'Breathe out and roll up to balance again.',
      ],
      keyPoints: [
        'Never roll onto your neck or head.',
        'Skip this if you have osteoporosis or a disc problem.',
      ],
    },
    'single-leg-stretch': {
      steps: [
        'On your back, lift your head and hug one knee in.',
        'Reach the other leg long, hovering above the mat.',
        'Switch legs, moving your hands to the other shin.',
      ],
      keyPoints: [
        'Your torso stays curled and still while your legs move.',
        'Count one for each knee you draw in.',
      ],
    },
    'double-leg-stretch': {
      steps: [
        'Lie curled up with your head lifted and both knees hugged in.',
        'Breathe in and reach your arms and legs in opposite directions.',
        'Breathe out, circle your arms around and gather your knees again.',
      ],
      keyPoints: [
        'Don’t let your head drop as your arms go back.',
        'Aim your legs higher to keep your lower back on the mat.',
      ],
    },
    'pelvic-curl': {
      steps: [
        'Lie with knees bent, feet parallel and arms resting by your sides.',
        'Breathe out, flatten your lower back and peel your hips upward.',
        'Breathe in at the top, resting on your shoulder blades.',
        'Roll down from your upper back to your tailbone.',
      ],
      keyPoints: [
        'Move through your spine bit by bit, not as one block.',
        'Keep your knees hip-width apart throughout.',
      ],
    },
    'toe-taps': {
      steps: [
        'Lie face up with knees over your hips and shins level.',
        'Lower one bent leg until your toes brush the mat.',
        'Float it back up and lower the other.',
      ],
      keyPoints: [
        'Move from the hip, keeping your knee bent and your back still.',
        'Each touch of the mat is one rep.',
      ],
    },
    scissors: {
      steps: [
        'Lie with both legs up and your head and shoulders lifted.',
        'Hold one calf and lower the other leg toward the mat.',
        'Draw the top leg gently toward you twice, then switch.',
      ],
      keyPoints: [
        'Hold your thigh instead if your hamstrings are tight.',
        'Every change of legs counts as one.',
      ],
    },
    teaser: {
      steps: [
        'Lie back with your legs extended at about 45 degrees.',
        'Reach toward your toes and roll up into a V.',
        'Balance with your chest lifted, then roll down, legs still raised.',
      ],
      keyPoints: [
        'Learn it with bent knees or your feet on the mat.',
        'Rise smoothly rather than throwing your arms.',
      ],
    },
    'spine-stretch-forward': {
      steps: [
        'Sit tall, legs mat-width apart and arms reaching ahead.',
        'Breathe out and curve forward from the top of your head.',
        'Breathe in and restack your spine from the bottom up.',
      ],
      keyPoints: [
        'Draw your belly back, as if rounding over a large ball.',
        'Sit on a cushion if you can’t start upright.',
      ],
    },
    swan: {
      steps: [
        'Lie face down with your palms beside your shoulders.',
        'Breathe in and lift your head, then chest, pressing lightly into your hands.',
        'Breathe out and lengthen back down to the mat.',
      ],
      keyPoints: [
        'Keep your abs drawn in and your pelvis grounded.',
        'Arch evenly along your spine, and stop before anything pinches.',
      ],
    },
    'pilates-swimming': {
      steps: [
        'Lie on your front and hover your arms, head and legs.',
        'Lift one arm and the opposite leg a little higher.',
        'Switch briskly back and forth, breathing evenly.',
      ],
      keyPoints: [
        'Keep your limbs long and your trunk from rolling.',
        'One beat on each side makes one rep.',
      ],
    },
    'side-kicks': {
      steps: [
        'Lie on your side, head supported and legs angled slightly forward.',
        'Lift your top leg to hip height and swing it forward.',
        'Sweep it back behind you, staying at the same height.',
      ],
      keyPoints: [
        'Keep your shoulders and hips stacked as the leg travels.',
        'Front and back is one rep. Turn over after each set.',
      ],
    },
    saw: {
      steps: [
        'Sit with your legs wide and arms out to the sides.',
        'Twist, then reach your front hand past the opposite little toe.',
        'Roll up, return to the center and twist the other way.',
      ],
      keyPoints: [
        'Both hips stay on the mat as you reach.',
        'Count one for each foot you reach toward.',
      ],
    },
    mermaid: {
      steps: [
        'Sit with both legs folded to one side.',
        'Put the hand farther from your feet on the mat.',
        'Sweep your other arm overhead, bending toward the supporting hand.',
        'Use your waist to come upright.',
      ],
      keyPoints: [
        'Sit cross-legged if folding your legs bothers your knees.',
        'Count each bend, and move your legs to the other side next set.',
      ],
    },
    'spine-twist': {
      steps: [
        'Sit upright with legs together and arms wide at shoulder height.',
        'Breathe out and rotate your ribs to one side, growing taller.',
        'Breathe in to face forward, then turn the other way.',
      ],
      keyPoints: [
        'Keep your hips still; your feet should stay side by side.',
        'Each turn and return is one rep.',
      ],
    },
    'single-leg-kick': {
      steps: [
        'Lie on your stomach, propped on your forearms with your chest lifted.',
        'Pulse one heel toward your glutes twice.',
        'Stretch that leg out as the other one bends.',
      ],
      keyPoints: [
        'Lift your belly so you don’t sink into your lower back.',
        'A double pulse with one leg is one rep.',
      ],
    },
    'double-leg-kick': {
      steps: [
        'Lie on your front, one cheek down, hands clasped behind your back.',
        'Kick both heels toward your glutes three times.',
        'Straighten your legs and lift your chest, reaching your hands back.',
        'Lower onto the other cheek.',
      ],
      keyPoints: [
        'Keep your hips pressed down during the kicks.',
        'Three kicks and one chest lift make one rep.',
      ],
    },
    'standing-roll-down': {
      steps: [
        'Stand with your feet under your hips and knees unlocked.',
        'Drop your chin and curl toward the floor, arms dangling.',
        'Take a breath at the bottom, then uncurl with your head last.',
      ],
      keyPoints: [
        'Keep your weight over the middle of your feet.',
        'Come up slowly to avoid getting dizzy.',
      ],
    },
    'leg-pull-front': {
      steps: [
        'From a straight-arm plank, lift one straight leg to hip height.',
        'Rock back through your supporting ankle, then forward again.',
        'Put the foot down and lift the other leg.',
      ],
      keyPoints: [
        'Raise the leg only as far as your pelvis stays level.',
        'Each leg lift counts as one.',
      ],
    },
    'roll-over': {
      steps: [
        'Lie with your arms pressing down and legs pointing up.',
        'Peel your hips up and take your legs overhead, parallel to the floor.',
        'Open your legs slightly and roll your spine slowly back down.',
      ],
      keyPoints: [
        'Rest on your shoulder blades, and never turn your head.',
        'Avoid it in pregnancy, or with osteoporosis, glaucoma, or neck or back problems.',
      ],
    },
  }),
};
