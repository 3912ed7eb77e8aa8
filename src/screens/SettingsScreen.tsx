import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { TabHeader } from '../components/common/TabHeader';
import { AboutGroup } from '../components/settings/AboutGroup';
import { useDeferredMount } from '../hooks/useDeferredMount';
import type { TabScreenProps } from '../navigation/routes';
import { DeleteAllRow } from './lock/DeleteAllRow';
import { LockSettingsRows } from './lock/LockSettingsRows';
import { AppearanceGroup } from './settings/AppearanceGroup';
import { CountingGroup } from './settings/CountingGroup';
import { ReminderGroup } from './settings/ReminderGroup';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const isContentMounted = useDeferredMount();
  return (
    <Screen hasReadableWidth>
      <TabHeader
        eyebrow={t('common.appName')}
        title={t('navigation.settings')}
      />
      {isContentMounted && (
        <ScrollContent>
          <ReminderGroup />
          <CountingGroup />
          <AppearanceGroup />
          <ListGroup label={t('navigation.privacy')}>
            <LockSettingsRows />
            <ListRow
              icon={ShieldCheck}
              label={t('settings.privacy.row')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </ListGroup>
          <ListGroup label={t('settings.groups.data')}>
            <ListRow
              icon={DatabaseBackup}
              label={t('settings.backup')}
              onPress={() => navigation.navigate('Backup')}
            />
            <DeleteAllRow />
          </ListGroup>
          <AboutGroup onOpenLicenses={() => navigation.navigate('Licenses')} />
        </ScrollContent>
      )}
    </Screen>
  );
}
