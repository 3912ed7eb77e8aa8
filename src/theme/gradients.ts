import { darkColors } from './colors';

/** The angle of the hero and quote card gradients, in degrees. */
export const GRADIENT_ANGLE = 135;

/** The combo banner of each tier, in both themes. */
export const comboColors = {
  nice: { gradient: ['#B4DFB0', '#8DC28A'], text: '#14201A', glow: '#8DC28A' },
  great: { gradient: ['#FFB800', '#F59A3E'], text: '#241A00', glow: '#FFB800' },
  fever: { gradient: ['#FF9A5C', '#F4626C'], text: '#2A0C08', glow: '#F4626C' },
  legend: {
    gradient: ['#B23BC9', '#7F3FE0', '#4A4FE0'],
    text: '#FFFFFF',
    glow: '#B57AE0',
  },
} as const;

export const QUOTE_CARD_COLOR_IDS = [
  'mint',
  'coral',
  'blue',
  'violet',
] as const;
export type QuoteCardColorId = (typeof QUOTE_CARD_COLOR_IDS)[number];

interface QuoteCardColors {
  gradient: readonly string[];
  /** A brighter gradient, for the small control that selects this card. */
  swatchGradient: readonly string[];
  accent: string;
  text: string;
}

/** A shared image looks the same in both themes. */
export const quoteCardColors: Record<QuoteCardColorId, QuoteCardColors> = {
  mint: {
    gradient: darkColors.heroGradient,
    swatchGradient: ['#8DC28A', '#1A2A22'],
    accent: darkColors.heroAccent,
    text: darkColors.text,
  },
  coral: {
    gradient: ['#7A412B', '#44241B', '#2C1B18'],
    swatchGradient: ['#E8845C', '#2C1B18'],
    accent: '#F7BFA6',
    text: darkColors.text,
  },
  blue: {
    gradient: ['#2F5186', '#1B2E4F', '#182234'],
    swatchGradient: ['#5B9BF0', '#182234'],
    accent: '#A9CBFA',
    text: darkColors.text,
  },
  violet: {
    gradient: ['#5E3D7A', '#35224A', '#241B31'],
    swatchGradient: ['#B57AE0', '#241B31'],
    accent: '#D9B6F3',
    text: darkColors.text,
  },
};
