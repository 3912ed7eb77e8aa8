import type { CategoryText } from '../catalogText';

export const YOGA_TEXT: CategoryText<'yoga'> = {
  names: {
    'sun-salutation': 'Sun salutation',
    'downward-dog': 'Downward dog',
    'childs-pose': 'Child’s pose',
    'cat-cow': 'Cat-cow',
    'cobra-pose': 'Cobra pose',
    'warrior-1': 'Warrior I',
    'warrior-2': 'Warrior II',
    'tree-pose': 'Tree pose',
    'triangle-pose': 'Triangle pose',
    'standing-forward-fold': 'Standing forward fold',
    'low-lunge': 'Low lunge',
    'pigeon-pose': 'Pigeon pose',
    'chair-pose': 'Chair pose',
    'bridge-pose': 'Bridge pose',
    'seated-forward-fold': 'Seated forward fold',
    'butterfly-pose': 'Butterfly pose',
    'boat-pose': 'Boat pose',
    'upward-dog': 'Upward dog',
    'warrior-3': 'Warrior III',
    'extended-side-angle': 'Extended side angle',
    'supine-twist': 'Supine twist',
    'happy-baby': 'Happy baby',
    'camel-pose': 'Camel pose',
    'bow-pose': 'Bow pose',
    'legs-up-the-wall': 'Legs up the wall',
    'easy-pose': 'Easy pose',
    'corpse-pose': 'Savasana',
  },
  searchAliases: {
    'sun-salutation': ['Surya Namaskar'],
    'downward-dog': ['Adho Mukha Svanasana', 'Downward-facing dog'],
    'childs-pose': ['Balasana'],
    'cat-cow': ['Marjaryasana Bitilasana'],
    'cobra-pose': ['Bhujangasana'],
    'warrior-1': ['Virabhadrasana I', 'Warrior 1'],
    'warrior-2': ['Virabhadrasana II', 'Warrior 2'],
    'tree-pose': ['Vrksasana', 'Vrikshasana'],
    'triangle-pose': ['Utthita Trikonasana'],
    'standing-forward-fold': ['Uttanasana', 'Standing forward bend'],
    'low-lunge': ['Anjaneyasana'],
    'pigeon-pose': ['Eka Pada Rajakapotasana'],
    'chair-pose': ['Utkatasana'],
    'bridge-pose': ['Setu Bandha Sarvangasana', 'Setu Bandhasana'],
    'seated-forward-fold': ['Paschimottanasana', 'Seated forward bend'],
    'butterfly-pose': ['Baddha Konasana', 'Bound angle pose'],
    'boat-pose': ['Navasana'],
    'upward-dog': ['Urdhva Mukha Svanasana', 'Upward-facing dog'],
    'warrior-3': ['Virabhadrasana III', 'Warrior 3'],
    'extended-side-angle': ['Utthita Parsvakonasana'],
    'supine-twist': ['Jathara Parivartanasana', 'Supta Matsyendrasana'],
    'happy-baby': ['Ananda Balasana'],
    'camel-pose': ['Ustrasana'],
    'bow-pose': ['Dhanurasana'],
    'legs-up-the-wall': ['Viparita Karani'],
    'easy-pose': ['Sukhasana', 'Meditation'],
    'corpse-pose': ['Corpse pose', 'Shavasana'],
  },
  createHowTos: () => ({
    'sun-salutation': {
      steps: [
        'Breathe in and reach overhead, then breathe out and fold forward.',
        'Lift halfway, step back to a plank and lower to the mat.',
        'Inhale and lift into cobra, then exhale into downward dog.',
        'Step forward, rise with arms overhead and bring your palms to your chest.',
      ],
      keyPoints: [
        'Let your breath set the pace of each movement.',
        'The whole sequence is one rep. Alternate the foot that steps first.',
      ],
    },
    'downward-dog': {
      steps: [
        'From all fours, spread your fingers and tuck your toes.',
        'Lift your hips up and back into an upside-down V.',
        'Let your heels sink and your head hang between your arms.',
      ],
      keyPoints: [
        'Bend your knees; a long back matters more than straight legs.',
        'To rest, kneel down, pause the timer and take child’s pose. Your holds add up.',
        'Skip this pose if you have glaucoma or uncontrolled high blood pressure.',
      ],
    },
    'childs-pose': {
      steps: [
        'Kneel with your big toes touching and knees comfortably apart.',
        'Sit back toward your heels and walk your hands forward.',
        'Rest your forehead down and breathe into your back.',
      ],
      keyPoints: [
        'Put a cushion behind your knees if they feel tight.',
        'Let your jaw and shoulders soften with each breath out.',
      ],
    },
    'cat-cow': {
      steps: [
        'Come to hands and knees with your wrists under your shoulders.',
        'Breathe in, lower your belly and lift your chest and tailbone.',
        'Breathe out, round your back and let your head drop.',
      ],
      keyPoints: [
        'Start each wave at the pelvis and let your neck follow gently.',
        'One arch plus one rounding is one rep.',
      ],
    },
    'cobra-pose': {
      steps: [
        'Lie on your belly with your hands beside your chest.',
        'Press the tops of your feet down and lift your chest.',
        'Stay there with elbows bent and tucked in, hips on the mat.',
      ],
      keyPoints: [
        'Let your back lift you, and come lower if it pinches.',
        'After a few breaths, lower down and pause the timer. Time in the pose adds up.',
      ],
    },
    'warrior-1': {
      steps: [
        'Step one foot far back and plant it, turned out slightly.',
        'Bend your front knee and turn your chest to face forward.',
        'Raise both arms overhead and breathe steadily.',
      ],
      keyPoints: [
        'Shorten your stance if your back heel lifts.',
        'Time one side per set. Pause when your legs tire; the holds add up.',
      ],
    },
    'warrior-2': {
      steps: [
        'Stand with feet wide and turn one foot out 90 degrees.',
        'Bend that knee until it is above the ankle.',
        'Stretch your arms out level and gaze over your front hand.',
      ],
      keyPoints: [
        'Keep your torso centered and your knee in line with your toes.',
        'Give each side its own set. Pause to rest; your holds add up.',
      ],
    },
    'tree-pose': {
      steps: [
        'Shift onto one foot and turn the other knee outward.',
        'Place the free foot on the calf or inner thigh of your standing leg.',
        'Join your palms at your chest or overhead, eyes on one point.',
      ],
      keyPoints: [
        'Rest your foot above or below the knee, never on it.',
        'Stand on one leg for a set, then on the other.',
      ],
    },
    'triangle-pose': {
      steps: [
        'Take a wide stance, front foot turned out and arms spread.',
        'Reach out over your straight front leg and rest your hand on the shin.',
        'Point your other arm at the ceiling and open your chest.',
      ],
      keyPoints: [
        'Keep both sides of your waist long and your front knee unlocked.',
        'Hold one side for a set, and switch for the next.',
      ],
    },
    'standing-forward-fold': {
      steps: [
        'Stand with feet hip-width apart and bend your knees a little.',
        'Fold from your hips, resting your hands on your shins or the floor.',
        'Let your head hang heavy as you breathe.',
        'Rise gradually, with your hands on your thighs.',
      ],
      keyPoints: [
        'Let gravity deepen the stretch; don’t bounce or pull.',
        'Stay halfway up if you have back pain, glaucoma or dizziness.',
      ],
    },
    'low-lunge': {
      steps: [
        'From all fours, step one foot between your hands.',
        'Slide your back knee away until the front of that hip stretches.',
        'Lift your torso and reach your arms up.',
      ],
      keyPoints: [
        'Draw your tailbone down, and pad the back knee if needed.',
        'Spend one set with each foot in front.',
      ],
    },
    'pigeon-pose': {
      steps: [
        'From all fours, bring one knee behind the wrist on that side.',
        'Angle the shin across the mat and slide your other leg back.',
        'Level your hips, then stay upright or fold forward.',
      ],
      keyPoints: [
        'If the buttock on your bent-leg side is off the mat, put a cushion under it.',
        'Come out at once if your knee hurts.',
        'Time one side per set.',
      ],
    },
    'chair-pose': {
      steps: [
        'Stand with your feet together and sweep your arms up.',
        'Bend your knees and sit back as if onto a chair.',
        'Hold with your weight in your heels and your chest lifted.',
      ],
      keyPoints: [
        'Draw your front ribs in so your back doesn’t overarch.',
        'Stand and pause the timer when your thighs tire. The holds add up.',
      ],
    },
    'bridge-pose': {
      steps: [
        'Lie on your back with your feet planted under your knees.',
        'Lift your hips and clasp your hands beneath you.',
        'Press your arms down and breathe into your open chest.',
        'Release your hands and roll down gently.',
      ],
      keyPoints: [
        'Look straight up and don’t turn your head.',
        'Pause the timer between lifts. Two 30-second holds add up to a minute.',
      ],
    },
    'seated-forward-fold': {
      steps: [
        'Sit with your legs straight ahead and toes pulled back.',
        'Breathe in to grow tall, then tip forward from your hips.',
        'Hold your shins or feet and relax into the stretch.',
      ],
      keyPoints: [
        'Aim your chest toward your toes, not your nose toward your knees.',
        'Bend your knees if you feel tugging or tingling behind them.',
      ],
    },
    'butterfly-pose': {
      steps: [
        'Sit and bring the soles of your feet together.',
        'Hold your ankles and let your knees fall open.',
        'Lengthen your spine, leaning forward only if it feels easy.',
      ],
      keyPoints: [
        'Never push your knees toward the floor.',
        'Slide your feet farther away for a milder stretch.',
      ],
    },
    'boat-pose': {
      steps: [
        'Sit with bent knees and hold the backs of your thighs.',
        'Lean back and lift your shins parallel to the floor.',
        'Reach your arms forward, straightening your legs if you can.',
      ],
      keyPoints: [
        'Hold your thighs again if your back begins to round.',
        'Take five breaths, set your feet down, then pause the timer. The rounds add up.',
      ],
    },
    'upward-dog': {
      steps: [
        'Lie face down with your hands next to your lower ribs.',
        'Straighten your arms and draw your chest forward and up.',
        'Press into the tops of your feet so your thighs leave the mat.',
      ],
      keyPoints: [
        'Stack shoulders over wrists, and choose cobra if your back hurts.',
        'Hold a few breaths, lower down, then pause the timer. The holds add up.',
      ],
    },
    'warrior-3': {
      steps: [
        'From a short lunge, move your weight onto your front foot.',
        'Tip forward and lift your back leg until your body is level.',
        'Reach your arms ahead and push back through the raised heel.',
      ],
      keyPoints: [
        'Keep your hips even, with your hands on a wall if needed.',
        'Split each minute between both legs. Pause to switch; the holds add up.',
      ],
    },
    'extended-side-angle': {
      steps: [
        'From a wide stance, turn one foot out and bend that knee.',
        'Rest your forearm lightly on the bent thigh.',
        'Reach your top arm over your ear, in line with your back leg.',
      ],
      keyPoints: [
        'Press into your back foot instead of slumping onto your forearm.',
        'Do one side per set, pausing as needed. Shorter holds add up.',
      ],
    },
    'supine-twist': {
      steps: [
        'Lie on your back, arms out wide and knees drawn up.',
        'Lower both knees to one side.',
        'Turn your head gently the other way and breathe into your belly.',
      ],
      keyPoints: [
        'Keep both shoulders down, with a pillow under your knees if needed.',
        'Stay on one side for a set, then change over.',
      ],
    },
    'happy-baby': {
      steps: [
        'Lie back and bring your knees toward your armpits.',
        'Hold the outer edges of your feet, soles facing the ceiling.',
        'Draw your knees gently down, staying still or rocking a little.',
      ],
      keyPoints: [
        'Keep your head and tailbone resting on the mat.',
        'Hold your shins if your feet are out of reach.',
      ],
    },
    'camel-pose': {
      steps: [
        'Kneel upright with your hands supporting your lower back.',
        'Lift your chest and arch back, keeping your hips over your knees.',
        'Reach for your heels only if you can still breathe easily.',
        'Come up chest first, hands on your back.',
      ],
      keyPoints: [
        'Keep your neck long. Skip this pose if your back or neck hurts.',
        'Stay about 20 seconds, come up, then pause the timer. The holds add up.',
      ],
    },
    'bow-pose': {
      steps: [
        'Lie on your stomach, bend your knees and hold your ankles.',
        'Press your feet back to lift your chest and thighs.',
        'Keep breathing, with your knees no wider than your hips.',
      ],
      keyPoints: [
        'Avoid this pose in pregnancy or with back or shoulder pain.',
        'Release after a few breaths and pause the timer. The holds add up.',
      ],
    },
    'legs-up-the-wall': {
      steps: [
        'Sit sideways with one hip close to a wall.',
        'Lie back as you swing your legs up onto it.',
        'Rest with your arms open and your breath slow.',
        'To finish, bend your knees and roll onto your side.',
      ],
      keyPoints: [
        'Move away from the wall if your hamstrings pull.',
        'Come down if your feet tingle or go numb.',
        'Skip this pose if you have glaucoma or uncontrolled high blood pressure.',
      ],
    },
    'easy-pose': {
      steps: [
        'Sit cross-legged, with each foot under the opposite knee.',
        'Rest your hands on your knees and lengthen your spine.',
        'Close your eyes and follow your breath in and out.',
      ],
      keyPoints: [
        'Sit on a folded blanket so your hips are above your knees.',
        'Halfway through, cross your legs the other way with the timer running.',
      ],
    },
    'corpse-pose': {
      steps: [
        'Lie flat and let your feet roll outward.',
        'Rest your arms a little away from your body, palms up.',
        'Close your eyes and relax each part, from toes to forehead.',
        'Roll to one side before slowly sitting up.',
      ],
      keyPoints: [
        'A pillow under your knees eases your lower back.',
        'When your mind wanders, come back to your natural breath.',
      ],
    },
  }),
};
