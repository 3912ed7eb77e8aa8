import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

export interface KeypadKeyProps {
  label: string;
  /** Replaces the visible label and the key's background. */
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

export function KeypadKey({
  label,
  icon: Icon,
  isDisabled,
  onPress,
}: KeypadKeyProps): ReactElement {
  const { colors, isDark } = useTheme();
  // The light theme's raised colour is too close to the screen's background.
  const backgroundColor = isDark ? colors.raised : colors.track;
  return (
    <AppPressable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.key, !Icon && { backgroundColor }]}
    >
      {Icon ? (
        <Icon color={colors.text} size={28} />
      ) : (
        <AppText
          variant="value"
          weight="bold"
          fontSize={28}
          maxFontScale={1.3}
          isFigure
        >
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
