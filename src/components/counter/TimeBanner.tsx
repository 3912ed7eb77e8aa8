import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';

interface TimeBannerProps {
  icon: LucideIcon;
  seconds: number;
  /** Dims the time when false. */
  isRunning: boolean;
  label?: string;
}

export function TimeBanner({
  icon: Icon,
  seconds,
  isRunning,
  label,
}: TimeBannerProps): ReactElement {
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const color = isRunning ? colors.heroAccent : colors.heroTextSecondary;
  return (
    <View accessible role="timer" style={styles.banner}>
      <Icon color={color} size={30} />
      {label ? (
        <AppText variant="heading" maxFontScale={1} color={color}>
          {label}
        </AppText>
      ) : null}
      <AppText
        variant="display"
        fontSize={label ? 36 : 44}
        maxFontScale={1}
        isFigure
        color={color}
      >
        {formatDuration(seconds * 1000)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
