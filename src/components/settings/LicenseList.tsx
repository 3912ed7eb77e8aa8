import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { PackageLicense } from '../../data/licenses/licenses';
import { spacing } from '../../theme/spacing';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';

interface LicenseListProps {
  licenses: readonly PackageLicense[];
  onSelect: (license: PackageLicense) => void;
}

export function LicenseList({
  licenses,
  onSelect,
}: LicenseListProps): ReactElement {
  return (
    <Card style={styles.card}>
      <FlatList
        data={licenses}
        keyExtractor={license => license.packageName}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        renderItem={({ item: license }) => (
          <ListRow
            label={license.packageName}
            value={license.licenseId}
            onPress={() => onSelect(license)}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.lg,
    padding: 0,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: spacing.lg },
});
