import { getLocalTime } from '../../src/domain/localTime';
import type {
  WidgetEntry,
  WidgetSnapshot,
} from '../../src/domain/widgetSnapshot';
import type { Clock } from '../../src/services/Clock';
import type { HomeWidget } from '../../src/services/HomeWidget';
import { FailingFake } from './FailingFake';
import { ListenerSet } from './ListenerSet';

export class FakeHomeWidget extends FailingFake implements HomeWidget {
  /** Every update, oldest first. */
  readonly snapshots: WidgetSnapshot[];
  private readonly clock: Clock;
  private readonly tapListeners = new ListenerSet();

  constructor(clock: Clock, snapshots: WidgetSnapshot[] = []) {
    super();
    this.clock = clock;
    this.snapshots = [...snapshots];
  }

  updateWidget(snapshot: WidgetSnapshot): Promise<void> {
    return this.runOperation('updateWidget', () => {
      this.snapshots.push(snapshot);
    });
  }

  subscribeToTap(listener: () => void): () => void {
    return this.tapListeners.addListener(listener);
  }

  tapWidget(): void {
    this.tapListeners.notifyListeners();
  }

  /** The latest snapshot's entry for the clock's date, as the native widgets choose it. */
  getVisibleEntry(): WidgetEntry | undefined {
    const { clock } = this;
    const { localDate } = getLocalTime(clock.getNow(), clock.getTimeZone());
    return this.snapshots
      .at(-1)
      ?.entries.find(entry => entry.localDate === localDate);
  }
}
