import { Dimensions } from 'react-native';
import type { TextSize } from '../TextSize';

export function createDeviceTextSize(): TextSize {
  return {
    getFontScale: () => Dimensions.get('window').fontScale,
    subscribe: listener => {
      const subscription = Dimensions.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
