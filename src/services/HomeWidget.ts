import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export interface HomeWidget {
  updateWidget(snapshot: WidgetSnapshot): Promise<void>;
  /** Calls `listener` when a widget tap resumes the app. Returns the function that unsubscribes. */
  subscribeToTap(listener: () => void): () => void;
}
