import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../components/common/AppPressable';
import { AppText } from '../components/common/AppText';
import { TAB_LIST_ROLE, TAB_ROLE } from '../components/common/tabRoles';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { sizes, spacing } from '../theme/spacing';
import type { TabParamList } from './routes';
import { useToastInset } from './useToastInset';

const TABS = {
  Home: { Icon: House, labelKey: 'navigation.home' },
  Stats: { Icon: ChartColumn, labelKey: 'navigation.stats' },
  MyGym: { Icon: Dumbbell, labelKey: 'navigation.myGym' },
  Settings: { Icon: Settings, labelKey: 'navigation.settings' },
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompactLandscape } = useLayout();
  const handleLayout = useToastInset();

  function handleTabPress(route: Route<string>, isSelected: boolean): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      onLayout={handleLayout}
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderTopColor: colors.border,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { Icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.textSecondary;
        return (
          <AppPressable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => handleTabPress(route, isSelected)}
            style={[styles.tab, isCompactLandscape && styles.inlineTab]}
          >
            <Icon
              color={color}
              size={22}
              strokeWidth={isSelected ? 2.25 : 1.9}
            />
            <AppText
              variant="micro"
              maxFontScale={1.3}
              color={color}
              numberOfLines={1}
            >
              {t(labelKey)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    maxWidth: 145,
    minHeight: 56,
  },
  inlineTab: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
