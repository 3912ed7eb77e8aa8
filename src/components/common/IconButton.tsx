import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { getHitSlop, sizes } from '../../theme/spacing';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { getControlColors, type ControlVariant } from './controlColors';

interface IconButtonProps extends Omit<AppPressableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  iconSize?: number;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'secondary',
  iconSize = 22,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundColor, borderColor, contentColor } = getControlColors(
    variant,
    colors,
  );
  return (
    <AppPressable
      aria-label={label}
      hitSlop={getHitSlop(sizes.control)}
      {...pressableProps}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor, borderColor },
        borderColor !== undefined && styles.outlined,
        style,
      ]}
    >
      <Icon color={contentColor} size={iconSize} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1 },
});
