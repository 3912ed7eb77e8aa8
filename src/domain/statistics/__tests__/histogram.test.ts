import { findPeakIndex } from '../histogram';

describe('findPeakIndex', () => {
  it('returns the first bar of a tie', () => {
    expect(findPeakIndex([0, 7, 3, 7])).toBe(1);
  });

  it('returns null when every bar is 0', () => {
    expect(findPeakIndex([0, 0])).toBeNull();
  });
});
