import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { Badge } from '../common/Badge';

interface CatalogRowMarkProps {
  isAdded: boolean;
  isTimed: boolean;
  isLabelHidden: boolean;
}

/** The first that applies of "Added", "Timed" and a chevron. A second mark would crowd long names. */
export function CatalogRowMark({
  isAdded,
  isTimed,
  isLabelHidden,
}: CatalogRowMarkProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!isAdded && !isTimed) {
    return <ChevronRight color={colors.textSecondary} size={18} />;
  }
  const { Icon, color, label } = isAdded
    ? { Icon: Check, color: colors.accent, label: t('catalog.added') }
    : { Icon: Timer, color: colors.textSecondary, label: t('catalog.timed') };
  return isLabelHidden ? (
    <Icon color={color} size={20} />
  ) : (
    <Badge label={label} icon={Icon} color={color} />
  );
}
