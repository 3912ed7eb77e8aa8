import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { SUMMARY_ARTWORK_SIZE, SummaryHeading } from './SummaryHeading';

interface RestDayCardProps {
  /** Omitted when nothing is scheduled, since the date is then a rest day without a mark. */
  onUnmark?: () => void;
}

export function RestDayCard({ onUnmark }: RestDayCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <HeroCard style={styles.card}>
      <SummaryHeading
        label={t('home.rest.label')}
        title={t('common.restDay')}
        caption={t(onUnmark ? 'home.rest.marked' : 'home.rest.unscheduled')}
      >
        <View style={[styles.iconDisc, { backgroundColor: colors.heroTrack }]}>
          <MoonStar color={colors.heroAccent} size={34} />
        </View>
      </SummaryHeading>
      {onUnmark && (
        <Button
          size="small"
          label={t('home.rest.unmark')}
          onPress={onUnmark}
          style={styles.button}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  iconDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SUMMARY_ARTWORK_SIZE,
    height: SUMMARY_ARTWORK_SIZE,
    borderRadius: radii.pill,
  },
  button: { alignSelf: 'flex-start' },
});
