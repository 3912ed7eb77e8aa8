import type { CategoryText } from '../catalogText';

export const LOWER_BODY_TEXT: CategoryText<'lowerBody'> = {
  names: {
    squats: 'Squats',
    lunges: 'Lunges',
    'glute-bridges': 'Glute bridges',
    'calf-raises': 'Calf raises',
    'reverse-lunges': 'Reverse lunges',
    'bulgarian-split-squats': 'Bulgarian split squats',
    'sumo-squats': 'Sumo squats',
    'jump-squats': 'Jump squats',
    'side-lunges': 'Side lunges',
    'step-ups': 'Step-ups',
    'donkey-kicks': 'Donkey kicks',
    'side-lying-leg-raises': 'Side-lying leg raises',
    'walking-lunges': 'Walking lunges',
    'single-leg-glute-bridges': 'Single-leg glute bridges',
    'fire-hydrants': 'Fire hydrants',
    clamshells: 'Clamshells',
    'single-leg-deadlifts': 'Single-leg deadlifts',
    'sit-to-stands': 'Sit-to-stands',
    'good-mornings': 'Good mornings',
    'jumping-lunges': 'Jumping lunges',
    'curtsy-lunges': 'Curtsy lunges',
    'lateral-band-walks': 'Lateral band walks',
    'pistol-squats': 'Pistol squats',
    'inner-thigh-lifts': 'Inner thigh lifts',
    'leg-swings': 'Leg swings',
    'standing-leg-curls': 'Standing leg curls',
    'single-leg-balance': 'Single-leg balance',
    'tibialis-raises': 'Tibialis raises',
    'sliding-leg-curls': 'Sliding leg curls',
    'nordic-curls': 'Nordic curls',
  },
  searchAliases: {
    'glute-bridges': ['Hip raises'],
    'calf-raises': ['Heel raises'],
    'jump-squats': ['Squat jumps'],
    'side-lunges': ['Lateral lunges'],
    'donkey-kicks': ['Glute kickbacks'],
    'single-leg-deadlifts': ['Single-leg RDL'],
    'sit-to-stands': ['Chair squats'],
    'pistol-squats': ['Single-leg squats'],
  },
  createHowTos: () => ({
    squats: {
      steps: [
        'Stand with your feet shoulder-width apart, toes turned slightly out.',
        'Sit down and back until your thighs are about horizontal.',
        'Push through your whole foot to stand tall.',
      ],
      keyPoints: [
        'Let your knees follow the direction of your toes.',
        'Keep your heels down and your chest up.',
      ],
    },
    lunges: {
      steps: [
        'Stand with feet hip-width apart and take a long step forward.',
        'Bend both knees until the back one hovers above the floor.',
        'Push off your front foot to return, then change legs.',
      ],
      keyPoints: [
        'Keep your front knee from falling inward.',
        'Each lunge is one rep, so left and right make two.',
      ],
    },
    'glute-bridges': {
      steps: [
        'Lie on your back, knees bent and heels near your hips.',
        'Press through your heels until knees, hips and shoulders line up.',
        'Squeeze your glutes for a second, then lower.',
      ],
      keyPoints: [
        'Lift with your hips, not by arching your back.',
        'If your hamstrings cramp, bring your feet closer.',
      ],
    },
    'calf-raises': {
      steps: [
        'Stand with your feet parallel, one hand on a wall if you feel unsteady.',
        'Rise as high as you can onto the balls of your feet.',
        'Pause, then take two seconds to lower your heels.',
      ],
      keyPoints: [
        'Press through your big toes so your ankles don’t roll out.',
        'Don’t bounce out of the bottom.',
      ],
    },
    'reverse-lunges': {
      steps: [
        'From standing, step one foot well back onto its toes.',
        'Drop the back knee toward the floor, front shin nearly upright.',
        'Drive through your front heel to stand, then swap legs.',
      ],
      keyPoints: [
        'Keep most of your weight on the front leg.',
        'Count one every time you stand back up.',
      ],
    },
    'bulgarian-split-squats': {
      steps: [
        'Stand a stride from a bench, facing away, and rest one foot on it behind you.',
        'Lower your back knee until your front thigh is nearly horizontal.',
        'Stand up by pushing through your front foot.',
      ],
      keyPoints: [
        'If your front heel lifts, move that foot farther forward.',
        'Count every rep on one leg, and switch legs each set.',
      ],
    },
    'sumo-squats': {
      steps: [
        'Take a wide stance and turn your toes out comfortably.',
        'Sink your hips straight down between your heels.',
        'Rise by squeezing your inner thighs and glutes.',
      ],
      keyPoints: [
        'Press your knees outward, in line with your feet.',
        'Stay more upright than in a regular squat.',
      ],
    },
    'jump-squats': {
      steps: [
        'Drop into a half squat with your arms behind you.',
        'Swing your arms up and jump as high as you can.',
        'Land on the balls of your feet and sink into the next squat.',
      ],
      keyPoints: [
        'A good landing is a quiet one.',
        'Rest when your knees start to drift together.',
      ],
    },
    'side-lunges': {
      steps: [
        'Take a big step to one side, toes pointing forward.',
        'Sit back over that foot while your other leg stays straight.',
        'Push back to the middle and go the other way.',
      ],
      keyPoints: [
        'Both soles stay flat on the floor.',
        'Each step out and back counts as one.',
      ],
    },
    'step-ups': {
      steps: [
        'Plant your whole foot on a sturdy step, knee height or lower.',
        'Lean slightly forward and push through that foot to stand on top.',
        'Step down slowly and lead with the other foot next.',
      ],
      keyPoints: [
        'Let the top leg lift you; don’t spring off the floor.',
        'Count one each time you reach the top.',
      ],
    },
    'donkey-kicks': {
      steps: [
        'Get on all fours with your back flat.',
        'Keeping the knee bent, press one sole toward the ceiling.',
        'Stop when your thigh is level with your back, then lower.',
      ],
      keyPoints: [
        'Tighten your abs so your lower back doesn’t dip.',
        'Each kick is one rep. Use the other leg next set.',
      ],
    },
    'side-lying-leg-raises': {
      steps: [
        'Lie on your side, head on your arm and bottom knee bent.',
        'Raise your straight top leg to about 45 degrees.',
        'Bring it down slowly without letting it rest.',
      ],
      keyPoints: [
        'Lead with the heel and keep your toes facing forward.',
        'Count each lift, and roll over after every set.',
      ],
    },
    'walking-lunges': {
      steps: [
        'Find a clear path and stride forward into a lunge.',
        'Lower until both knees are near right angles.',
        'Rise and bring your back leg through into the next stride.',
      ],
      keyPoints: [
        'Keep your feet hip-width apart, as if on two rails.',
        'Every stride counts as one rep.',
      ],
    },
    'single-leg-glute-bridges': {
      steps: [
        'Lie back with knees bent, then extend one leg in the air.',
        'Push through the planted heel to raise your hips.',
        'Hold briefly and lower until you just touch the mat.',
      ],
      keyPoints: [
        'Keep both hip bones at the same height.',
        'Count each lift on one leg; change legs between sets.',
      ],
    },
    'fire-hydrants': {
      steps: [
        'Kneel with hands under your shoulders and knees under your hips.',
        'Lift one bent knee out to the side.',
        'Pause at your highest point and bring it back in.',
      ],
      keyPoints: [
        'Keep both elbows straight so you don’t lean away.',
        'Out and in is one rep. Switch sides each set.',
      ],
    },
    clamshells: {
      steps: [
        'Lie on your side with knees bent and stacked.',
        'Keep your feet together and open your top knee.',
        'Close it slowly, feeling the side of your hip work.',
      ],
      keyPoints: [
        'Stop before your pelvis rolls backward.',
        'Count each opening, and turn over for the next set.',
      ],
    },
    'single-leg-deadlifts': {
      steps: [
        'Balance on one leg with the knee slightly bent.',
        'Tip forward from the hip as your free leg reaches behind you.',
        'When your hamstring stretches, squeeze your glute to stand.',
      ],
      keyPoints: [
        'Point your back toes at the floor to keep your hips square.',
        'Count each return to standing, and switch legs each set.',
      ],
    },
    'sit-to-stands': {
      steps: [
        'Sit near the front of a firm chair, feet just behind your knees.',
        'Reach your arms forward, lean in and stand all the way up.',
        'Send your hips back and sit down gently.',
      ],
      keyPoints: [
        'Put the chair against a wall so it cannot slide.',
        'Push on your thighs at first if you need help.',
      ],
    },
    'good-mornings': {
      steps: [
        'Stand with soft knees and your arms crossed over your chest.',
        'Push your hips back and bow forward with a long spine.',
        'Bring your hips forward to come upright.',
      ],
      keyPoints: [
        'Go only as low as you can with a flat back.',
        'Feel the stretch behind your thighs, not in your spine.',
      ],
    },
    'jumping-lunges': {
      steps: [
        'Start in a lunge with your chest upright.',
        'Jump straight up and swap legs in the air.',
        'Absorb the landing by sinking into a lunge on the other side.',
      ],
      keyPoints: [
        'Find your balance before jumping again, back knee off the floor.',
        'Count every landing as one.',
      ],
    },
    'curtsy-lunges': {
      steps: [
        'From standing, step one foot diagonally behind the other.',
        'Bend both knees, keeping your hips facing forward.',
        'Press through the front foot to return, and alternate.',
      ],
      keyPoints: [
        'Take a smaller step if your front knee twists or aches.',
        'One curtsy on either side is one rep.',
      ],
    },
    'lateral-band-walks': {
      steps: [
        'Put a loop band above your knees and squat a little.',
        'Step sideways against the band, then follow with the other foot.',
        'Travel one way for half the set, then come back.',
      ],
      keyPoints: [
        'Keep your feet far enough apart that the band stays taut.',
        'A step out plus the following step is one rep.',
      ],
    },
    'pistol-squats': {
      steps: [
        'Stand on one foot, with your arms and other leg reaching forward.',
        'Squat as low as you can control, heel on the floor.',
        'Stand up without putting the free foot down.',
      ],
      keyPoints: [
        'Learn it by sitting onto a bench or holding a door frame.',
        'Count each squat, and give each leg its own set.',
      ],
    },
    'inner-thigh-lifts': {
      steps: [
        'Lie on your side and plant your top foot in front of you.',
        'Straighten the bottom leg and lift it off the mat.',
        'Lower it until it almost touches, then lift again.',
      ],
      keyPoints: [
        'The range is small; don’t roll back to get higher.',
        'One lift is one rep. Change sides after each set.',
      ],
    },
    'leg-swings': {
      steps: [
        'Stand side-on to a wall with one hand on it.',
        'Swing one leg forward and back like a pendulum.',
        'Let the swing grow as your hip loosens.',
      ],
      keyPoints: [
        'Stay tall, without arching your back or forcing the height.',
        'Forward and back is one rep. Switch legs each set.',
      ],
    },
    'standing-leg-curls': {
      steps: [
        'Hold the back of a chair and shift onto one leg.',
        'Bend the other knee to bring your heel toward your glutes.',
        'Squeeze at the top and lower your foot slowly.',
      ],
      keyPoints: [
        'Keep your knees side by side throughout.',
        'Count each curl, and work the other leg next set.',
      ],
    },
    'single-leg-balance': {
      steps: [
        'Stand within reach of a wall or counter.',
        'Lift one foot and keep your standing knee soft.',
        'Fix your eyes on one spot and stay as still as possible.',
      ],
      keyPoints: [
        'Wobbling trains your ankle; tap a toe down when you need to.',
        'Time one leg per set, then change.',
      ],
    },
    'tibialis-raises': {
      steps: [
        'Lean back on a wall with your heels a short step out.',
        'With straight knees, pull your toes up toward your shins.',
        'Lower the front of your feet without slapping the floor.',
      ],
      keyPoints: [
        'Wear shoes that grip so your heels don’t slide.',
        'Move your feet closer to the wall to make it easier.',
      ],
    },
    'sliding-leg-curls': {
      steps: [
        'Lie face up on a smooth floor, knees bent, heels on a towel.',
        'Lift your hips and slide your heels slowly away.',
        'Drag them back in, keeping your hips off the floor.',
      ],
      keyPoints: [
        'Shorten the slide if your hamstrings begin to cramp.',
        'To make it easier, rest your hips before pulling back in.',
      ],
    },
    'nordic-curls': {
      steps: [
        'Kneel on padding with your ankles firmly anchored or held.',
        'Lean forward as slowly as possible, straight from knees to head.',
        'Catch yourself with your hands and push back to kneeling.',
      ],
      keyPoints: [
        'Begin with a short range, and expect sore hamstrings afterward.',
        'In your goal, choose only one or two training days, with at least two rest days between.',
      ],
    },
  }),
};
