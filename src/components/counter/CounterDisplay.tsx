import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExerciseMode } from '../../domain/exercise';
import type { Goal } from '../../domain/goal';
import { clampNumber } from '../../domain/numbers';
import { calculateSetProgress } from '../../domain/setProgress';
import type { PlateThemeId } from '../../domain/unlockableIds';
import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../theme/spacing';
import { Barbell } from '../barbell/Barbell';
import { AppText } from '../common/AppText';
import { calculateCounterLayout } from './counterLayout';
import { CounterStamp } from './CounterStamp';
import { CountRing } from './CountRing';
import { FloatingAmount } from './FloatingAmount';
import { SetStatus } from './SetStatus';

/** The slot height that fits the tallest banner at full size. */
const FULL_BANNER_HEIGHT = 70;

export interface CounterDisplayContent {
  reps: number;
  goal: Goal;
  mode: ExerciseMode;
  plateThemeId: PlateThemeId;
  /** Shown above the ring. With one, the stamp moves to the ring's corner. */
  banner: ReactNode;
  hint: string;
  /** Each new value plays the floating "+5". */
  addFiveAnimationId?: number;
  /** Each new value plays the stamp's landing. */
  stampAnimationId?: number;
}

interface CounterDisplayProps extends CounterDisplayContent {
  width: number;
  height: number;
}

export function CounterDisplay({
  reps,
  goal,
  mode,
  plateThemeId,
  banner,
  hint,
  addFiveAnimationId,
  stampAnimationId,
  width,
  height,
}: CounterDisplayProps): ReactElement {
  const fontScale = useFontScale();
  const { isRow, bannerHeight, ringSize, barbellWidth, maxFontScale } =
    calculateCounterLayout(width, height, fontScale);
  const progress = calculateSetProgress(reps, goal);
  const bannerScale = Math.min(1, bannerHeight / FULL_BANNER_HEIGHT);
  const bannerSlot = (
    <View
      style={[
        styles.bannerSlot,
        { height: bannerHeight, transform: [{ scale: bannerScale }] },
      ]}
    >
      {banner}
    </View>
  );
  const hintText = (
    <AppText
      variant="caption"
      tone="heroTextSecondary"
      align="center"
      maxFontScale={maxFontScale}
      numberOfLines={2}
    >
      {hint}
    </AppText>
  );

  return (
    <View style={[styles.display, isRow && styles.row]}>
      <View style={styles.group}>
        {!isRow && bannerSlot}
        <View>
          <CountRing
            reps={reps}
            progress={progress}
            mode={mode}
            size={ringSize}
          />
          <FloatingAmount
            animationId={addFiveAnimationId}
            ringSize={ringSize}
          />
          {progress.isCompleted && (
            <CounterStamp
              animationId={stampAnimationId}
              isInCorner={isRow || Boolean(banner)}
              ringSize={ringSize}
              bannerHeight={bannerHeight}
            />
          )}
        </View>
      </View>
      <View style={[styles.group, isRow && styles.rowDetails]}>
        {isRow && bannerSlot}
        <SetStatus
          progress={progress}
          setCount={goal.setsPerDay}
          mode={mode}
          fontSize={clampNumber(ringSize / 14, 15, 24)}
          maxFontScale={maxFontScale}
        />
        <Barbell
          plateThemeId={plateThemeId}
          setCount={goal.setsPerDay}
          plateCount={progress.plateCount}
          width={barbellWidth}
        />
        {isRow && hintText}
      </View>
      {!isRow && hintText}
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  row: { flexDirection: 'row', gap: spacing.lg, paddingLeft: spacing.xxl },
  group: { alignItems: 'center', gap: spacing.sm },
  rowDetails: { flex: 1 },
  bannerSlot: { alignItems: 'center', justifyContent: 'center' },
});
