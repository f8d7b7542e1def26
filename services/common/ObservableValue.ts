import { Emitter, type Unsubscribe } from './Emitter';

export interface Observable<Value> {
  get(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** A value that notifies its subscribers when it changes. */
export class ObservableValue<Value> implements Observable<Value> {
  private readonly changes = new Emitter<Value>();
  readonly subscribe = this.changes.subscribe;

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  set(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.changes.emit(value);
  }
}

/** Calls `listener` with the current value, then with each change. */
export function observeValue<Value>(
  observable: Observable<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  listener(observable.get());
  return observable.subscribe(listener);
}
