import type { TFunction } from 'i18next';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  getCustomNameLength,
  MAX_CUSTOM_NAME_LENGTH,
  type CustomNameError,
} from '../../domain/customExerciseName';
import { spacing } from '../../theme/spacing';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

interface CustomNameFieldProps {
  text: string;
  error: CustomNameError | undefined;
  inputRef: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  onOpenDuplicate: (exerciseId: string) => void;
}

function formatError(t: TFunction, error: CustomNameError): string {
  switch (error.status) {
    case 'empty':
      return t('catalog.custom.emptyName');
    case 'tooLong':
      return t('catalog.custom.longName', {
        maxLength: MAX_CUSTOM_NAME_LENGTH,
      });
    case 'duplicate':
      return t('catalog.custom.duplicateName', { name: error.name });
  }
}

export function CustomNameField({
  text,
  error,
  inputRef,
  onChangeText,
  onSubmit,
  onOpenDuplicate,
}: CustomNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        label={t('catalog.custom.name')}
        autoComplete="off"
        returnKeyType="done"
        value={text}
        counter={{
          length: getCustomNameLength(text),
          maxLength: MAX_CUSTOM_NAME_LENGTH,
        }}
        errorMessage={error && formatError(t, error)}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      {error?.status === 'duplicate' && (
        <Button
          role="link"
          label={t('catalog.custom.openDuplicate', { name: error.name })}
          icon={ArrowRight}
          variant="tint"
          size="small"
          onPress={() => onOpenDuplicate(error.exerciseId)}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
});
