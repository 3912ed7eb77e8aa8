import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type { ComboTier } from '../../domain/combo';
import { useFormatters } from '../../hooks/useFormatters';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useServices } from '../../hooks/useServices';
import { comboColors } from '../../theme/gradients';
import { springs } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { applyOpacity } from '../../theme/tint';
import { AppText } from '../common/AppText';

const TIER_STYLES = {
  nice: {
    Icon: Sparkles,
    fontSize: 20,
    rotationDegrees: 0,
    glowRadius: 12,
    pulseScale: 0.06,
  },
  great: {
    Icon: Zap,
    fontSize: 22,
    rotationDegrees: -3,
    glowRadius: 22,
    pulseScale: 0.1,
  },
  fever: {
    Icon: Flame,
    fontSize: 24,
    rotationDegrees: 3,
    glowRadius: 32,
    pulseScale: 0.14,
  },
  legend: {
    Icon: Crown,
    fontSize: 26,
    rotationDegrees: -4,
    glowRadius: 44,
    pulseScale: 0.18,
  },
};

interface ComboBannerProps {
  tier: ComboTier;
  combo: number;
}

export function ComboBanner({ tier, combo }: ComboBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { GradientView } = useServices();
  const isMotionReduced = useReducedMotion();
  const { Icon, fontSize, rotationDegrees, glowRadius, pulseScale } =
    TIER_STYLES[tier];
  const { gradient, text, glow } = comboColors[tier];
  const pulse = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${rotationDegrees}deg` },
      { scale: 1 + pulse.get() * pulseScale },
    ],
  }));

  useEffect(() => {
    if (!isMotionReduced) {
      pulse.set(1);
      pulse.set(withSpring(0, springs.bounce));
    }
  }, [combo, isMotionReduced, pulse]);

  return (
    <Animated.View
      style={[
        styles.glow,
        { boxShadow: `0 4px ${glowRadius}px ${applyOpacity(glow, 0.45)}` },
        pulseStyle,
      ]}
    >
      <View style={styles.banner}>
        <GradientView colors={gradient} angle={90} />
        <View>
          <Icon color={text} size={fontSize} />
        </View>
        <AppText
          variant="value"
          fontSize={fontSize}
          maxFontScale={1}
          color={text}
        >
          {t(`common.comboTiers.${tier}`)}
        </AppText>
        <AppText
          variant="value"
          fontSize={fontSize}
          maxFontScale={1}
          color={text}
          isFigure
        >
          ×{formatNumber(combo)}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: { borderRadius: radii.pill },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: 9,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
