import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { durations } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { ModalScrollView } from './ModalScrollView';

const CLOSE_DISTANCE = 80;
/** In dp per second. */
const CLOSE_VELOCITY = 800;

export interface SheetPanelProps {
  title: string;
  /** Shown beside the title, such as a `Badge`. */
  accessory?: ReactNode;
  /** Stays visible below the scrolling children and above the keyboard. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({
  title,
  accessory,
  footer,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInsetStyle = {
    paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.sm,
  };
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const shouldClose =
        !canceled &&
        (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
      // The panel returns in either case, because `onClose` may keep the sheet open.
      dragOffset.set(
        withDelay(
          shouldClose ? durations.sheet : 0,
          withTiming(0, { duration: durations.fast }),
        ),
      );
      if (shouldClose) {
        onClose();
      }
    },
  });

  return (
    <Animated.View
      style={[styles.panel, { backgroundColor: colors.card }, dragStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.section}>
          <View style={[styles.handle, { backgroundColor: colors.track }]} />
          <View style={styles.titleRow}>
            <AppText
              variant="heading"
              role="heading"
              maxFontScale={1.3}
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </AppText>
            {accessory}
          </View>
        </View>
      </GestureDetector>
      <ModalScrollView
        contentContainerStyle={[
          styles.section,
          styles.content,
          !footer && bottomInsetStyle,
        ]}
      >
        {children}
      </ModalScrollView>
      {footer ? (
        <View style={[styles.section, bottomInsetStyle]}>{footer}</View>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.readableWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  section: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 6,
    borderRadius: radii.pill,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  content: { gap: spacing.md },
});
