import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CatalogEntry } from '../../data/catalog/catalogEntries';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/spacing';
import { CategoryIcon } from '../artwork/CategoryIcon';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

interface CatalogRowProps {
  entry: CatalogEntry;
  /** The exercise is on the trainee's list. */
  isAdded: boolean;
  /** The exercise is in the detail pane. */
  isSelected: boolean;
  onOpen: (exerciseId: string) => void;
}

function CatalogRowView({
  entry,
  isAdded,
  isSelected,
  onOpen,
}: CatalogRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const description = entry.isCustom
    ? t('catalog.custom.title')
    : entry.muscleNames.join(' · ');
  const isTimed = entry.mode === 'timed';
  const label = [
    entry.name,
    description,
    isTimed && t('catalog.timed'),
    isAdded && t('catalog.added'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      aria-label={label}
      aria-selected={isSelected}
      isSelected={isSelected}
      onPress={() => onOpen(entry.id)}
      style={styles.row}
    >
      <CategoryIcon category={entry.category} size={sizes.control} />
      <View style={styles.texts}>
        <AppText variant="name">{entry.name}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {description}
        </AppText>
      </View>
      {isAdded && <Badge label={t('catalog.added')} icon={Check} />}
      {isTimed && !isAdded && (
        <Badge
          label={t('catalog.timed')}
          icon={Timer}
          color={colors.textSecondary}
        />
      )}
      <ChevronRight color={colors.textSecondary} size={18} />
    </Card>
  );
}

export const CatalogRow = memo(CatalogRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.cardGap,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1 },
});
