import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme/spacing';
import { ScreenGlow } from './ScreenGlow';

const TAB_SCREEN_EDGES: readonly Edge[] = ['top', 'left', 'right'];
const ALL_EDGES: readonly Edge[] = [...TAB_SCREEN_EDGES, 'bottom'];

interface ScreenProps {
  /** The safe-area edges to clear. Defaults to all, except the bottom above the tab bar. */
  edges?: readonly Edge[];
  /** Centres the content in a column of `sizes.readableWidth` on a wide window. */
  hasReadableWidth?: boolean;
  children: ReactNode;
}

/** The root of a screen. It adds no gutter: headers, `ScrollContent` and `ScreenFooter` have their own. */
export function Screen({
  edges,
  hasReadableWidth = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeEdges = edges ?? (hasTabBar ? TAB_SCREEN_EDGES : ALL_EDGES);
  const getInset = (edge: Edge): number =>
    safeEdges.includes(edge) ? insets[edge] : 0;
  const safeAreaStyle = {
    paddingTop: getInset('top'),
    paddingRight: getInset('right'),
    paddingBottom: getInset('bottom'),
    paddingLeft: getInset('left'),
  };

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <ScreenGlow />
      <View style={[styles.content, safeAreaStyle]}>
        <View style={[styles.content, hasReadableWidth && styles.readable]}>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  readable: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
  },
});
