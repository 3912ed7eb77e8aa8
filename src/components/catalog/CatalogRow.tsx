import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CatalogEntry } from '../../data/catalog/catalogEntries';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CatalogRowMark } from './CatalogRowMark';
import { CatalogThumbnail } from './CatalogThumbnail';
import { useCatalogRowLayout } from './useCatalogRowLayout';

const MAX_MUSCLE_COUNT = 2;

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
  const { isStacked, isMarkLabelHidden } = useCatalogRowLayout();
  const isTimed = entry.mode === 'timed';
  const description = entry.isCustom
    ? t('catalog.custom.title')
    : entry.muscleNames.slice(0, MAX_MUSCLE_COUNT).join(' · ');
  const label = [
    entry.name,
    description,
    isTimed && t('catalog.timed'),
    isAdded && t('catalog.added'),
  ]
    .filter(Boolean)
    .join(', ');
  const texts = (
    <>
      <AppText variant="name">{entry.name}</AppText>
      <AppText variant="caption" tone="textSecondary">
        {description}
      </AppText>
    </>
  );

  return (
    <Card
      aria-label={label}
      aria-selected={isSelected}
      isSelected={isSelected}
      onPress={() => onOpen(entry.id)}
      style={[styles.spacing, !isStacked && styles.card]}
    >
      <View style={styles.row}>
        <CatalogThumbnail exercise={entry} />
        {!isStacked && <View style={styles.textsBeside}>{texts}</View>}
        <CatalogRowMark
          isAdded={isAdded}
          isTimed={isTimed}
          isLabelHidden={isMarkLabelHidden}
        />
      </View>
      {/* Large text needs the card's full width to keep long words whole. */}
      {isStacked && <View style={styles.textsBelow}>{texts}</View>}
    </Card>
  );
}

export const CatalogRow = memo(CatalogRowView);

const styles = StyleSheet.create({
  // The list estimates offsets from its cells' heights, which would not include a `gap`.
  spacing: { marginTop: spacing.sm },
  card: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  textsBeside: { flex: 1, marginLeft: 6 },
  textsBelow: { marginTop: spacing.sm },
});
