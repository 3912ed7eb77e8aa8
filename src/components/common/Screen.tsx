import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/spacing';
import { ScreenGlow } from './ScreenGlow';

/** The bottom padding for the content of the screen's scroll view. */
export const ScrollPaddingContext = createContext<number>(spacing.lg);

interface ScreenProps {
  /** The screen ends in a scroll view, which passes under the home indicator. */
  hasEdgeToEdgeScroll?: boolean;
  /** Centres the content in a column of `sizes.readableWidth` on a wide window. */
  hasReadableWidth?: boolean;
  children: ReactNode;
}

/** The root of a screen. It adds no gutter: headers, `ScrollContent` and `ScreenFooter` have their own. */
export function Screen({
  hasEdgeToEdgeScroll = false,
  hasReadableWidth = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const scrollInset = hasEdgeToEdgeScroll ? bottomInset : 0;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: bottomInset - scrollInset,
    paddingLeft: insets.left,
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
          <ScrollPaddingContext value={scrollInset + spacing.lg}>
            {children}
          </ScrollPaddingContext>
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
