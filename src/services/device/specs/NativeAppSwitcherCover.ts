import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setCoverEnabled(isEnabled: boolean): void;
}

export const NativeAppSwitcherCover =
  TurboModuleRegistry.getEnforcing<Spec>('AppSwitcherCover');
