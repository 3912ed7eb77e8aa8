import { screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTimers } from '../../../test-utils/advanceTimers';
import { renderComponent } from '../../../test-utils/renderComponent';
import { TouchEffectLayer } from '../TouchEffectLayer';

const HIDDEN = { includeHiddenElements: true };

const getStyles = testId =>
  screen.getAllByTestId(testId, HIDDEN).map(view => getAnimatedStyle(view));
const countVisibleParticles = () =>
  getStyles('touch-effect-particle').filter(({ opacity }) => opacity > 0)
    .length;

async function renderLayer(effectId) {
  const ref = createRef();
  const onRender = jest.fn();
  const createLayer = id => (
    <Profiler id="layer" onRender={onRender}>
      <TouchEffectLayer ref={ref} effectId={id} />
    </Profiler>
  );
  renderComponent(createLayer(effectId));
  await advanceTimers(50);
  return {
    onRender,
    setEffectId: id => screen.rerender(createLayer(id)),
    playEffect: async (point = { x: 0, y: 0 }) => {
      ref.current.playEffect(point);
      await advanceTimers(100);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('shows nothing before the first play', async () => {
  await renderLayer('ripple');

  expect(countVisibleParticles()).toBe(0);
});

it('plays the effect at the touch point', async () => {
  const { playEffect } = await renderLayer('ripple');

  await playEffect({ x: 120, y: 340 });

  expect(countVisibleParticles()).toBe(3);
  expect(getStyles('touch-effect')[0].transform).toEqual([
    { translateX: 120 },
    { translateY: 340 },
  ]);
});

it('shows nothing after the effect ends', async () => {
  const { playEffect } = await renderLayer('ripple');

  await playEffect();
  await advanceTimers(600);

  expect(countVisibleParticles()).toBe(0);
});

it('shows only the last 3 of 20 rapid plays', async () => {
  const { playEffect } = await renderLayer('ripple');

  for (let x = 1; x <= 20; x++) {
    await playEffect({ x, y: 0 });
  }

  expect(countVisibleParticles()).toBe(9);
  expect(
    getStyles('touch-effect').map(({ transform }) => transform[0].translateX),
  ).toEqual([19, 20, 18]);
});

it('renders nothing in React for a play', async () => {
  const { playEffect, onRender } = await renderLayer('confetti');
  onRender.mockClear();

  await playEffect();
  await advanceTimers(900);

  expect(onRender).not.toHaveBeenCalled();
});

it('plays the new effect straight after effectId changes', async () => {
  const { playEffect, setEffectId } = await renderLayer('ripple');

  setEffectId('stars');
  await playEffect();

  expect(countVisibleParticles()).toBe(10);
});

it('takes no pointer events', async () => {
  await renderLayer('ripple');

  expect(screen.getByTestId('touch-effect-layer', HIDDEN)).toHaveStyle({
    pointerEvents: 'none',
  });
});

it('is hidden from screen readers', async () => {
  await renderLayer('ripple');

  expect(screen.getByTestId('touch-effect-layer', HIDDEN)).toHaveProp(
    'aria-hidden',
    true,
  );
});

describe('with reduced motion', () => {
  beforeEach(() => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValueOnce(true);
  });

  it('is transparent before the first play', async () => {
    await renderLayer('stars');

    expect(getStyles('touch-effect').map(({ opacity }) => opacity)).toEqual([
      0, 0, 0,
    ]);
  });

  it('keeps the particles still', async () => {
    const { playEffect } = await renderLayer('stars');
    await playEffect();
    const expectedStyles = getStyles('touch-effect-particle');

    await advanceTimers(200);

    expect(getStyles('touch-effect-particle')).toEqual(expectedStyles);
  });

  it('fades to half opacity in half the duration', async () => {
    const { playEffect } = await renderLayer('ripple');

    await playEffect();
    await advanceTimers(200);

    expect(getStyles('touch-effect')[0].opacity).toBeCloseTo(0.5, 1);
  });
});
