import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../artwork/AppIcon';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';

interface AppErrorProps {
  error: 'readFailed' | 'newerFormat' | 'lockReadFailed' | 'crashed';
  onRetry: () => void;
}

export function AppError({ error, onRetry }: AppErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          artwork={<AppIcon size={88} />}
          title={t(`app.errors.${error}.title`)}
          message={t(`app.errors.${error}.message`)}
          action={
            error === 'newerFormat'
              ? undefined
              : { label: t('common.retry'), icon: RotateCw, onPress: onRetry }
          }
        />
      </ScrollContent>
    </Screen>
  );
}
