import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { AppPressable } from './AppPressable';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';

interface ListRowProps extends ListRowContentProps {
  /** Makes the row a button. Its `accessory` then defaults to a chevron; `null` removes that. */
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  if (!onPress) {
    return <ListRowContent {...contentProps} />;
  }
  return (
    <AppPressable isDisabled={isDisabled} onPress={() => onPress()}>
      <ListRowContent
        accessory={<ChevronRight color={colors.textSecondary} size={18} />}
        {...contentProps}
      />
    </AppPressable>
  );
}
