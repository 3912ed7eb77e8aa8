import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Weekday } from '../../domain/localDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { sizes } from '../../theme/spacing';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { getControlColors } from '../common/controlColors';

interface WeekdayToggleProps {
  weekday: Weekday;
  isSelected: boolean;
  onToggle: () => void;
}

export function WeekdayToggle({
  weekday,
  isSelected,
  onToggle,
}: WeekdayToggleProps): ReactElement {
  const { colors } = useTheme();
  const { formatWeekday } = useFormatters();
  const { backgroundColor, contentColor } = getControlColors(
    isSelected ? 'primary' : 'secondary',
    colors,
  );
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatWeekday(weekday, 'long')}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <AppText weight="bold" maxFontScale={1.3} color={contentColor}>
          {formatWeekday(weekday, 'narrow')}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  circle: {
    width: '100%',
    maxWidth: sizes.control,
    aspectRatio: 1,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
