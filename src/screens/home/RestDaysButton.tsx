import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { RestDaysSheet } from '../day/RestDaysSheet';

export function RestDaysButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        variant="secondaryText"
        size="medium"
        icon={Moon}
        label={t('home.planRestDays')}
        onPress={() => setIsSheetVisible(true)}
      />
      <RestDaysSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
