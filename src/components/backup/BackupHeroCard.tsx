import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryOverview } from '../../domain/backup';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { OverviewFigures } from './OverviewFigures';

interface BackupHeroCardProps {
  /** `null` while the history is loading. */
  overview: HistoryOverview | null;
  isDisabled: boolean;
  onSave: () => void;
}

export function BackupHeroCard({
  overview,
  isDisabled,
  onSave,
}: BackupHeroCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {t('backup.intro.title')}
        </AppText>
        <AppText tone="heroTextSecondary" maxFontScale={1.6}>
          {t('backup.intro.message')}
        </AppText>
      </View>
      <OverviewFigures overview={overview} labelTone="heroTextSecondary" />
      <Button
        icon={DatabaseBackup}
        label={t('backup.save')}
        isDisabled={isDisabled}
        onPress={onSave}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  texts: { gap: spacing.xs },
});
