import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/services/AppLifecycle';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  isLaunchScreenVisible = true;
  private state: LifecycleState = 'active';
  private readonly listeners = new ListenerSet<LifecycleState>();

  getState(): LifecycleState {
    return this.state;
  }

  subscribe(listener: (state: LifecycleState) => void): () => void {
    return this.listeners.addListener(listener);
  }

  hideLaunchScreen(): void {
    this.isLaunchScreenVisible = false;
  }

  /** Notifies the listeners if `state` differs from the current one. */
  setState(state: LifecycleState): void {
    if (state !== this.state) {
      this.state = state;
      this.listeners.notifyListeners(state);
    }
  }
}
