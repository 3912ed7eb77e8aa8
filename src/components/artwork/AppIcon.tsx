import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from './Artwork';

const CORNER_RADIUS_RATIO = 0.225;

interface AppIconProps {
  size: number;
}

export function AppIcon({ size }: AppIconProps): ReactElement {
  return (
    <View
      style={[
        styles.mask,
        { width: size, borderRadius: size * CORNER_RADIUS_RATIO },
      ]}
    >
      <Artwork name="app-icon" width={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { aspectRatio: 1, overflow: 'hidden' },
});
