import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';

interface RepButtonsProps {
  onRemove: () => void;
  onAddOne: () => void;
  onAddFive: () => void;
}

export function RepButtons({
  onRemove,
  onAddOne,
  onAddFive,
}: RepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const secondaryProps = {
    variant: 'secondary',
    size: 'extraLarge',
    fontSize: 22,
    isFigure: true,
    style: styles.secondary,
  } as const;
  return (
    <>
      <Button
        {...secondaryProps}
        label="−1"
        aria-label={t('counter.removeOne')}
        onPress={onRemove}
      />
      <Button
        {...secondaryProps}
        label="+1"
        aria-label={t('counter.addOne')}
        onPress={onAddOne}
      />
      <Button
        size="extraLarge"
        fontSize={30}
        isFigure
        style={styles.primary}
        label="+5"
        aria-label={t('counter.addFive')}
        onPress={onAddFive}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondary: { flex: 1, paddingHorizontal: 0 },
  primary: { flex: 2.2, paddingHorizontal: 0 },
});
