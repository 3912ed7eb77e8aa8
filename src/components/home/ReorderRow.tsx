import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { NamedExercise } from '../../data/resolveExercise';
import { useLayout } from '../../hooks/useLayout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { durations } from '../../theme/motion';
import { sizes, spacing } from '../../theme/spacing';
import { CategoryIcon } from '../artwork/CategoryIcon';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

interface ReorderRowProps {
  exercise: NamedExercise;
  /** In the stored order. */
  index: number;
  /** In the order that the current drag would store. */
  displayedIndex: number;
  lastIndex: number;
  /** Includes the gap below the row. */
  rowHeight: number;
  isDragging: boolean;
  onDrag: (targetIndex: number) => void;
  onMove: (targetIndex: number) => void;
}

/** Moves by dragging its handle, or with the arrow buttons that screen readers use. */
export function ReorderRow({
  exercise,
  index,
  displayedIndex,
  lastIndex,
  rowHeight,
  isDragging,
  onDrag,
  onMove,
}: ReorderRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const duration = useReducedMotion() ? 0 : durations.fast;
  const offsetY = useSharedValue(index * rowHeight);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  useEffect(() => {
    if (!isDragging) {
      offsetY.set(withTiming(displayedIndex * rowHeight, { duration }));
    }
  }, [displayedIndex, duration, isDragging, offsetY, rowHeight]);

  const getPosition = (translationY: number): number =>
    clamp(index + translationY / rowHeight, 0, lastIndex);
  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: 1,
    onUpdate: ({ translationY }) => {
      const position = getPosition(translationY);
      offsetY.set(position * rowHeight);
      if (!isDragging || Math.round(position) !== displayedIndex) {
        onDrag(Math.round(position));
      }
    },
    onDeactivate: ({ translationY, canceled }) =>
      onMove(canceled ? index : Math.round(getPosition(translationY))),
  });

  return (
    <Animated.View
      style={[
        styles.row,
        { height: rowHeight },
        isDragging && styles.draggedRow,
        offsetStyle,
      ]}
    >
      <Card isSelected={isDragging} style={styles.card}>
        <GestureDetector gesture={dragGesture}>
          <View
            testID="drag-handle"
            aria-hidden
            collapsable={false}
            style={styles.handle}
          >
            <GripVertical color={colors.textSecondary} size={20} />
            {!isNarrow && (
              <CategoryIcon category={exercise.category} size={36} />
            )}
          </View>
        </GestureDetector>
        <AppText
          variant="name"
          fontSize={15}
          maxFontScale={1.4}
          numberOfLines={3}
          style={styles.name}
        >
          {exercise.name}
        </AppText>
        <IconButton
          icon={ChevronUp}
          label={t('home.reorder.moveUp', { name: exercise.name })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('home.reorder.moveDown', { name: exercise.name })}
          isDisabled={index === lastIndex}
          onPress={() => onMove(index + 1)}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, paddingBottom: spacing.sm },
  draggedRow: { zIndex: 1 },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 0,
    paddingRight: 10,
  },
  handle: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  name: { flex: 1 },
});
