export class ListenerSet<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** Returns the function that removes `listener`. */
  addListener(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  notifyListeners(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}
