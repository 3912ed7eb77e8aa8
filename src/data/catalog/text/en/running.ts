import type { CategoryText } from '../catalogText';

export const RUNNING_TEXT: CategoryText<'running'> = {
  names: {
    running: 'Running',
    walking: 'Walking',
    jogging: 'Jogging',
    hiking: 'Hiking',
    'treadmill-running': 'Treadmill running',
    'interval-running': 'Interval running',
    'trail-running': 'Trail running',
    sprints: 'Sprints',
    'hill-repeats': 'Hill repeats',
    'tempo-run': 'Tempo run',
  },
  searchAliases: {
    hiking: ['Hike', 'Trekking'],
    'interval-running': ['Intervals'],
    'hill-repeats': ['Hill sprints'],
    'tempo-run': ['Threshold run'],
  },
  createHowTos: () => ({
    running: {
      steps: [
        'Warm up with five minutes of brisk walking or easy jogging.',
        'Build to a pace at which you can speak in short sentences.',
        'Take quick, light steps that land beneath your body.',
        'Slow to a walk for the last few minutes.',
      ],
      keyPoints: [
        'Add only a few minutes from one week to the next.',
        'Stop if you feel sharp pain, chest tightness or dizziness.',
      ],
    },
    walking: {
      steps: [
        'Set off at a stroll, looking ahead with your shoulders loose.',
        'Roll from heel to toe and let your arms swing.',
        'Speed up until you feel warm and breathe a little faster.',
      ],
      keyPoints: [
        'To go faster, take quicker steps rather than longer ones.',
        'Several short walks count just as well as one long one.',
      ],
    },
    jogging: {
      steps: [
        'Walk for a few minutes, then ease into a slow jog.',
        'Keep your strides short and your hands unclenched.',
        'Mix in a minute of walking whenever you need it.',
      ],
      keyPoints: [
        'If you can’t hold a conversation, slow down.',
        'When starting out, choose three training days in your goal, with rest days between.',
      ],
    },
    hiking: {
      steps: [
        'Check the route, weather and daylight, and pack water and a warm layer.',
        'Climb with short steps at a pace you could keep for hours.',
        'Descend with soft knees, watching where each foot lands.',
      ],
      keyPoints: [
        'Tell someone where you are going and when you’ll be back.',
        'Turn around while you still have energy for the way home.',
      ],
    },
    'treadmill-running': {
      steps: [
        'Attach the safety clip and start the belt at walking speed.',
        'Raise the speed gradually to a comfortable run.',
        'Stay in the middle of the belt, eyes forward.',
        'Walk to cool down, and step off once it has stopped.',
      ],
      keyPoints: [
        'If you need the handrails, the speed is too high.',
        'Leave your phone alone while the belt is moving.',
      ],
    },
    'interval-running': {
      steps: [
        'Jog easily for 10 minutes before starting the timer.',
        'Run hard for one minute, at about 80 percent effort.',
        'Walk or jog for two minutes, then go again.',
      ],
      keyPoints: [
        'Keep the timer running: one effort plus its recovery is one set.',
        'In your goal, choose only one or two training days, with easy days between.',
      ],
    },
    'trail-running': {
      steps: [
        'Pick a marked trail and wear shoes with good grip.',
        'Run with short steps, scanning the ground a few strides ahead.',
        'Walk the steep climbs, and use your arms for balance downhill.',
      ],
      keyPoints: [
        'Go by effort; you will be slower than on the road.',
        'Carry water and share your route with someone.',
      ],
    },
    sprints: {
      steps: [
        'Warm up for 10 minutes, ending with a few faster runs.',
        'Lean forward and accelerate on flat ground, pumping your arms.',
        'Run close to top speed for 10 seconds, then slow gradually.',
        'Walk for two minutes before the next one.',
      ],
      keyPoints: [
        'Each sprint is one rep.',
        'Stop for the day at any twinge in your hamstrings.',
        'In your goal, choose only one or two training days, never back to back.',
      ],
    },
    'hill-repeats': {
      steps: [
        'After an easy jog, find a moderate slope away from traffic.',
        'Run up strongly for about 30 seconds, driving your knees.',
        'Walk back down and let your breathing settle.',
      ],
      keyPoints: [
        'Lean into the hill from your ankles, not your waist.',
        'Count each climb as one rep.',
        'In your goal, choose only one or two training days, with an easy day after each.',
      ],
    },
    'tempo-run': {
      steps: [
        'Run gently for 10 minutes, then start the timer.',
        'Hold a strong, even pace that allows only a few words.',
        'Stop the timer and jog until your breathing is easy again.',
      ],
      keyPoints: [
        'Start cautiously so your last minute is as fast as your first.',
        'Build up to a comfortable 30-minute run first.',
        'Once a week is enough, so choose only one training day in your goal.',
      ],
    },
  }),
};
