import { fireEvent, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { advanceTimers } from '../../../test-utils/advanceTimers';
import { ReducedMotionContext } from '../../../theme/ReducedMotionProvider';
import { ExerciseDemonstration } from '../ExerciseDemonstration';
import { ExerciseThumbnail } from '../ExerciseThumbnail';

function ReducedMotion({ children }) {
  return <ReducedMotionContext value>{children}</ReducedMotionContext>;
}

function createDemonstration(props) {
  return (
    <ExerciseDemonstration
      exerciseId="squats"
      category="lowerBody"
      isPlaying
      height={200}
      accessibilityLabel="Squats demonstration"
      {...props}
    />
  );
}

async function renderPlayingDemonstration() {
  render(createDemonstration());
  fireEvent(screen.getByTestId('figure-stage'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 200 } },
  });
  await advanceTimers(100);
}

function getLayerStyles() {
  return screen
    .getAllByTestId('figure-layer')
    .map(layer => getAnimatedStyle(layer));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ExerciseDemonstration', () => {
  it('is one labelled image', () => {
    render(createDemonstration());

    expect(
      screen.getByRole('img', { name: 'Squats demonstration' }),
    ).toBeOnTheScreen();
  });

  it('moves only while it is playing', async () => {
    await renderPlayingDemonstration();
    const initialStyles = getLayerStyles();

    await advanceTimers(400);
    screen.rerender(createDemonstration({ isPlaying: false }));
    await advanceTimers(100);
    const pausedStyles = getLayerStyles();
    await advanceTimers(400);

    expect(pausedStyles).not.toEqual(initialStyles);
    expect(getLayerStyles()).toEqual(pausedStyles);
  });

  it('shows two stills under reduced motion', () => {
    render(createDemonstration(), { wrapper: ReducedMotion });

    expect(screen.getAllByTestId('figure-still')).toHaveLength(2);
  });
});

describe('ExerciseThumbnail', () => {
  it('draws the top in the colour of the category', () => {
    render(
      <ExerciseThumbnail exerciseId="squats" category="lowerBody" size={48} />,
    );

    expect(
      screen.UNSAFE_getAllByType(Path).map(path => path.props.fill),
    ).toContain('#5B9BF0');
  });

  it('renders nothing for a custom exercise', () => {
    render(
      <ExerciseThumbnail exerciseId="custom-1" category="core" size={48} />,
    );

    expect(screen.toJSON()).toBeNull();
  });
});
