/** The subscribers of one event. */
export class Listeners<Value> {
  private readonly callbacks = new Set<(value: Value) => void>();

  /** Returns the unsubscriber. */
  add(callback: (value: Value) => void): () => void {
    this.callbacks.add(callback);
    return () => void this.callbacks.delete(callback);
  }

  emit(value: Value): void {
    this.callbacks.forEach((callback) => callback(value));
  }
}
