/** Called between steps with a `fraction` from 0 to 1. It cancels the operation by throwing. */
export type ProgressCallback = (fraction: number) => void;

export interface ExportCallbacks {
  appendText: (text: string) => Promise<void>;
  onProgress: ProgressCallback;
}
