import type { PasscodeStorage } from '../../src/services/PasscodeStorage';
import { FailingFake } from './FailingFake';

export class FakePasscodeStorage
  extends FailingFake
  implements PasscodeStorage
{
  passcodeHash: string | null = null;

  readPasscodeHash(): Promise<string | null> {
    return this.runOperation('readPasscodeHash', () => this.passcodeHash);
  }

  writePasscodeHash(passcodeHash: string): Promise<void> {
    return this.runOperation('writePasscodeHash', () => {
      this.passcodeHash = passcodeHash;
    });
  }

  removePasscodeHash(): Promise<void> {
    return this.runOperation('removePasscodeHash', () => {
      this.passcodeHash = null;
    });
  }
}
