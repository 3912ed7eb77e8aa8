import { requestWidgetUpdate } from 'react-native-android-widget';
import { renderProgressWidget } from '../../widget/renderProgressWidget';
import { subscribeToWidgetUrl } from '../../widget/widgetUrl';
import type { HomeWidget } from '../HomeWidget';

export function createDeviceHomeWidget(): HomeWidget {
  return {
    updateWidget: snapshot =>
      requestWidgetUpdate({
        // The library finds the provider by its Kotlin class name.
        widgetName: 'ProgressWidget',
        renderWidget: widgetInfo => renderProgressWidget(snapshot, widgetInfo),
      }),
    subscribeToTap: subscribeToWidgetUrl,
  };
}
