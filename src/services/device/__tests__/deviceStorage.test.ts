import { createDeviceStorageInstances } from '../deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({ databaseName }),
}));

it('opens a separate named database per instance', () => {
  expect(createDeviceStorageInstances()).toEqual({
    primary: { databaseName: 'primary' },
    secondary: { databaseName: 'secondary' },
  });
});
