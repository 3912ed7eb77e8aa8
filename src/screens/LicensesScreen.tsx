import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../components/common/DetailHeader';
import { Screen } from '../components/common/Screen';
import type { RootScreenProps } from '../navigation/routes';

export function LicensesScreen({
  navigation,
}: RootScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <DetailHeader
        title={t('navigation.licenses')}
        onBack={() => navigation.goBack()}
      />
    </Screen>
  );
}
