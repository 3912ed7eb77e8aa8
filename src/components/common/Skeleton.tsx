import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** Reserves the space of a figure or card whose data is still loading. */
export function Skeleton({
  width = '100%',
  height,
  borderRadius = radii.small,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={{ width, height, borderRadius, backgroundColor: colors.border }}
    />
  );
}
