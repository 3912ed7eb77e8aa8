import { subscribeToWidgetUrl } from '../../widget/widgetUrl';
import type { HomeWidget } from '../HomeWidget';
import { NativeHomeWidgetIOS } from './specs/NativeHomeWidgetIOS';

export function createDeviceHomeWidget(): HomeWidget {
  return {
    updateWidget: snapshot =>
      NativeHomeWidgetIOS.writeSnapshot(JSON.stringify(snapshot)),
    subscribeToTap: subscribeToWidgetUrl,
  };
}
