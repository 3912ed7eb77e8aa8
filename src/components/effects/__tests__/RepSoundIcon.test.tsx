import { render } from '@testing-library/react-native';
import { REP_SOUND_IDS } from '../../../domain/unlockableIds';
import { RepSoundIcon } from '../RepSoundIcon';

it('draws a different shape for each of the 18 sounds', () => {
  const icons = REP_SOUND_IDS.map(soundId => {
    const disc = render(<RepSoundIcon soundId={soundId} size={64} />).toJSON();
    return JSON.stringify(disc.children, ['type', 'props', 'children', 'd']);
  });

  expect(new Set(icons).size).toBe(18);
});
