import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import {
  GRADIENT_ANGLE,
  QUOTE_CARD_COLOR_IDS,
  quoteCardColors,
  type QuoteCardColorId,
} from '../../theme/gradients';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { AppPressable } from '../common/AppPressable';

interface QuoteColorPickerProps {
  value: QuoteCardColorId;
  onChange: (colorId: QuoteCardColorId) => void;
}

export function QuoteColorPicker({
  value,
  onChange,
}: QuoteColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { GradientView } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={t('quotes.background')}
      style={styles.group}
    >
      {QUOTE_CARD_COLOR_IDS.map(colorId => (
        <AppPressable
          key={colorId}
          role="radio"
          aria-label={t(`quotes.colors.${colorId}`)}
          aria-checked={colorId === value}
          onPress={() => onChange(colorId)}
          style={[
            styles.option,
            { borderColor: colors.text },
            colorId === value && styles.selected,
          ]}
        >
          <View style={styles.swatch}>
            <GradientView
              colors={quoteCardColors[colorId].swatchGradient}
              angle={GRADIENT_ANGLE}
            />
          </View>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 54,
    borderRadius: radii.pill,
  },
  selected: { borderWidth: 2 },
  swatch: {
    width: 44,
    height: 44,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
