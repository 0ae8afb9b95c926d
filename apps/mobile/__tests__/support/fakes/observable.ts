export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();
  return {
    get: () => value,
    set(newValue) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
    },
    removeListeners: () => listeners.clear(),
  };
}
