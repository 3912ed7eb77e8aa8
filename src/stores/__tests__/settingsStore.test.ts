import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { launchStores } from '../../test-utils/launchStores';

it('passes a chosen theme to the system', async () => {
  const app = await launchStores();
  app.settingsStore.getState().updateSettings({ theme: 'light' });
  expect(app.services.nativeTheme.theme).toBe('light');
});

it('starts in the language of the device', async () => {
  const app = await launchStores(
    createFakeServices({ languageTags: ['ko-KR'] }),
  );
  expect(app.settingsStore.getState().language).toBe('ko');
});
