import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageInstances } from '../KeyValueStorage';

/** Each name is a database file. The library's default export is a legacy store, capped at 6 MB on Android. */
export function createDeviceStorageInstances(): StorageInstances {
  return {
    primary: createAsyncStorage('primary'),
    secondary: createAsyncStorage('secondary'),
  };
}
