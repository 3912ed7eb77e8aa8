import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { AppPressable } from './AppPressable';

interface CardProps extends ViewProps {
  /** Makes the card one button. Screen readers cannot reach a control inside it: render that as a sibling. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** Draws the accent outline. Pass the `aria-*` state that suits the card's role with it. */
  isSelected?: boolean;
}

export function Card({
  onPress,
  onLongPress,
  isSelected = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    isSelected && {
      borderColor: colors.accentFill,
      // A shadow thickens the outline without moving the content.
      boxShadow: `inset 0 0 0 1px ${colors.accentFill}`,
    },
    style,
  ];
  return onPress ? (
    <AppPressable
      {...viewProps}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
    />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: spacing.lg },
});
