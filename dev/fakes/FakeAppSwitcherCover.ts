import type { AppSwitcherCover } from '../../src/services/AppSwitcherCover';

export class FakeAppSwitcherCover implements AppSwitcherCover {
  isCoverEnabled = false;

  setCoverEnabled(isEnabled: boolean): void {
    this.isCoverEnabled = isEnabled;
  }
}
