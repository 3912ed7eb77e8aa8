import type { ReactElement } from 'react';
import { getHitSlop } from '../../theme/spacing';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { Badge, BADGE_HEIGHT, type BadgeProps } from './Badge';
import { TAB_ROLE } from './tabRoles';

interface ChipProps
  extends Omit<BadgeProps, 'isFilled'>, Omit<AppPressableProps, 'children'> {
  onPress: () => void;
  role?: 'button' | 'tab' | 'radio';
  isSelected?: boolean;
}

export function Chip({
  label,
  color,
  icon,
  onPress,
  role = 'button',
  isSelected,
  ...pressableProps
}: ChipProps): ReactElement {
  const isRadio = role === 'radio';
  return (
    <AppPressable
      role={role === 'tab' ? TAB_ROLE : role}
      aria-checked={isRadio ? isSelected : undefined}
      aria-selected={isRadio ? undefined : isSelected}
      hitSlop={getHitSlop(BADGE_HEIGHT)}
      {...pressableProps}
      onPress={() => onPress()}
    >
      <Badge label={label} color={color} icon={icon} isFilled={isSelected} />
    </AppPressable>
  );
}
