/** Hides the app's content from the system's app switcher, in native code. */
export interface AppSwitcherCover {
  setCoverEnabled(isEnabled: boolean): void;
}
