import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeypadKey, type KeypadKeyProps } from './KeypadKey';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  keyHeight: number;
  gap: number;
  /** Disables every key except `extraKey`. */
  isDisabled: boolean;
  /** The key to the left of 0. */
  extraKey?: KeypadKeyProps;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({
  keyHeight,
  gap,
  isDisabled,
  extraKey,
  onDigit,
  onDelete,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const rowStyle = [styles.row, { height: keyHeight, gap }];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <KeypadKey
        key={digit}
        label={digit}
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
      />
    );
  }

  return (
    <View style={[styles.keypad, { gap }]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {extraKey ? (
          <KeypadKey {...extraKey} />
        ) : (
          <View style={styles.spacer} />
        )}
        {renderDigitKey('0')}
        <KeypadKey
          label={t('lock.deleteDigit')}
          icon={Delete}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: 312, alignSelf: 'center' },
  row: { flexDirection: 'row' },
  spacer: { flex: 1 },
});
