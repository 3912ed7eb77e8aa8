import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { DetailHeader } from '../components/common/DetailHeader';
import { Screen } from '../components/common/Screen';
import { Sheet } from '../components/common/Sheet';
import { LicenseList } from '../components/settings/LicenseList';
import {
  getLicenseParagraphs,
  listLicenses,
  type PackageLicense,
} from '../data/licenses/licenses';
import type { RootScreenProps } from '../navigation/routes';

export function LicensesScreen({
  navigation,
}: RootScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  // The selection outlives the sheet, which keeps its text while it closes.
  const [selectedLicense, setSelectedLicense] = useState<PackageLicense>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleSelect(license: PackageLicense): void {
    setSelectedLicense(license);
    setIsSheetVisible(true);
  }

  function handleClose(): void {
    setIsSheetVisible(false);
  }

  return (
    <Screen hasReadableWidth>
      <DetailHeader
        title={t('navigation.licenses')}
        onBack={() => navigation.goBack()}
      />
      <LicenseList licenses={listLicenses()} onSelect={handleSelect} />
      <Sheet
        isVisible={isSheetVisible}
        onClose={handleClose}
        title={selectedLicense?.packageName ?? ''}
        footer={
          <Button
            variant="secondary"
            size="medium"
            label={t('common.close')}
            onPress={handleClose}
          />
        }
      >
        {selectedLicense &&
          getLicenseParagraphs(selectedLicense).map((paragraph, index) => (
            <AppText key={index} variant="caption" tone="textSecondary">
              {paragraph}
            </AppText>
          ))}
      </Sheet>
    </Screen>
  );
}
