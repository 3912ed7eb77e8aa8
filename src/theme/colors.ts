import type { ExerciseCategory } from '../domain/exercise';

/** Every colour is `#RRGGBB`, or `#RRGGBBAA` where it is translucent. */
export interface ThemeColors {
  background: string;
  card: string;
  raised: string;
  border: string;
  /** The unfilled part of a bar or ring. */
  track: string;
  /** The centre of the glow in a screen's top-left corner. */
  glow: string;
  /** Covers the screen behind a sheet or dialog. */
  scrim: string;
  shadow: string;
  text: string;
  textSecondary: string;
  /** Text on a solid `accent` or category colour. */
  textInverse: string;
  /** The primary button. */
  primary: string;
  onPrimary: string;
  /** Action and completion, as text or an icon. */
  accent: string;
  /** Action and completion, as a bar or ring. */
  accentFill: string;
  streak: string;
  record: string;
  /** Chart bars. Its contrast is too low for text. */
  neutralData: string;
  danger: string;
  /** A shape that must stand out from a card: a field's border, an unselected radio button, a switch that is off. */
  outline: string;
  switchThumb: string;
  heroGradient: readonly string[];
  heroBorder: string;
  heroTrack: string;
  heroTextSecondary: string;
  /** Replaces `accent` for text on the hero gradient. */
  heroAccent: string;
  categories: Record<ExerciseCategory, string>;
}

export const darkColors: ThemeColors = {
  background: '#151718',
  card: '#1E2024',
  raised: '#292C32',
  border: '#FFFFFF12',
  track: '#33373D',
  glow: '#28322A',
  scrim: '#00000099',
  shadow: '#00000066',
  text: '#FFFFFF',
  textSecondary: '#9BA0A7',
  textInverse: '#151718',
  primary: '#8DC28A',
  onPrimary: '#14201A',
  accent: '#8DC28A',
  accentFill: '#8DC28A',
  streak: '#E8845C',
  record: '#FFB800',
  neutralData: '#5B7A95',
  danger: '#F07B77',
  outline: '#666B73',
  switchThumb: '#FFFFFF',
  heroGradient: ['#3B5640', '#1D3427', '#1A2A22'],
  heroBorder: '#8DC28A59',
  heroTrack: '#FFFFFF24',
  heroTextSecondary: '#C3D2C4',
  heroAccent: '#A1CD9F',
  categories: {
    upperBody: '#E8845C',
    lowerBody: '#5B9BF0',
    core: '#F0B830',
    cardio: '#E37689',
    pilates: '#B981E2',
    yoga: '#4ECDC4',
    weights: '#9D91C5',
    running: '#8DC28A',
  },
};

export const lightColors: ThemeColors = {
  background: '#F4F6F3',
  card: '#FFFFFF',
  raised: '#EBEFEA',
  border: '#141E1614',
  track: '#DFE4DE',
  glow: '#DBEADA',
  scrim: '#141E1673',
  shadow: '#141E1629',
  text: '#151718',
  textSecondary: '#5C6168',
  textInverse: '#FFFFFF',
  primary: '#8DC28A',
  onPrimary: '#14201A',
  accent: '#2F6F3A',
  accentFill: '#4C9455',
  streak: '#A7441D',
  record: '#835C00',
  neutralData: '#7390A9',
  danger: '#B03733',
  outline: '#8E958E',
  switchThumb: '#FFFFFF',
  heroGradient: ['#CBE6C6', '#E6F3E2', '#F0F8ED'],
  heroBorder: '#8DC28A66',
  heroTrack: '#141E161F',
  heroTextSecondary: '#42544A',
  heroAccent: '#2F6F3A',
  categories: {
    upperBody: '#A7441D',
    lowerBody: '#2562B6',
    core: '#835C00',
    cardio: '#B2304B',
    pilates: '#8440B8',
    yoga: '#0E6F68',
    weights: '#6455A0',
    running: '#2F6F3A',
  },
};
