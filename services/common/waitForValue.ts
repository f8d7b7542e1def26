import type { Observable } from './ObservableValue';

/** Resolves with the first value of `observable`, the current one included, that matches. */
export function waitForValue<Value>(
  observable: Observable<Value>,
  predicate: (value: Value) => boolean,
): Promise<Value> {
  if (predicate(observable.get())) return Promise.resolve(observable.get());
  return new Promise((resolve) => {
    const unsubscribe = observable.subscribe((value) => {
      if (!predicate(value)) return;
      unsubscribe();
      resolve(value);
    });
  });
}
