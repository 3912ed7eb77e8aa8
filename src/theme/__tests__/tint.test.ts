import { getTint } from '../tint';

describe('getTint', () => {
  it('is the colour at 14% opacity', () => {
    expect(getTint('#E8845C')).toBe('#E8845C24');
  });

  it('is opaque over a surface colour', () => {
    expect(getTint('#640000', '#0000C8')).toBe('#0E00AC');
  });
});
