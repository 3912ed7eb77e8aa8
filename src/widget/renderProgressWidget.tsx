import type {
  WidgetInfo,
  WidgetRepresentation,
} from 'react-native-android-widget';
import { getTimeZone } from 'react-native-localize';
import { getLocalTime } from '../domain/localTime';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';
import { darkColors, lightColors } from '../theme/colors';
import { ProgressWidget } from './ProgressWidget';
import { getWidgetContent } from './widgetContent';

/** Renders the entry of `snapshot` for the device's current date, in both themes. */
export function renderProgressWidget(
  snapshot: WidgetSnapshot | null,
  { width, height }: WidgetInfo,
): WidgetRepresentation {
  // `Clock` refreshes its time zone on resume, which never occurs in a headless task.
  const { localDate } = getLocalTime(Date.now(), getTimeZone());
  const content = getWidgetContent(snapshot, localDate);
  const props = { content, width, height };
  return {
    light: <ProgressWidget {...props} colors={lightColors} />,
    dark: <ProgressWidget {...props} colors={darkColors} />,
  };
}
