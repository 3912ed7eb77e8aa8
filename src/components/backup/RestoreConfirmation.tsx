import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryOverview } from '../../domain/backup';
import type { LocalDate } from '../../domain/localDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { HeroCard } from '../common/HeroCard';
import { ScrollContent } from '../common/ScrollContent';
import { OverviewFigures } from './OverviewFigures';

interface RestoreConfirmationProps {
  createdDate: LocalDate;
  backupOverview: HistoryOverview;
  /** `null` while the history is loading. */
  deviceOverview: HistoryOverview | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The buttons scroll with the content, so that the warning comes before them on any screen. */
export function RestoreConfirmation({
  createdDate,
  backupOverview,
  deviceOverview,
  onConfirm,
  onCancel,
}: RestoreConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDayYear } = useFormatters();
  const title = t('backup.review.createdOn', {
    date: formatMonthDayYear(createdDate),
  });
  useAnnouncement(title);
  return (
    <ScrollContent>
      <HeroCard testID="backup-overview" style={styles.card}>
        <View style={styles.titles}>
          <AppText variant="label" tone="heroAccent">
            {t('backup.review.backupLabel')}
          </AppText>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </View>
        <OverviewFigures
          overview={backupOverview}
          labelTone="heroTextSecondary"
        />
      </HeroCard>
      <Card testID="device-overview" style={styles.card}>
        <View style={styles.titles}>
          <AppText variant="label" tone="danger">
            {t('backup.review.deviceLabel')}
          </AppText>
          <AppText variant="heading" role="heading">
            {t('backup.review.deviceTitle')}
          </AppText>
        </View>
        <OverviewFigures overview={deviceOverview} labelTone="textSecondary" />
        <Divider />
        <AppText maxFontScale={1.6}>{t('backup.review.warning')}</AppText>
      </Card>
      <Button
        label={t('backup.review.confirm')}
        variant="danger"
        onPress={onConfirm}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titles: { gap: spacing.xs },
});
