import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { DeleteAllDialog } from '../../components/lock/DeleteAllDialog';
import { useStores } from '../../hooks/useStores';

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const { deleteAllData } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash2}
        label={t('lock.deleteAll.label')}
        accessory={null}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {/* Confirming restarts the app, which unmounts the dialog. */}
      <DeleteAllDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void deleteAllData()}
      />
    </>
  );
}
