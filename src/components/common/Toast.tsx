import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { durations } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Button } from './Button';

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called after `durations.toast`, or when the action is pressed. */
  onDismiss: () => void;
}

/**
 * Positions itself over the header, clear of the Counter card, the keyboard and
 * the tab bar. Give each toast its own `key`, so that a repeated message restarts the timeout.
 */
export function Toast({
  message,
  action,
  onDismiss,
}: ToastProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), durations.toast);
    return () => clearTimeout(timeoutId);
  }, [message]);

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.overlay,
        { top: insets.top, left: insets.left, right: insets.right },
      ]}
    >
      <Animated.View
        pointerEvents="box-none"
        entering={FadeIn.duration(durations.fast)}
        style={[
          styles.toast,
          {
            backgroundColor: colors.raised,
            borderColor: colors.border,
            boxShadow: `0 6px 20px ${colors.shadow}`,
          },
        ]}
      >
        <View style={styles.message}>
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
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    minHeight: 56,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  action: { maxWidth: '45%' },
});
