import {
  memo,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  type ListRenderItem,
} from 'react-native';
import type { CatalogEntry } from '../../data/catalog/catalogEntries';
import type { GoalsInForce } from '../../domain/goal';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/spacing';
import { ScrollPaddingContext } from '../common/Screen';
import { SectionLabel } from '../common/SectionLabel';
import { CatalogRow } from './CatalogRow';

interface CatalogListProps {
  title: string;
  entries: readonly CatalogEntry[];
  goals: GoalsInForce;
  selectedExerciseId: string | undefined;
  onOpen: (exerciseId: string) => void;
}

function CatalogListView({
  title,
  entries,
  goals,
  selectedExerciseId,
  onOpen,
}: CatalogListProps): ReactElement {
  const { formatNumber } = useFormatters();
  const paddingBottom = useContext(ScrollPaddingContext);
  const listRef = useRef<FlatList<CatalogEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [entries]);

  const renderRow = useCallback<ListRenderItem<CatalogEntry>>(
    ({ item }) => (
      <CatalogRow
        entry={item}
        isAdded={goals.get(item.id)?.active ?? false}
        isSelected={item.id === selectedExerciseId}
        onOpen={onOpen}
      />
    ),
    [goals, onOpen, selectedExerciseId],
  );

  return (
    <FlatList
      ref={listRef}
      testID="catalog-list"
      data={entries}
      renderItem={renderRow}
      ListHeaderComponent={
        <SectionLabel label={title} detail={formatNumber(entries.length)} />
      }
      // Small batches keep each render short, because every row has SVG artwork.
      initialNumToRender={8}
      maxToRenderPerBatch={3}
      windowSize={5}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

export const CatalogList = memo(CatalogListView);

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
  },
});
