import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { spacing } from '../../theme/spacing';

interface AboutGroupProps {
  onOpenLicenses: () => void;
}

export function AboutGroup({ onOpenLicenses }: AboutGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup label={t('settings.groups.about')}>
        <ListRow icon={Info} label={t('settings.version')} value={version} />
        <ListRow
          icon={ScrollText}
          label={t('settings.licenses.row')}
          onPress={onOpenLicenses}
        />
      </ListGroup>
      <AppText variant="caption" tone="textSecondary" style={styles.disclaimer}>
        {t('settings.disclaimer')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: spacing.xs },
});
