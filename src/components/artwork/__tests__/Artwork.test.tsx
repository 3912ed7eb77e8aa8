import {
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { Circle, LinearGradient, Svg } from 'react-native-svg';

import { Artwork } from '../Artwork';
import artworkData from '../artworkData.json';
import { MedalArtwork } from '../MedalArtwork';
import { PlateArtwork } from '../PlateArtwork';

function renderTwoPlates() {
  render(
    <>
      <PlateArtwork plateThemeId="iron" size={64} />
      <PlateArtwork plateThemeId="iron" size={64} />
    </>,
  );
  return screen.UNSAFE_getAllByType(Svg).map(svg => ({
    gradientId: svg.findAllByType(LinearGradient)[0].props.id,
    fill: svg.findAllByType(Circle)[0].props.fill,
  }));
}

describe('Artwork', () => {
  // react-native-svg logs an invalid color, offset or transform instead of throwing.
  it.each(Object.keys(artworkData.trees))(
    'renders %s without a warning',
    name => {
      const warnSpy = jest.spyOn(console, 'warn');

      render(<Artwork name={name} width={64} />);

      expect(warnSpy).not.toHaveBeenCalled();
      warnSpy.mockRestore();
    },
  );

  it('is hidden from screen readers', () => {
    render(<Artwork name="app-icon" width={64} />);

    expect(isHiddenFromAccessibility(screen.root)).toBe(true);
  });

  it('gives each instance its own gradient ids', () => {
    const [firstPlate, secondPlate] = renderTwoPlates();

    expect(firstPlate.gradientId).not.toBe(secondPlate.gradientId);
  });

  it('fills a shape with the gradient of its own instance', () => {
    const [, { fill, gradientId }] = renderTwoPlates();

    expect(fill).toBe(`url(#${gradientId})`);
  });
});

describe('MedalArtwork', () => {
  it.each([
    ['streak', 'platinum', 'medal-streak-platinum'],
    ['checkIns', 'locked', 'medal-checkIns-locked'],
    ['totalReps', 'platinum', 'medal-totalReps-gold'],
  ])('draws %s %s as %s', (family, tier, expectedName) => {
    render(<MedalArtwork family={family} tier={tier} size={64} />);

    expect(screen.UNSAFE_queryByProps({ name: expectedName })).not.toBeNull();
  });
});
