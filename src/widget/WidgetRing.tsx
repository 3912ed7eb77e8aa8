import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  type FlexWidgetStyle,
} from 'react-native-android-widget';
import type { ThemeColors } from '../theme/colors';
import type { WidgetContent } from './widgetContent';
import { createIconSvg, createRingSvg } from './widgetSvg';
import { WidgetText } from './WidgetText';

interface WidgetRingProps {
  content: WidgetContent;
  colors: ThemeColors;
  size: number;
}

export function WidgetRing({
  content: { iconName, progress },
  colors,
  size,
}: WidgetRingProps): React.JSX.Element {
  // The icon and the percentage are smaller when they share the ring.
  const iconSize = size * (progress ? 0.17 : 0.34);
  const fontSize = size * (iconName ? 0.2 : 0.24);

  return (
    <OverlapWidget style={{ width: size, height: size }}>
      <SvgWidget
        svg={createRingSvg(progress?.percentage ?? 0, colors)}
        style={{ width: size, height: size }}
      />
      <FlexWidget style={labelStyle}>
        {iconName && (
          <SvgWidget
            svg={createIconSvg(iconName, colors.heroAccent)}
            style={{ width: iconSize, height: iconSize }}
          />
        )}
        {progress && (
          <WidgetText
            text={progress.percentageText}
            color={colors.text}
            style={{ fontSize }}
          />
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}

const labelStyle: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  alignItems: 'center',
  justifyContent: 'center',
};
