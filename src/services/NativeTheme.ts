import type { Settings } from '../domain/settings';

/** The theme of system interface inside the app, such as the keyboard and the share sheet. */
export interface NativeTheme {
  setTheme(theme: Settings['theme']): void;
}
