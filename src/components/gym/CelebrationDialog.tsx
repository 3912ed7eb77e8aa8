import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Reward, Unlockable } from '../../domain/rewards/reward';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { AppModal, type ModalProps } from '../common/AppModal';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { CelebratedReward } from './CelebratedReward';
import { CelebratedRewardList } from './CelebratedRewardList';
import { EffectPlayer } from './EffectPlayer';
import { formatUnlockText } from './rewardText';

interface CelebrationDialogProps extends ModalProps {
  rewards: readonly Reward[];
  /** Offered when the only reward is an unlockable. */
  onUse: (unlockable: Unlockable) => void;
}

export function CelebrationDialog({
  rewards,
  onUse,
  ...modalProps
}: CelebrationDialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { headline, title } = formatUnlockText(t, rewards);
  const onlyReward = rewards.length === 1 ? rewards[0] : undefined;
  return (
    <AppModal {...modalProps} position="center">
      <HeroCard
        role="alertdialog"
        aria-label={`${headline}, ${title}`}
        style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}
      >
        <EffectPlayer effectId="confetti" />
        <View style={styles.group}>
          <AppText
            variant="label"
            tone="heroAccent"
            align="center"
            maxFontScale={1.3}
          >
            {headline}
          </AppText>
          <AppText
            variant="value"
            role="heading"
            align="center"
            maxFontScale={1.15}
          >
            {title}
          </AppText>
        </View>
        {onlyReward ? (
          <CelebratedReward reward={onlyReward} />
        ) : (
          <CelebratedRewardList rewards={rewards} />
        )}
        <View style={styles.group}>
          <Button label={t('common.continue')} onPress={modalProps.onClose} />
          {onlyReward && 'itemId' in onlyReward && (
            <Button
              label={t('rewards.useNow')}
              variant="text"
              size="medium"
              onPress={() => onUse(onlyReward)}
            />
          )}
        </View>
      </HeroCard>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: spacing.md,
    width: '88%',
    maxWidth: 420,
    padding: spacing.xl,
    borderRadius: radii.counterCard,
  },
  group: { gap: spacing.xs },
});
