import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../artwork/AppIcon';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';

interface LockReadErrorProps {
  onRetry: () => void;
}

export function LockReadError({ onRetry }: LockReadErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          artwork={<AppIcon size={76} />}
          title={t('lock.readFailed.title')}
          message={t('lock.readFailed.message')}
          action={{
            label: t('common.retry'),
            icon: RotateCw,
            onPress: onRetry,
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
