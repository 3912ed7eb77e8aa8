import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';

export const QUOTE_LINE_PADDING = 10;

interface QuoteLineProps {
  text: string;
}

export function QuoteLine({ text }: QuoteLineProps): ReactElement {
  return (
    <AppText
      variant="caption"
      fontSize={14}
      maxFontScale={1.5}
      style={styles.line}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, paddingLeft: QUOTE_LINE_PADDING },
});
