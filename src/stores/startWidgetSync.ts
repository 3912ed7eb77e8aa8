import { serializeDocument } from '../storage/documents';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import type { CoreStores } from './createCoreStores';
import { createSerialTask } from './createSerialTask';
import type { StoreContext } from './storeContext';
import { subscribeToValue } from './subscribeToValue';

/** Longer than the gap between slow reps, so that a set causes one update. */
const WIDGET_DEBOUNCE_MS = 5_000;

/** Keeps the stored snapshot and the home screen widget in line with the stores. */
export function startWidgetSync(
  context: StoreContext,
  coreStores: CoreStores,
): void {
  const { services, i18n, storage, initialDocuments, addCleanup } = context;
  const { appLifecycle, homeWidget } = services;
  const requestSync = createSerialTask(context, syncWidget);
  let storedJson = JSON.stringify(initialDocuments.widgetSnapshot);
  /** Unknown at launch: the widget can still show deleted data. */
  let displayedJson: string | undefined;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  async function syncWidget(): Promise<void> {
    const snapshot = buildWidgetSnapshot(i18n, coreStores);
    const json = JSON.stringify(snapshot);
    if (json !== storedJson) {
      storage.enqueueWrite(serializeDocument('widgetSnapshot', snapshot));
      storedJson = json;
    }
    if (json !== displayedJson) {
      try {
        await homeWidget.updateWidget(snapshot);
        displayedJson = json;
      } catch {
        // The next synchronization retries, at the latest when the app leaves the foreground.
        displayedJson = undefined;
      }
    }
  }

  /** Timers stop in the background, and iOS can kill an inactive app: neither state is debounced. */
  function scheduleSync(): void {
    clearTimeout(debounceTimer);
    if (appLifecycle.getState() === 'active') {
      debounceTimer = setTimeout(requestSync, WIDGET_DEBOUNCE_MS);
    } else {
      requestSync();
    }
  }

  const { activityStore, exerciseStore, settingsStore } = coreStores;
  addCleanup(activityStore.subscribe(scheduleSync));
  addCleanup(exerciseStore.subscribe(scheduleSync));
  addCleanup(
    subscribeToValue(settingsStore, state => state.language, scheduleSync),
  );
  addCleanup(appLifecycle.subscribe(scheduleSync));
  // A separate task, so that the launch does not wait for the snapshot.
  const launchTimer = setTimeout(requestSync, 0);
  addCleanup(() => {
    clearTimeout(launchTimer);
    clearTimeout(debounceTimer);
  });
}
