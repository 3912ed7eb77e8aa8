import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';

export const SUMMARY_ARTWORK_SIZE = 72;

interface SummaryHeadingProps {
  label: string;
  title: string;
  caption: string;
  /** The ring or icon beside the text. */
  children: ReactNode;
}

export function SummaryHeading({
  label,
  title,
  caption,
  children,
}: SummaryHeadingProps): ReactElement {
  const { isCompact, isLargeText } = useLayout();
  const captionText = (
    <AppText variant="caption" tone="heroTextSecondary" maxFontScale={1.6}>
      {caption}
    </AppText>
  );
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label" tone="heroAccent" maxFontScale={1.3}>
            {label}
          </AppText>
          <AppText
            variant="value"
            fontSize={isCompact ? 21 : undefined}
            maxFontScale={1.25}
          >
            {title}
          </AppText>
          {!isLargeText && captionText}
        </View>
        {children}
      </View>
      {isLargeText && captionText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});
