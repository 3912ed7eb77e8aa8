import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/localDate';
import type { Medal } from '../../domain/rewards/reward';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { MedalArtwork } from '../artwork/MedalArtwork';
import type { ModalProps } from '../common/AppModal';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet } from '../common/Sheet';
import {
  formatRewardName,
  formatRewardRule,
  formatRuleProgress,
} from './rewardText';

interface MedalSheetProps extends ModalProps {
  medal: Medal;
  metricValue: number;
  /** Undefined while the medal is locked. */
  earnedDate: LocalDate | undefined;
}

export function MedalSheet({
  medal,
  metricValue,
  earnedDate,
  ...modalProps
}: MedalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { formatMonthDayYear } = useFormatters();
  const { family, tier, rule } = medal;
  return (
    <Sheet
      {...modalProps}
      title={formatRewardName(t, medal)}
      accessory={
        <Badge label={t(`gym.tiers.${tier}`)} color={colors.textSecondary} />
      }
      footer={
        <Button
          label={t('common.done')}
          variant="secondary"
          size="medium"
          onPress={modalProps.onClose}
        />
      }
    >
      <View style={styles.content}>
        <MedalArtwork
          family={family}
          tier={earnedDate ? tier : 'locked'}
          size={isCompact ? 96 : 148}
        />
        <AppText variant="name" align="center" maxFontScale={1.5}>
          {formatRewardRule(t, medal)}
        </AppText>
        {earnedDate ? (
          <Badge
            icon={Check}
            label={t('gym.earnedOn', { date: formatMonthDayYear(earnedDate) })}
          />
        ) : (
          <>
            <ProgressBar
              label={t('gym.progress')}
              fraction={metricValue / rule.threshold}
              style={styles.progress}
            />
            <AppText variant="caption" tone="textSecondary" isFigure>
              {formatRuleProgress(t, rule, metricValue)}
            </AppText>
          </>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  progress: { alignSelf: 'stretch' },
});
