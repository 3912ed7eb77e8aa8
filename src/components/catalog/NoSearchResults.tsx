import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  const title = t('catalog.noResults.title');
  useAnnouncement(title);
  return (
    <ScrollContent>
      <EmptyState
        artwork={<MascotArtwork stage={1} size={96} />}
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
