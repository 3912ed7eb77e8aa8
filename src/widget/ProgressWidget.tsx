import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { MediumLayout } from './MediumLayout';
import { SmallLayout } from './SmallLayout';
import type { WidgetLayoutProps } from './widgetLayout';
import { WIDGET_URL } from './widgetUrl';

const MEDIUM_LAYOUT_MIN_WIDTH = 250;

/** The library calls widget components as plain functions: no hooks, fragments or `memo`. */
export function ProgressWidget({
  content,
  colors,
  width,
  height,
}: WidgetLayoutProps): React.JSX.Element {
  const isMedium = width >= MEDIUM_LAYOUT_MIN_WIDTH;
  const Layout = isMedium ? MediumLayout : SmallLayout;
  const horizontalPadding = isMedium ? spacing.xl : spacing.md;
  const { title, progress, summaryText } = content;
  const backgroundGradient: FlexWidgetStyle['backgroundGradient'] = {
    from: colors.heroGradient.at(0) as HexColor,
    to: colors.heroGradient.at(-1) as HexColor,
    orientation: 'TL_BR',
  };

  return (
    <FlexWidget
      // OPEN_APP would resume the last screen instead of Home.
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={[title, progress?.percentageText, summaryText]
        .filter(Boolean)
        .join(', ')}
      style={{ ...containerStyle, backgroundGradient }}
    >
      <Layout
        content={content}
        colors={colors}
        width={width - 2 * horizontalPadding}
        height={height - 2 * spacing.lg}
      />
    </FlexWidget>
  );
}

const containerStyle: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.sheet,
};
