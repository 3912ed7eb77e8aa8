import { useContext, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme/spacing';
import { ScrollPaddingContext } from './Screen';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling column of cards, inside the gutter. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const paddingBottom = useContext(ScrollPaddingContext);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
  },
});
