import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/radii';
import { getTint } from '../../theme/tint';
import { AppText } from '../common/AppText';
import { MARKER_SIZE } from './InstructionList';

interface StepNumberProps {
  stepNumber: number;
  color: string;
}

export function StepNumber({
  stepNumber,
  color,
}: StepNumberProps): ReactElement {
  return (
    <View style={[styles.circle, { backgroundColor: getTint(color) }]}>
      <AppText
        variant="caption"
        weight="bold"
        isFigure
        maxFontScale={1.3}
        color={color}
      >
        {stepNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
