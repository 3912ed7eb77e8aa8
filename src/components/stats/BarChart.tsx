import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { AccessibleBars } from './AccessibleBars';
import { BarChartPlot, CHART_HEIGHT } from './BarChartPlot';
import { findBarAt, type ChartBar } from './chartLayout';
import { ChartReadout } from './ChartReadout';

/** The axis on which a touch first moves this far decides between selecting and scrolling. */
const DRAG_THRESHOLD = 8;
const MAX_TAP_DURATION_MS = 5_000;

interface BarChartProps<Bar> {
  /** The chart's name for screen readers. */
  label: string;
  bars: readonly Bar[];
  /** The selection until the trainee makes one. `null` selects nothing. */
  defaultIndex: number | null;
  /** Adds a button that opens the selected bar's day. */
  onOpenDay?: (bar: Bar) => void;
}

export function BarChart<Bar extends ChartBar>({
  label,
  bars,
  defaultIndex,
  onOpenDay,
}: BarChartProps<Bar>): ReactElement {
  const [width, setWidth] = useState(0);
  const [selectedKey, setSelectedKey] = useState<string>();
  const defaultBar = defaultIndex === null ? undefined : bars[defaultIndex];
  const selectedBar = bars.find(bar => bar.key === selectedKey) ?? defaultBar;

  function handleTouch({ x }: { x: number }): void {
    setSelectedKey(findBarAt(bars, x, width)?.key);
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: handleTouch,
    onUpdate: handleTouch,
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDeltaY: DRAG_THRESHOLD,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: handleTouch,
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  return (
    <View role="group" aria-label={label}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > 0 && (
            <BarChartPlot bars={bars} selectedBar={selectedBar} width={width} />
          )}
          <AccessibleBars bars={bars} onSelect={setSelectedKey} />
        </View>
      </GestureDetector>
      {selectedBar && (
        <ChartReadout
          bar={selectedBar}
          onOpenDay={onOpenDay && (() => onOpenDay(selectedBar))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
