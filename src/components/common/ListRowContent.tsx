import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';

const ICON_SIZE = 20;
const MAX_ROW_FONT_SCALE = 1.8;

export interface ListRowContentProps {
  label: string;
  icon?: LucideIcon;
  /** A line of explanation under the label. */
  description?: string;
  /** The current setting, shown after the label. */
  value?: string;
  isDestructive?: boolean;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
}

export function ListRowContent({
  label,
  icon,
  description,
  value,
  isDestructive = false,
  accessory,
}: ListRowContentProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  // Large text needs the icon's width to keep long words whole.
  const Icon = isLargeText ? undefined : icon;
  return (
    <View style={styles.content}>
      <View style={styles.row}>
        {Icon && (
          <Icon
            color={isDestructive ? colors.danger : colors.textSecondary}
            size={ICON_SIZE}
          />
        )}
        <View style={styles.texts}>
          <AppText
            weight="semiBold"
            tone={isDestructive ? 'danger' : 'text'}
            maxFontScale={MAX_ROW_FONT_SCALE}
            style={styles.text}
          >
            {label}
          </AppText>
          {value ? (
            <AppText
              variant="caption"
              tone="textSecondary"
              maxFontScale={MAX_ROW_FONT_SCALE}
              style={styles.text}
            >
              {value}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </View>
      {description ? (
        <AppText
          variant="caption"
          tone="textSecondary"
          maxFontScale={MAX_ROW_FONT_SCALE}
          style={Icon && styles.indented}
        >
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 30,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  indented: { marginLeft: ICON_SIZE + spacing.md },
});
