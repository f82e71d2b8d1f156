/** A device state in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue: () => Value;
  /** Returns the function that removes `listener`. */
  subscribe: (listener: () => void) => () => void;
}
