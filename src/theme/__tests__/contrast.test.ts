import { darkColors, lightColors } from '../colors';
import { comboColors, quoteCardColors } from '../gradients';
import { getTint } from '../tint';

// The formulas are those of WCAG 2.2.
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findFailingSurfaces(textColor, surfaceColors) {
  return surfaceColors.filter(
    surfaceColor => calculateContrast(textColor, surfaceColor) < 4.5,
  );
}

it('detects a pair just under 4.5:1', () => {
  expect(findFailingSurfaces('#FFFFFF', ['#767676', '#777777'])).toEqual([
    '#777777',
  ]);
});

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_themeName, colors) => {
  const { text, textSecondary, accent, streak, record, danger } = colors;
  const textColors = Object.entries({
    text,
    textSecondary,
    accent,
    streak,
    record,
    danger,
    ...colors.categories,
  });

  it.each(textColors)('has 4.5:1 for %s on plain surfaces', (_name, color) => {
    const { background, glow, card, raised } = colors;
    expect(
      findFailingSurfaces(color, [background, glow, card, raised]),
    ).toEqual([]);
  });

  it.each(textColors)('has 4.5:1 for %s on its tint', (_name, color) => {
    const tints = [colors.background, colors.card].map(surfaceColor =>
      getTint(color, surfaceColor),
    );
    expect(findFailingSurfaces(color, tints)).toEqual([]);
  });

  it.each(textColors)('has 4.5:1 for textInverse on %s', (_name, color) => {
    expect(findFailingSurfaces(colors.textInverse, [color])).toEqual([]);
  });

  it.each(['text', 'heroTextSecondary', 'heroAccent'])(
    'has 4.5:1 for %s on every hero gradient stop',
    name => {
      expect(findFailingSurfaces(colors[name], colors.heroGradient)).toEqual(
        [],
      );
    },
  );

  it('has 4.5:1 on the primary button', () => {
    expect(findFailingSurfaces(colors.onPrimary, [colors.primary])).toEqual([]);
  });
});

it.each(Object.entries(comboColors))(
  'the %s combo banner has 4.5:1 on every stop',
  (_tier, { text, gradient }) => {
    expect(findFailingSurfaces(text, gradient)).toEqual([]);
  },
);

describe.each(Object.entries(quoteCardColors))(
  'the %s quote card',
  (_colorId, cardColors) => {
    it.each(['text', 'accent'])('has 4.5:1 for %s on every stop', name => {
      expect(
        findFailingSurfaces(cardColors[name], cardColors.gradient),
      ).toEqual([]);
    });
  },
);
