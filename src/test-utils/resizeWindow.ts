import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

/** Jest's default window is 750×1334, which has two panes. The size lasts until the test file ends. */
export function resizeWindow(size: { width: number; height: number }): void {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}
