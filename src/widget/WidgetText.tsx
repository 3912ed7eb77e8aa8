import {
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { fontFamilies } from '../theme/typography';

interface WidgetTextProps {
  text: string;
  color: string;
  maxLines?: number;
  style: TextWidgetStyle;
}

export function WidgetText({
  text,
  color,
  maxLines = 1,
  style,
}: WidgetTextProps): React.JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      // The widget is a bitmap of a fixed size, which would clip enlarged text.
      allowFontScaling={false}
      style={{ ...fontStyle, ...style, color: color as HexColor }}
    />
  );
}

// The library applies `fontWeight` to the fallback font too, which draws Korean and Japanese.
const fontStyle: TextWidgetStyle = {
  fontFamily: fontFamilies.extraBold,
  fontWeight: '800',
};
