import {
  FlexWidget,
  SvgWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { spacing } from '../theme/spacing';
import { typography } from '../theme/typography';
import { MAX_RING_SIZE, type WidgetLayoutProps } from './widgetLayout';
import { WidgetRing } from './WidgetRing';
import { createSegmentBarSvg, SEGMENT_BAR_HEIGHT } from './widgetSvg';
import { WidgetText } from './WidgetText';

const MAX_RING_WIDTH_RATIO = 0.38;

export function MediumLayout({
  content,
  colors,
  width,
  height,
}: WidgetLayoutProps): React.JSX.Element {
  const { title, summaryText, progress } = content;
  const ringSize = Math.min(
    MAX_RING_SIZE,
    height,
    Math.round(width * MAX_RING_WIDTH_RATIO),
  );
  const columnWidth = width - ringSize - spacing.lg;
  // Korean and Japanese have no capitals, and are set larger and untracked.
  const hasCapitals = title?.toUpperCase() !== title?.toLowerCase();

  return (
    <FlexWidget style={rowStyle}>
      <WidgetRing content={content} colors={colors} size={ringSize} />
      <FlexWidget style={{ width: columnWidth, marginLeft: spacing.lg }}>
        {title && (
          <WidgetText
            text={title.toUpperCase()}
            color={colors.heroAccent}
            style={hasCapitals ? trackedTitleStyle : untrackedTitleStyle}
          />
        )}
        <WidgetText
          text={summaryText}
          color={colors.text}
          maxLines={progress ? 1 : 3}
          style={progress ? summaryStyle : messageStyle}
        />
        {progress && (
          <SvgWidget
            svg={createSegmentBarSvg(progress.segments, columnWidth, colors)}
            style={{ width: columnWidth, height: SEGMENT_BAR_HEIGHT }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

const rowStyle: FlexWidgetStyle = {
  flexDirection: 'row',
  alignItems: 'center',
};

const trackedTitleStyle: TextWidgetStyle = {
  fontSize: typography.label.fontSize,
  letterSpacing: typography.label.letterSpacing,
};

const untrackedTitleStyle: TextWidgetStyle = {
  fontSize: typography.caption.fontSize,
};

// Android shrinks text to fit only within fixed bounds.
const summaryStyle: TextWidgetStyle = {
  width: 'match_parent',
  height: typography.value.lineHeight,
  marginTop: spacing.xs,
  marginBottom: spacing.sm,
  fontSize: typography.value.fontSize,
  adjustsFontSizeToFit: true,
};

const messageStyle: TextWidgetStyle = {
  marginVertical: spacing.xs,
  fontSize: typography.button.fontSize,
};
