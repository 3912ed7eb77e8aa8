import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const MAX_TILE_FONT_SCALE = 1.5;

interface RewardTileProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  renderArtwork: (size: number) => ReactNode;
  name: string;
  status: string;
  statusIcon?: LucideIcon;
  /** 0 to 1. Without it, the tile has no bar. */
  fraction?: number;
  isSelected?: boolean;
  /** Marks the tile that the preview shows. */
  isHighlighted?: boolean;
  onPress: () => void;
}

export function RewardTile({
  renderArtwork,
  name,
  status,
  statusIcon: StatusIcon,
  fraction,
  isHighlighted = false,
  ...cardProps
}: RewardTileProps): ReactElement {
  const { colors } = useTheme();
  const { isCompact, isTwoPane } = useLayout();
  const nameFontSize = isCompact ? 12 : 13;
  return (
    <Card
      {...cardProps}
      style={[
        styles.tile,
        isHighlighted && { borderColor: colors.textSecondary },
      ]}
    >
      <View style={styles.artwork}>{renderArtwork(isTwoPane ? 92 : 66)}</View>
      <AppText
        variant="caption"
        weight="bold"
        fontSize={nameFontSize}
        maxFontScale={MAX_TILE_FONT_SCALE}
        align="center"
      >
        {name}
      </AppText>
      <View style={styles.status}>
        {StatusIcon && <StatusIcon color={colors.textSecondary} size={11} />}
        <AppText
          variant="caption"
          fontSize={nameFontSize - 1}
          maxFontScale={MAX_TILE_FONT_SCALE}
          tone={cardProps.isSelected ? 'accent' : 'textSecondary'}
          align="center"
          style={styles.statusText}
        >
          {status}
        </AppText>
      </View>
      {/* Not a ProgressBar: one animated style per tile slows the grid's mount. */}
      {fraction !== undefined && (
        <View style={[styles.track, { backgroundColor: colors.track }]}>
          <View
            style={{
              width: `${fraction * 100}%`,
              backgroundColor: colors.accentFill,
            }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  artwork: { marginBottom: 6 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
  },
  statusText: { flexShrink: 1 },
  track: {
    flexDirection: 'row',
    width: '60%',
    height: 3,
    marginTop: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
