/** The system's text size setting. */
export interface TextSize {
  /** 1 is the default size and 2 is 200%. */
  getFontScale: () => number;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
