import type { Material } from '../equipment/equipmentItem';
import { darkenColor, mixColors } from './colorMixing';

export interface Complexion {
  skin: string;
  hair: string;
}

export interface Palette extends Complexion {
  top: string;
  bottom: string;
  shoe: string;
  sole: string;
}

// Every colour is a mid-tone, so that it shows on both dark and white cards.
export const COMPLEXIONS: readonly Complexion[] = [
  { skin: '#EDB893', hair: '#74493A' },
  { skin: '#A86F4C', hair: '#5A4643' },
  { skin: '#F2C6A6', hair: '#C08A4A' },
  { skin: '#CF9468', hair: '#5C4239' },
  { skin: '#EBC19A', hair: '#54505F' },
  { skin: '#8F5C3F', hair: '#554950' },
];

export const EYE_COLOR = '#33252A';

const MATERIAL_COLORS = {
  frame: '#5F6675',
  pad: '#7C8494',
  metal: '#A9B0BD',
  rubber: '#3FB8A0',
  water: '#5B9BF0',
};

export function getMaterialColor(material: Material, palette: Palette): string {
  if (material === 'mat') {
    return mixColors(palette.top, MATERIAL_COLORS.pad, 0.55);
  }
  return material === 'accent' ? palette.top : MATERIAL_COLORS[material];
}

export function createPalette(
  complexion: Complexion,
  topColor: string,
  shadow: number,
): Palette {
  return {
    skin: darkenColor(complexion.skin, shadow),
    hair: complexion.hair,
    top: darkenColor(topColor, shadow),
    bottom: darkenColor('#5C6886', shadow),
    shoe: darkenColor('#A2ACC1', shadow),
    sole: darkenColor('#68728A', shadow),
  };
}
