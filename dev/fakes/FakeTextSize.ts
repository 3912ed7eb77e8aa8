import type { TextSize } from '../../src/services/TextSize';
import { ListenerSet } from './ListenerSet';

export class FakeTextSize implements TextSize {
  private fontScale = 1;
  private readonly listeners = new ListenerSet();

  getFontScale = (): number => this.fontScale;

  subscribe = (listener: () => void): (() => void) =>
    this.listeners.addListener(listener);

  setFontScale(fontScale: number): void {
    this.fontScale = fontScale;
    this.listeners.notifyListeners();
  }
}
