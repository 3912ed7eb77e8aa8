import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';

export function PrivacySummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <HeroCard style={styles.card}>
      <View>
        <ShieldCheck color={colors.heroAccent} size={32} />
      </View>
      <AppText variant="heading" role="heading">
        {t('settings.privacy.summary.title')}
      </AppText>
      <AppText tone="heroTextSecondary">
        {t('settings.privacy.summary.text')}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
