import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { PLATE_THEME_IDS } from '../../../domain/unlockableIds';
import { advanceTimers } from '../../../test-utils/advanceTimers';
import { renderComponent } from '../../../test-utils/renderComponent';
import { Barbell } from '../Barbell';

const LOADED_STYLE = { opacity: 1, transform: [{ translateX: 0 }] };

function createBarbell(plateCount, props = {}) {
  return (
    <Barbell
      plateThemeId="mint"
      setCount={5}
      plateCount={plateCount}
      width={320}
      {...props}
    />
  );
}

function queryPlates() {
  return screen.queryAllByTestId('barbell-plate');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Barbell', () => {
  it.each([
    [0, 5, 0],
    [3, 5, 3],
    [3, 2, 2],
    [20, 20, 20],
  ])(
    'draws plateCount %i of %i sets as %i pairs',
    (plateCount, setCount, expectedCount) => {
      renderComponent(createBarbell(plateCount, { setCount }));

      expect(queryPlates()).toHaveLength(expectedCount);
    },
  );

  it.each(PLATE_THEME_IDS)('draws %s plates', plateThemeId => {
    renderComponent(createBarbell(2, { plateThemeId }));

    expect(queryPlates()).toHaveLength(2);
  });

  it('does not animate on the first render', () => {
    renderComponent(createBarbell(1));

    expect(getAnimatedStyle(queryPlates()[0])).toMatchObject(LOADED_STYLE);
  });

  it('slides a new plate on from the end of the bar', async () => {
    renderComponent(createBarbell(0));
    screen.rerender(createBarbell(1));
    const [plate] = queryPlates();
    expect(getAnimatedStyle(plate).transform).toEqual([{ translateX: 82 }]);

    await advanceTimers(2000);

    expect(getAnimatedStyle(plate)).toMatchObject(LOADED_STYLE);
  });

  it('staggers plates that are added together', async () => {
    renderComponent(createBarbell(0));
    screen.rerender(createBarbell(5));

    await advanceTimers(160);

    expect(
      queryPlates().map(plate => getAnimatedStyle(plate).opacity > 0),
    ).toEqual([true, true, false, false, false]);
  });

  it('stops counting a plate as soon as it is removed', () => {
    renderComponent(createBarbell(3));
    screen.rerender(createBarbell(2));

    expect(queryPlates()).toHaveLength(2);
  });

  it('slides a removed plate off the end of the bar', async () => {
    renderComponent(createBarbell(1));
    const [plate] = queryPlates();
    screen.rerender(createBarbell(0));

    await advanceTimers(2000);

    expect(getAnimatedStyle(plate)).toMatchObject({
      opacity: 0,
      transform: [{ translateX: 82 }],
    });
  });

  it('reloads a plate that is added while it slides off', async () => {
    renderComponent(createBarbell(1));
    screen.rerender(createBarbell(0));
    await advanceTimers(90);
    screen.rerender(createBarbell(1));

    await advanceTimers(2000);

    expect(getAnimatedStyle(queryPlates()[0])).toMatchObject(LOADED_STYLE);
  });

  it('fades a new plate in without moving it under reduced motion', async () => {
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValueOnce(true);
    renderComponent(createBarbell(0));
    await advanceTimers(0);
    screen.rerender(createBarbell(1));

    await advanceTimers(100);

    const { opacity, transform } = getAnimatedStyle(queryPlates()[0]);
    expect(opacity).toBeGreaterThan(0);
    expect(opacity).toBeLessThan(1);
    expect(transform).toEqual([{ translateX: 0 }]);
  });
});
