import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import type { Unlockable } from '../../domain/rewards/reward';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { Barbell } from '../barbell/Barbell';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { RepSoundIcon } from '../effects/RepSoundIcon';
import { ScaleIn } from './ScaleIn';

const MAX_BARBELL_WIDTH = 320;
const MAX_EFFECT_AREA_HEIGHT = 210;
/** The hint would show through a playing effect, so it appears afterwards. */
const HINT_FADE_IN = FadeIn.delay(1_000).reduceMotion(ReduceMotion.Never);

export interface UnlockableSampleProps {
  unlockable: Unlockable;
  /** Rises with each play of the sound or effect. */
  playCount: number;
  onPlay: () => void;
}

/** A loaded barbell, or the button that plays a sound or an effect. */
export function UnlockableSample({
  unlockable,
  playCount,
  onPlay,
}: UnlockableSampleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useLayout();

  if (unlockable.kind === 'plateTheme') {
    return (
      <View style={styles.sample}>
        <Barbell
          plateThemeId={unlockable.itemId}
          setCount={5}
          plateCount={5}
          width={Math.min(
            MAX_BARBELL_WIDTH,
            width - 2 * (spacing.gutter + spacing.lg),
          )}
        />
      </View>
    );
  }
  const hint = (
    <AppText
      variant="caption"
      tone="heroTextSecondary"
      maxFontScale={1.5}
      align="center"
    >
      {t('gym.tapToPlay')}
    </AppText>
  );
  return (
    <AppPressable
      aria-label={t('gym.playPreview')}
      onPress={() => onPlay()}
      style={[
        styles.sample,
        unlockable.kind === 'effect' && {
          height: Math.min(MAX_EFFECT_AREA_HEIGHT, height / 4),
        },
      ]}
    >
      {unlockable.kind === 'sound' ? (
        <>
          <ScaleIn key={playCount}>
            <RepSoundIcon soundId={unlockable.itemId} size={76} />
          </ScaleIn>
          {hint}
        </>
      ) : (
        <Animated.View
          key={`${unlockable.id}/${playCount}`}
          entering={HINT_FADE_IN}
          style={styles.sample}
        >
          <Pointer color={colors.heroTextSecondary} size={28} />
          {hint}
        </Animated.View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  sample: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 104,
  },
});
