import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement } from 'react';
import type { ModalProps } from './AppModal';
import { DividedList } from './DividedList';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon?: LucideIcon;
  /** The current setting, shown after the label. */
  value?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Runs after the sheet has closed, so it may open another sheet or dialog. */
  onPress: () => void;
}

interface MenuSheetProps extends Omit<ModalProps, 'onClosed'> {
  title: string;
  items: readonly MenuItem[];
}

export function MenuSheet({
  items,
  onClose,
  ...sheetProps
}: MenuSheetProps): ReactElement {
  const pendingItemRef = useRef<MenuItem | null>(null);

  function closeWithItem(item: MenuItem | null): void {
    pendingItemRef.current = item;
    onClose();
  }

  function handleClosed(): void {
    const pendingItem = pendingItemRef.current;
    pendingItemRef.current = null;
    pendingItem?.onPress();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={() => closeWithItem(null)}
      onClosed={handleClosed}
    >
      <DividedList>
        {items.map(item => (
          <ListRow
            key={item.label}
            {...item}
            accessory={null}
            onPress={() => closeWithItem(item)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
