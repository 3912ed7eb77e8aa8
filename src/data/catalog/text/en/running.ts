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
};
