import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader eyebrow={t('common.appName')} title={t('navigation.home')} />
    </Screen>
  );
}
