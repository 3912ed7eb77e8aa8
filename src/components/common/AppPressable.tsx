import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../../theme/opacities';

export interface AppPressableProps extends Omit<
  PressableProps,
  'style' | 'disabled'
> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the app's pressed and disabled states. Its default role is `button`. */
export function AppPressable({
  isDisabled = false,
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      style={({ pressed }) => [
        isDisabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
