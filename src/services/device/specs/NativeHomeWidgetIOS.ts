import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Writes `snapshotJson` to the App Group and reloads the widget's timelines. */
  writeSnapshot(snapshotJson: string): Promise<void>;
}

// Codegen generates no Android code for a module whose name ends in "IOS".
export const NativeHomeWidgetIOS =
  TurboModuleRegistry.getEnforcing<Spec>('HomeWidgetIOS');
