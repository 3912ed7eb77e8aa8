import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextStyle } from '../../hooks/useTextStyle';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionLabel } from '../common/SectionLabel';

export const MARKER_SIZE = 26;

interface InstructionListProps {
  title: string;
  instructions: readonly string[];
  /** The marker is centred on the first line of its instruction. */
  renderMarker: (index: number) => ReactNode;
}

export function InstructionList({
  title,
  instructions,
  renderMarker,
}: InstructionListProps): ReactElement {
  const { lineHeight } = useTextStyle({ variant: 'body' });
  return (
    <>
      <SectionLabel label={title} />
      <Card role="list" aria-label={title} style={styles.list}>
        {instructions.map((instruction, index) => (
          <View
            key={instruction}
            accessible
            role="listitem"
            style={styles.item}
          >
            <View style={[styles.marker, { height: lineHeight }]}>
              {renderMarker(index)}
            </View>
            <AppText style={styles.text}>{instruction}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.md },
  marker: {
    width: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
