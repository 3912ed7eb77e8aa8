import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from './Divider';

interface DividedListProps extends ViewProps {
  children: ReactNode;
}

/** Draws a divider between its direct children. */
export function DividedList({
  children,
  ...viewProps
}: DividedListProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
