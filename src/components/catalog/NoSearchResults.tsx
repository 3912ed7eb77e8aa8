import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { MascotArtwork } from '../artwork/MascotArtwork';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface NoSearchResultsProps {
  /** The query, as the name of the exercise that `onCreate` creates. */
  name: string;
  onCreate: () => void;
}

export function NoSearchResults({
  name,
  onCreate,
}: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const title = t('catalog.noResults.title');
  useAnnouncement(title);
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <EmptyState
        artwork={!isCompact && <MascotArtwork stage={2} size={130} />}
        title={title}
        message={t('catalog.noResults.message')}
        action={{
          label: t('catalog.noResults.create', { name }),
          icon: Plus,
          onPress: onCreate,
        }}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // At the top, the action does not move when the keyboard opens or closes.
  content: { flexGrow: 0 },
});
