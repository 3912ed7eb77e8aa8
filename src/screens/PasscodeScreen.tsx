import type { ReactElement } from 'react';
import type { RootScreenProps } from '../navigation/routes';
import { PasscodeFlow } from './lock/PasscodeFlow';

export function PasscodeScreen({
  navigation,
  route,
}: RootScreenProps<'Passcode'>): ReactElement {
  function closeScreen(): void {
    // The trainee can leave before the keychain has answered.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <PasscodeFlow
      purpose={route.params.purpose}
      onCancel={closeScreen}
      onComplete={closeScreen}
    />
  );
}
