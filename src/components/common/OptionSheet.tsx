import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import type { ModalProps } from './AppModal';
import { AppPressable } from './AppPressable';
import { DividedList } from './DividedList';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { Sheet } from './Sheet';

interface Option<Value> extends Pick<
  ListRowContentProps,
  'label' | 'description'
> {
  value: Value;
}

interface OptionSheetProps<Value> extends ModalProps {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Called with the chosen value, followed by `onClose`. */
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { colors } = useTheme();

  function handleOptionPress(optionValue: Value): void {
    onChange(optionValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <DividedList role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value: optionValue, ...contentProps }) => (
          <AppPressable
            key={optionValue}
            role="radio"
            aria-checked={optionValue === value}
            aria-label={contentProps.label}
            accessibilityHint={contentProps.description}
            onPress={() => handleOptionPress(optionValue)}
          >
            <ListRowContent
              {...contentProps}
              accessory={
                optionValue === value ? (
                  <CircleCheck color={colors.accent} size={22} />
                ) : (
                  <Circle color={colors.outline} size={22} />
                )
              }
            />
          </AppPressable>
        ))}
      </DividedList>
    </Sheet>
  );
}
