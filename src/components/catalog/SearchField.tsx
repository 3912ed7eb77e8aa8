import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({
  query,
  onChangeQuery,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextField
        label={t('catalog.search.label')}
        isLabelHidden
        placeholder={t('catalog.search.label')}
        icon={Search}
        role="searchbox"
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={query}
        onChangeText={onChangeQuery}
        accessory={
          query !== '' && (
            <IconButton
              icon={X}
              iconSize={18}
              variant="secondaryText"
              label={t('catalog.search.clear')}
              onPress={() => onChangeQuery('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter },
});
