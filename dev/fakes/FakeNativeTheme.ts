import type { Settings } from '../../src/domain/settings';
import type { NativeTheme } from '../../src/services/NativeTheme';

export class FakeNativeTheme implements NativeTheme {
  theme: Settings['theme'] = 'system';

  setTheme(theme: Settings['theme']): void {
    this.theme = theme;
  }
}
