import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AnnouncementsDeferredContext } from '../../hooks/useAnnouncement';
import { ModalsHiddenContext } from '../common/AppModal';

interface HideableContentProps {
  isHidden: boolean;
  children: ReactNode;
}

/** While hidden, `children` keep their state, and are not visible, reachable or spoken. */
export function HideableContent({
  isHidden,
  children,
}: HideableContentProps): ReactElement {
  return (
    <View
      // A view that is flattened only while visible would reparent the native screens.
      collapsable={false}
      aria-hidden={isHidden}
      style={[styles.content, isHidden && styles.hidden]}
    >
      <ModalsHiddenContext value={isHidden}>
        <AnnouncementsDeferredContext value={isHidden}>
          {children}
        </AnnouncementsDeferredContext>
      </ModalsHiddenContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` also keeps out a hardware keyboard's focus, but on iOS it
  // destroys the native views, and with them the scroll positions.
  hidden:
    Platform.OS === 'ios'
      ? { opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});
