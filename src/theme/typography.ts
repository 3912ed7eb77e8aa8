import type { TextStyle } from 'react-native';
import type { Language } from '../domain/language';

/** PostScript names. Android falls back to the system font if one is combined with `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

const SYSTEM_FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semiBold: '600',
  bold: '700',
  extraBold: '800',
} as const;

/** Inter has no Korean or Japanese glyphs. */
const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ko', 'ja'];
/** Android clips Korean and Japanese glyphs in a lower line. */
const SYSTEM_FONT_MIN_LINE_HEIGHT_RATIO = 1.3;

export const MAX_FONT_SCALE = 2;

interface TextToken {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  isUppercase?: boolean;
  /** Large text needs less enlargement. Defaults to `MAX_FONT_SCALE`. */
  maxFontScale?: number;
}

export const typography = {
  /** Tab bar and chart axis labels. */
  micro: { fontSize: 11, lineHeight: 14, weight: 'semiBold' },
  /** Tracked capitals above a figure or section. */
  label: {
    fontSize: 11,
    lineHeight: 15,
    weight: 'extraBold',
    letterSpacing: 1.5,
    isUppercase: true,
  },
  caption: { fontSize: 13, lineHeight: 17, weight: 'medium' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  name: { fontSize: 16, lineHeight: 21, weight: 'bold', letterSpacing: -0.15 },
  button: { fontSize: 17, lineHeight: 22, weight: 'bold', maxFontScale: 1.5 },
  heading: {
    fontSize: 20,
    lineHeight: 25,
    weight: 'bold',
    letterSpacing: -0.3,
    maxFontScale: 1.6,
  },
  value: {
    fontSize: 26,
    lineHeight: 32,
    weight: 'extraBold',
    letterSpacing: -0.8,
    maxFontScale: 1.5,
  },
  title: {
    fontSize: 30,
    lineHeight: 37,
    weight: 'extraBold',
    letterSpacing: -0.9,
    maxFontScale: 1.3,
  },
  /** The main figure of a card. */
  display: {
    fontSize: 40,
    lineHeight: 48,
    weight: 'extraBold',
    letterSpacing: -1.2,
    maxFontScale: 1.2,
  },
  count: {
    fontSize: 120,
    lineHeight: 132,
    weight: 'extraBold',
    letterSpacing: -5,
    maxFontScale: 1,
  },
} satisfies Record<string, TextToken>;
export type TextVariant = keyof typeof typography;

const SYSTEM_FONT_LABEL: TextToken = {
  fontSize: 13,
  lineHeight: 17,
  weight: 'bold',
};

export interface TextOptions {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Replaces the variant's size before font scaling. Line height and tracking follow it. */
  fontSize?: number;
  /** Uses Inter with tabular digits in every language. */
  isFigure?: boolean;
  /** Replaces the variant's limit on the system text size. 1 turns scaling off. */
  maxFontScale?: number;
}

export function createTextStyle(
  options: TextOptions,
  language: Language,
  fontScale: number,
): TextStyle {
  const { variant = 'body', isFigure = false } = options;
  const isSystemFont = !isFigure && SYSTEM_FONT_LANGUAGES.includes(language);
  const token: TextToken =
    isSystemFont && variant === 'label'
      ? SYSTEM_FONT_LABEL
      : typography[variant];
  const weight = options.weight ?? token.weight;
  const maxFontScale =
    options.maxFontScale ?? token.maxFontScale ?? MAX_FONT_SCALE;
  const fontSize =
    (options.fontSize ?? token.fontSize) * Math.min(fontScale, maxFontScale);
  const sizeRatio = fontSize / token.fontSize;
  const lineHeight = Math.round(token.lineHeight * sizeRatio);

  if (isSystemFont) {
    return {
      fontSize,
      fontWeight: SYSTEM_FONT_WEIGHTS[weight],
      lineHeight: Math.max(
        lineHeight,
        Math.round(fontSize * SYSTEM_FONT_MIN_LINE_HEIGHT_RATIO),
      ),
    };
  }
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    fontVariant: isFigure ? ['tabular-nums'] : undefined,
    letterSpacing: (token.letterSpacing ?? 0) * sizeRatio,
    lineHeight,
    textTransform: token.isUppercase ? 'uppercase' : 'none',
  };
}
