import type { ThemeColors } from '../theme/colors';
import type { WidgetContent } from './widgetContent';

export const MAX_RING_SIZE = 112;

export interface WidgetLayoutProps {
  content: WidgetContent;
  colors: ThemeColors;
  /** The available width in dp. */
  width: number;
  /** The available height in dp. */
  height: number;
}
