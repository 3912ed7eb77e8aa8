import { NativeModules } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import {
  listTexts,
  SMALL_SIZE,
  SNAPSHOT,
} from '../../../widget/__tests__/widgetFixtures';

jest.mock('react-native-localize', () => ({ getTimeZone: () => 'Asia/Seoul' }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

describe('on iOS', () => {
  // Under Jest, TurboModuleRegistry resolves a module name through NativeModules.
  const writeSnapshot = jest.fn();
  NativeModules.HomeWidgetIOS = { writeSnapshot };
  const homeWidget = jest
    .requireActual('../deviceHomeWidget.ios')
    .createDeviceHomeWidget();

  it('writes the snapshot as JSON', async () => {
    await homeWidget.updateWidget({
      title: '오늘',
      expiredText: '앱 열기',
      entries: [],
    });

    expect(writeSnapshot).toHaveBeenLastCalledWith(
      '{"title":"오늘","expiredText":"앱 열기","entries":[]}',
    );
  });

  it('rejects when the App Group write fails', async () => {
    writeSnapshot.mockRejectedValueOnce(new Error('no container'));

    await expect(homeWidget.updateWidget(SNAPSHOT)).rejects.toThrow(
      'no container',
    );
  });
});

describe('on Android', () => {
  const homeWidget = jest
    .requireActual('../deviceHomeWidget.android')
    .createDeviceHomeWidget();

  afterEach(() => jest.useRealTimers());

  it('addresses the provider by its Kotlin class name', async () => {
    await homeWidget.updateWidget(SNAPSHOT);

    expect(requestWidgetUpdate.mock.lastCall[0].widgetName).toBe(
      'ProgressWidget',
    );
  });

  it("renders the entry for the date in the device's time zone", async () => {
    jest.useFakeTimers({ now: new Date('2027-02-28T15:00Z') });

    await homeWidget.updateWidget(SNAPSHOT);

    const [{ renderWidget }] = requestWidgetUpdate.mock.lastCall;
    expect(listTexts(renderWidget(SMALL_SIZE).light)).toEqual([
      '100%',
      '2 of 2 done',
    ]);
  });
});
