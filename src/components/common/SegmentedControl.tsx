import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { getHitSlop, sizes, spacing } from '../../theme/spacing';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const SEGMENT_INSET = 3;
const HIT_SLOP = {
  top: getHitSlop(sizes.control),
  bottom: getHitSlop(sizes.control),
};

interface SegmentedControlProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments have the role `radio`. They wrap onto further rows, so that no label is truncated. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useLayout();
  const hasTwoColumns = isLargeText && options.length > 3;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasTwoColumns && styles.halfWidth]}
          >
            <View
              style={[
                styles.highlight,
                isNarrow && styles.narrowHighlight,
                isSelected && { backgroundColor: colors.raised },
              ]}
            >
              <AppText
                variant="caption"
                fontSize={isNarrow ? 13 : 14}
                weight="semiBold"
                maxFontScale={1.6}
                tone={isSelected ? 'accent' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.control,
    padding: SEGMENT_INSET,
  },
  // Under 50%, so that rounding cannot push the second segment onto its own row.
  halfWidth: { minWidth: '49%' },
  highlight: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - SEGMENT_INSET,
  },
  narrowHighlight: { paddingHorizontal: 2 },
});
