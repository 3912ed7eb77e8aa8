import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../components/common/DetailHeader';
import { Screen } from '../components/common/Screen';
import { useStores } from '../hooks/useStores';
import type { RootScreenProps } from '../navigation/routes';
import { BackupContent } from './backup/BackupContent';
import { ProgressFooter } from './backup/ProgressFooter';

export function BackupScreen({
  navigation,
}: RootScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const { cancelOperation } = useStores().backupStore.getState();

  // Leaving cancels, so that no file dialog or restart interrupts another screen.
  useEffect(
    () => navigation.addListener('beforeRemove', cancelOperation),
    [cancelOperation, navigation],
  );

  return (
    <Screen hasReadableWidth>
      <DetailHeader
        title={t('navigation.backup')}
        onBack={() => navigation.goBack()}
      />
      <BackupContent />
      <ProgressFooter />
    </Screen>
  );
}
