import type { WidgetTaskHandler } from 'react-native-android-widget';
import type { StorageInstances } from '../services/KeyValueStorage';
import { readWidgetSnapshot } from '../storage/readWidgetSnapshot';
import { renderProgressWidget } from './renderProgressWidget';

/**
 * Android can run the handler with no UI, so it uses no store and never writes.
 * A failed read rejects, which keeps the previous image until the next update.
 */
export function createWidgetTaskHandler(
  storageInstances: StorageInstances,
): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED') {
      const snapshot = await readWidgetSnapshot(storageInstances);
      renderWidget(renderProgressWidget(snapshot, widgetInfo));
    }
  };
}
