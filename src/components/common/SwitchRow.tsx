import type { ReactElement } from 'react';
import { AppPressable } from './AppPressable';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<
  ListRowContentProps,
  'label' | 'icon' | 'description'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <AppPressable
      role="switch"
      aria-checked={isOn}
      aria-label={contentProps.label}
      accessibilityHint={contentProps.description}
      onPress={() => onChange(!isOn)}
    >
      <ListRowContent
        {...contentProps}
        accessory={<SwitchIndicator isOn={isOn} />}
      />
    </AppPressable>
  );
}
