import { Linking } from 'react-native';

/** The URL that a tap on either platform's widget opens. */
export const WIDGET_URL = 'tallybell://home';

/** The initial URL is not read, because a cold start opens Home anyway. */
export function subscribeToWidgetUrl(listener: () => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url === WIDGET_URL) {
      listener();
    }
  });
  return () => subscription.remove();
}
