import { createContext, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** While true, announcements below the provider are deferred. Hiding a view does not silence them. */
export const AnnouncementsDeferredContext = createContext(false);

/** Has screen readers speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  const isDeferred = useContext(AnnouncementsDeferredContext);
  const lastMessageRef = useRef<string>(undefined);
  useEffect(() => {
    if (isDeferred || message === lastMessageRef.current) {
      return;
    }
    lastMessageRef.current = message;
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isDeferred, message]);
}
