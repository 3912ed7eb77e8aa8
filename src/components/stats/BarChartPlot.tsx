import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { typography } from '../../theme/typography';
import { AppText } from '../common/AppText';
import {
  calculateAxisLabelFrames,
  calculateBarFrames,
  calculateLabelFrame,
  findMaxBarHeight,
  PLOT_HEIGHT,
  type ChartBar,
} from './chartLayout';

const LABEL_ROW_HEIGHT = 22;
const BASELINE_Y = LABEL_ROW_HEIGHT + PLOT_HEIGHT;
export const CHART_HEIGHT = BASELINE_Y + LABEL_ROW_HEIGHT;
const GRID_LINE_YS = [LABEL_ROW_HEIGHT, LABEL_ROW_HEIGHT + PLOT_HEIGHT / 2];
const MAX_BAR_RADIUS = 6;
const VALUE_FONT_SIZE = 12;
/** The readout below the chart repeats the selection at the full text size. */
const MAX_LABEL_FONT_SCALE = 1.2;
/** Added on both sides of a label, so that a low width estimate never truncates it. */
const LABEL_PADDING = 8;

interface BarChartPlotProps {
  bars: readonly ChartBar[];
  selectedBar: ChartBar | undefined;
  width: number;
}

export function BarChartPlot({
  bars,
  selectedBar,
  width,
}: BarChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const fontScale = useFontScale(MAX_LABEL_FONT_SCALE);
  const barFrames = calculateBarFrames(bars, width);
  const axisLabels = calculateAxisLabelFrames(
    barFrames,
    width,
    typography.micro.fontSize * fontScale,
  );
  const selectedFrame = barFrames.find(frame => frame.bar === selectedBar);
  const valueLabel =
    selectedFrame &&
    calculateLabelFrame(
      formatNumber(selectedFrame.bar.value),
      selectedFrame,
      width,
      VALUE_FONT_SIZE * fontScale,
    );
  const valueOffset = valueLabel ? findMaxBarHeight(barFrames, valueLabel) : 0;

  function getBarColor(bar: ChartBar): string {
    if (bar === selectedBar) {
      return colors.accentFill;
    }
    return bar.value > 0 ? colors.neutralData : colors.track;
  }

  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={CHART_HEIGHT}>
        {GRID_LINE_YS.map(y => (
          <Line
            key={y}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeDasharray="3 4"
          />
        ))}
        {selectedFrame && (
          <Rect
            x={selectedFrame.left + (selectedFrame.width - 1) / 2}
            y={BASELINE_Y - valueOffset}
            width={1}
            height={valueOffset}
            fill={colors.accentFill}
          />
        )}
        {barFrames.map(frame => (
          <Rect
            key={frame.bar.key}
            x={frame.left}
            y={BASELINE_Y - frame.height}
            width={frame.width}
            height={frame.height}
            rx={Math.min(MAX_BAR_RADIUS, frame.width / 3, frame.height / 2)}
            fill={getBarColor(frame.bar)}
          />
        ))}
      </Svg>
      {valueLabel && (
        <AppText
          variant="micro"
          weight="bold"
          fontSize={VALUE_FONT_SIZE}
          maxFontScale={MAX_LABEL_FONT_SCALE}
          isFigure
          align="center"
          style={[
            styles.label,
            {
              left: valueLabel.left - LABEL_PADDING,
              width: valueLabel.width + 2 * LABEL_PADDING,
              bottom: LABEL_ROW_HEIGHT + valueOffset,
            },
          ]}
        >
          {valueLabel.text}
        </AppText>
      )}
      {axisLabels.map(label => (
        <AppText
          key={label.left}
          variant="micro"
          tone="textSecondary"
          maxFontScale={MAX_LABEL_FONT_SCALE}
          align="center"
          style={[
            styles.label,
            {
              left: label.left - LABEL_PADDING,
              width: label.width + 2 * LABEL_PADDING,
              top: BASELINE_Y,
            },
          ]}
        >
          {label.text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', marginTop: 6, marginBottom: 3 },
});
