import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useTimeout } from '../../hooks/useTimeout';
import { durations } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { ThemeContext } from '../../theme/ThemeProvider';
import { darkTheme } from '../../theme/themes';
import { AppText } from './AppText';
import { Button } from './Button';
import { ToastInsetContext } from './ToastInsetProvider';
import { LIST_PANE_SIZE } from './TwoPane';

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called after `durations.toast`, or when the action is pressed. */
  onDismiss: () => void;
}

/**
 * Never covers the Counter card: it is above the tab bar, within the list pane of
 * two, and over the header on a screen without a tab bar.
 * Give each toast its own `key`, so that a repeated message restarts the timeout.
 */
export function Toast({
  message,
  action,
  onDismiss,
}: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(ToastInsetContext);
  const { isCompactLandscape, isLargeText, isTwoPane } = useLayout();
  const isStacked = isLargeText && !isCompactLandscape;
  const isAtBottom = bottomInset > 0;
  useAnnouncement(message);

  useTimeout(onDismiss, durations.toast, message);

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.overlay,
        isAtBottom ? { bottom: bottomInset } : { top: insets.top },
        { left: insets.left },
        isAtBottom && isTwoPane ? styles.listPane : { right: insets.right },
      ]}
    >
      <Animated.View
        pointerEvents="box-none"
        entering={FadeIn.duration(durations.fast)}
        style={[styles.toast, !isStacked && styles.row]}
      >
        <ThemeContext value={darkTheme}>
          <View style={[styles.message, !isStacked && styles.rowMessage]}>
            <AppText
              role="alert"
              variant="caption"
              fontSize={14}
              maxFontScale={1.5}
            >
              {message}
            </AppText>
          </View>
          {action && (
            <Button
              label={action.label}
              variant="text"
              size="medium"
              onPress={handleActionPress}
              style={isStacked ? styles.stackedAction : styles.rowAction}
            />
          )}
        </ThemeContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  listPane: { ...LIST_PANE_SIZE, marginLeft: spacing.sm },
  toast: {
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    minHeight: 56,
    borderRadius: radii.button,
    borderWidth: 1,
    // Dark in both themes, so that it stands out from light cards.
    borderColor: darkTheme.colors.heroBorder,
    backgroundColor: darkTheme.colors.raised,
    boxShadow: `0 6px 20px ${darkTheme.colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  rowMessage: { flex: 1 },
  rowAction: { maxWidth: '45%' },
  stackedAction: { alignSelf: 'flex-end', marginTop: -spacing.md },
});
