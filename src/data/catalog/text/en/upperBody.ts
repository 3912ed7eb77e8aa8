import type { CategoryText } from '../catalogText';

export const UPPER_BODY_TEXT: CategoryText<'upperBody'> = {
  names: {
    'push-ups': 'Push-ups',
    'knee-push-ups': 'Knee push-ups',
    'diamond-push-ups': 'Diamond push-ups',
    'pull-ups': 'Pull-ups',
    'dead-hang': 'Dead hang',
    'bench-dips': 'Bench dips',
    'pike-push-ups': 'Pike push-ups',
    'inverted-rows': 'Inverted rows',
    'chin-ups': 'Chin-ups',
    dips: 'Dips',
    'incline-push-ups': 'Incline push-ups',
    'wall-push-ups': 'Wall push-ups',
    'decline-push-ups': 'Decline push-ups',
    'wide-push-ups': 'Wide push-ups',
    'arm-circles': 'Arm circles',
    'band-pull-aparts': 'Band pull-aparts',
    'band-rows': 'Band rows',
    'plank-up-downs': 'Plank up-downs',
    'negative-pull-ups': 'Negative pull-ups',
    'face-pulls': 'Face pulls',
    'wall-angels': 'Wall angels',
    'prone-y-raises': 'Prone Y raises',
    'scapular-pull-ups': 'Scapular pull-ups',
    'band-external-rotations': 'Band external rotations',
    'hindu-push-ups': 'Hindu push-ups',
    'clap-push-ups': 'Clap push-ups',
    'wall-handstand': 'Wall handstand',
    'muscle-ups': 'Muscle-ups',
  },
  searchAliases: {
    'push-ups': ['Press-ups'],
    'knee-push-ups': ['Knee press-ups', 'Kneeling push-ups'],
    'diamond-push-ups': ['Diamond press-ups', 'Close-grip push-ups'],
    'dead-hang': ['Bar hang'],
    'bench-dips': ['Triceps dips', 'Chair dips'],
    'pike-push-ups': ['Pike press-ups'],
    'inverted-rows': ['Australian pull-ups'],
    'incline-push-ups': ['Incline press-ups'],
    'wall-push-ups': ['Wall press-ups'],
    'decline-push-ups': ['Decline press-ups'],
    'wide-push-ups': ['Wide press-ups'],
    'plank-up-downs': ['Commandos'],
    'band-external-rotations': ['Rotator cuff'],
    'hindu-push-ups': ['Hindu press-ups'],
    'clap-push-ups': ['Clap press-ups', 'Plyometric push-ups'],
  },
  createHowTos: () => ({
    'push-ups': {
      steps: [
        'Set your hands just outside your shoulders and step your feet back.',
        'Lower your chest until it is a fist above the floor.',
        'Press back up until your arms are straight.',
      ],
      keyPoints: [
        'Keep one line from head to heels.',
        'Point your elbows back, not out.',
      ],
    },
    'knee-push-ups': {
      steps: [
        'Kneel and walk your hands forward until your hips are straight.',
        'Bend your elbows and bring your chest down between your hands.',
        'Push the floor away, raising chest and hips together.',
      ],
      keyPoints: [
        'Stay straight from knees to shoulders, without folding at the hips.',
        'Cushion your knees with a mat or folded towel.',
      ],
    },
    'diamond-push-ups': {
      steps: [
        'In a straight-arm plank, join thumbs and index fingers under your chest.',
        'Lower your breastbone toward your hands, elbows brushing your ribs.',
        'Straighten your arms fully and squeeze your triceps.',
      ],
      keyPoints: [
        'Move your hands apart if your wrists or elbows hurt.',
        'Drop to your knees once your hips start to sag.',
      ],
    },
    'pull-ups': {
      steps: [
        'Hang with palms facing away, hands a little wider than your shoulders.',
        'Drive your elbows down until your chin clears the bar.',
        'Lower with control until your arms are straight again.',
      ],
      keyPoints: [
        'Keep your legs still: no kicking or swinging.',
        'Lead with your chest instead of craning your neck.',
        'Can’t do one yet? Start with negative pull-ups.',
      ],
    },
    'dead-hang': {
      steps: [
        'Grip a secure bar at shoulder width, thumbs wrapped around it.',
        'Ease your feet off the floor and hang on straight arms.',
        'Breathe slowly, and step down before your grip gives out.',
      ],
      keyPoints: [
        'Keep your toes on a box if your shoulders feel strained.',
        'Start with 15 seconds, step down, then pause the timer. Your hangs add up.',
      ],
    },
    'bench-dips': {
      steps: [
        'Sit on a stable bench and grip the edge beside your hips.',
        'Slide your hips off the front, knees bent and feet flat.',
        'Bend your elbows straight back, to 90 degrees at most.',
        'Push through your palms to rise.',
      ],
      keyPoints: [
        'Keep your back close enough to brush the bench.',
        'Don’t dip as low if the front of your shoulder pinches.',
      ],
    },
    'pike-push-ups': {
      steps: [
        'From a straight-arm plank, walk your feet in and lift your hips.',
        'Lower the top of your head just ahead of your fingertips.',
        'Press up and back until your arms frame your ears.',
      ],
      keyPoints: [
        'Hips stay high so that your shoulders do the work.',
        'Stop short of the floor; never put weight on your head.',
      ],
    },
    'inverted-rows': {
      steps: [
        'Lie under a fixed, waist-high bar and take an overhand grip.',
        'Dig in your heels and lift your hips until you are straight.',
        'Pull your chest to the bar, squeezing your shoulder blades.',
        'Let your arms straighten slowly.',
      ],
      keyPoints: [
        'Tighten your glutes so that your hips rise with your chest.',
        'A higher bar or bent knees makes it easier.',
      ],
    },
    'chin-ups': {
      steps: [
        'Take the bar at shoulder width with your palms facing you.',
        'Pull your elbows to your ribs and your chin over the bar.',
        'Take two seconds to return to a full hang.',
      ],
      keyPoints: [
        'Hold your feet slightly in front of you to prevent swinging.',
        'Don’t drop suddenly onto straight elbows.',
      ],
    },
    dips: {
      steps: [
        'Support yourself on parallel bars with straight arms.',
        'Lean slightly forward and lower until your upper arms are horizontal.',
        'Push down on the bars to return to the top.',
      ],
      keyPoints: [
        'Keep your shoulders down, away from your ears.',
        'Go only as deep as your shoulders allow without pain.',
      ],
    },
    'incline-push-ups': {
      steps: [
        'Place your hands on a bench that cannot slide.',
        'Walk your feet back until your body forms a straight slope.',
        'Bring your lower chest to the edge, then press away.',
      ],
      keyPoints: [
        'Reach the bench with your chest first, not your belly.',
        'Move to a lower surface as you get stronger.',
      ],
    },
    'wall-push-ups': {
      steps: [
        'Face a wall, a little more than an arm’s length away.',
        'Put your palms on it at chest height, shoulder-width apart.',
        'Bend your elbows until your nose nearly touches, then push back.',
      ],
      keyPoints: [
        'Lean in as one piece, from the ankles.',
        'Step farther back for more of a challenge.',
      ],
    },
    'decline-push-ups': {
      steps: [
        'Put your toes on a low bench and hands under your shoulders.',
        'Brace your abs and lower until your face nears the floor.',
        'Drive back up without letting your hips dip.',
      ],
      keyPoints: [
        'Master 15 regular push-ups before raising your feet.',
        'The higher the bench, the more your shoulders work.',
      ],
    },
    'wide-push-ups': {
      steps: [
        'In a straight-arm plank, move each hand out by one hand’s width.',
        'Turn your fingers slightly outward and lower until your chest stretches.',
        'Press up as if squeezing your hands toward each other.',
      ],
      keyPoints: [
        'Keep your hands level with your chest, not your head.',
        'Bring your hands closer if your shoulders feel strained.',
      ],
    },
    'arm-circles': {
      steps: [
        'Stand tall and reach your arms out to the sides.',
        'Draw small forward circles with both arms, gradually making them bigger.',
        'Reverse direction halfway through the set.',
      ],
      keyPoints: [
        'Move from the shoulders and keep your neck relaxed.',
        'One circle with both arms is one rep.',
      ],
    },
    'band-pull-aparts': {
      steps: [
        'Hold a light band in front of you at chest height.',
        'With straight arms, pull it apart until it touches your chest.',
        'Resist the band as your hands come back in.',
      ],
      keyPoints: [
        'Pinch your shoulder blades together without shrugging.',
        'Keep your ribs down instead of leaning back.',
      ],
    },
    'band-rows': {
      steps: [
        'Sit with legs extended and loop a band around your feet.',
        'Hold an end in each hand and sit up tall.',
        'Pull your hands to your lower ribs, pause, then release slowly.',
      ],
      keyPoints: [
        'Check that the band is undamaged and cannot slip off your feet.',
        'Bend your knees a little if your back rounds.',
      ],
    },
    'plank-up-downs': {
      steps: [
        'Begin in a forearm plank with your feet apart.',
        'Press up onto one hand, then the other.',
        'Return to your forearms, one arm at a time.',
      ],
      keyPoints: [
        'Keep your hips from rocking side to side.',
        'Up and down is one rep. Change the leading arm each time.',
      ],
    },
    'negative-pull-ups': {
      steps: [
        'Use a box to get your chin above the bar, palms away.',
        'Grip hard and take your feet off the box.',
        'Lower for three to five seconds until your arms are straight.',
        'Step back onto the box for the next rep.',
      ],
      keyPoints: [
        'Keep the same slow speed all the way down.',
        'End the set when you can no longer control the descent.',
      ],
    },
    'face-pulls': {
      steps: [
        'Tie an undamaged band securely at shoulder height and hold both ends.',
        'Step back until it is taut with your arms straight.',
        'Pull your hands beside your ears, elbows high and wide.',
        'Hold for a second, then reach forward again.',
      ],
      keyPoints: [
        'Finish with your knuckles pointing at the ceiling.',
        'Don’t push your head forward to meet the band.',
      ],
    },
    'wall-angels': {
      steps: [
        'Lean your back and head on a wall, feet slightly forward.',
        'Raise your arms against it with elbows bent like a goalpost.',
        'Slide them up overhead, then draw your elbows back down.',
      ],
      keyPoints: [
        'Stop before your lower back starts to arch.',
        'If your wrists don’t reach the wall, don’t force them.',
      ],
    },
    'prone-y-raises': {
      steps: [
        'Lie face down with your arms overhead in a Y, thumbs up.',
        'Lift both arms slightly, using the muscles around your shoulder blades.',
        'Hold for two seconds and set them down softly.',
      ],
      keyPoints: [
        'Your chest stays down and your eyes stay on the mat.',
        'Keep your elbows straight; a small lift is enough.',
      ],
    },
    'scapular-pull-ups': {
      steps: [
        'Hang from the bar and let your shoulders rise toward your ears.',
        'Pull your shoulder blades down so that your body lifts slightly.',
        'Pause at the top, then sink back slowly.',
      ],
      keyPoints: [
        'Your elbows stay straight from start to finish.',
        'Expect a small movement, felt below your armpits.',
      ],
    },
    'band-external-rotations': {
      steps: [
        'Tie a light, undamaged band securely at elbow height and stand side-on to it.',
        'Hold it in your far hand, elbow bent against your side.',
        'Rotate your forearm away from your belly, then return slowly.',
      ],
      keyPoints: [
        'Hold a rolled towel between your elbow and your ribs.',
        'Count each outward turn, and switch arms after each set.',
      ],
    },
    'hindu-push-ups': {
      steps: [
        'Start on hands and feet with your hips high, feet wide.',
        'Bend your elbows and swoop your chest forward, close to the floor.',
        'Straighten your arms and lift your chest, hips low.',
        'Push your hips back up to finish the rep.',
      ],
      keyPoints: [
        'Make it one smooth arc, breathing in as you dive.',
        'Squeeze your glutes in the arch to support your lower back.',
      ],
    },
    'clap-push-ups': {
      steps: [
        'From a firm straight-arm plank, lower your chest quickly.',
        'Push hard enough for your hands to leave the floor, and clap.',
        'Land with soft elbows and reset your plank.',
      ],
      keyPoints: [
        'Build up to 20 strict push-ups first, and warm up your wrists.',
        'Learn the takeoff and landing before adding the clap.',
      ],
    },
    'wall-handstand': {
      steps: [
        'Start in a straight-arm plank with your heels touching a wall.',
        'Walk your feet up it as your hands move closer.',
        'Push tall through straight arms and hold, breathing steadily.',
        'Walk back down while you still have strength to spare.',
      ],
      keyPoints: [
        'Skip it if you have high blood pressure, glaucoma or wrist pain.',
        'Hold 10 to 20 seconds, come down, then pause the timer. The holds add up.',
      ],
    },
    'muscle-ups': {
      steps: [
        'Hang with an overhand grip and start a small forward swing.',
        'As you swing back, pull the bar explosively toward your lower ribs.',
        'Lean your chest over the bar and press to straight arms.',
        'Reverse the path to a controlled hang.',
      ],
      keyPoints: [
        'Work up to 10 strict pull-ups and dips first.',
        'Bring both elbows over together, never one at a time.',
      ],
    },
  }),
};
