import {
  FlexWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { spacing } from '../theme/spacing';
import { typography } from '../theme/typography';
import { MAX_RING_SIZE, type WidgetLayoutProps } from './widgetLayout';
import { WidgetRing } from './WidgetRing';
import { WidgetText } from './WidgetText';

export function SmallLayout({
  content,
  colors,
  width,
  height,
}: WidgetLayoutProps): React.JSX.Element {
  const lineCount = content.progress ? 1 : 2;
  const summaryHeight = lineCount * typography.body.lineHeight;
  const ringSize = Math.min(
    MAX_RING_SIZE,
    width,
    height - summaryHeight - spacing.sm,
  );

  return (
    <FlexWidget style={columnStyle}>
      <WidgetRing content={content} colors={colors} size={ringSize} />
      <WidgetText
        text={content.summaryText}
        color={colors.text}
        maxLines={lineCount}
        style={{ ...summaryStyle, width, height: summaryHeight }}
      />
    </FlexWidget>
  );
}

const columnStyle: FlexWidgetStyle = { alignItems: 'center' };

const summaryStyle: TextWidgetStyle = {
  marginTop: spacing.sm,
  fontSize: typography.body.fontSize,
  adjustsFontSizeToFit: true,
  textAlign: 'center',
};
