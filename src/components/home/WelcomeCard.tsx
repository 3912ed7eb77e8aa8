import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { MascotArtwork } from '../artwork/MascotArtwork';
import { EmptyState } from '../common/EmptyState';

/** The first mascot stage leaves this share of its square empty at the top. */
const MASCOT_TOP_MARGIN_RATIO = 0.36;

interface WelcomeCardProps {
  onAddExercise: () => void;
}

export function WelcomeCard({ onAddExercise }: WelcomeCardProps): ReactElement {
  const { t } = useTranslation();
  const mascotSize = useLayout().isCompact ? 160 : 280;
  return (
    <EmptyState
      isHero
      artwork={
        <View style={{ marginTop: -mascotSize * MASCOT_TOP_MARGIN_RATIO }}>
          <MascotArtwork stage={1} size={mascotSize} />
        </View>
      }
      title={t('home.empty.title')}
      message={t('home.empty.message')}
      action={{
        label: t('home.empty.action'),
        icon: Plus,
        onPress: onAddExercise,
      }}
      footnote={t('home.empty.footnote')}
    />
  );
}
