import { Platform } from 'react-native';

// iOS has no `tab` trait. VoiceOver announces a button inside the `tabbar` trait as a tab.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** For `accessibilityRole`, because `role` does not accept `tabbar`. */
export const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
