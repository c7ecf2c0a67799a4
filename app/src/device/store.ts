import { useSyncExternalStore } from 'react';
import type { KeyValueStorage, Observable } from './device';

interface Store<Value> extends Observable<Value> {
  set: (value: Value) => void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A store that is saved as JSON under `key` and shared between browser tabs. */
export function createPersistedStore<Value>(storage: KeyValueStorage, key: string, defaultValue: Value) {
  function readValue(): Value {
    const json = storage.get(key);
    return json === null ? defaultValue : (JSON.parse(json) as Value);
  }

  const store = createStore(readValue());
  storage.subscribe((changedKey) => {
    if (changedKey === key) store.set(readValue());
  });

  function set(value: Value): void {
    if (value === null) storage.remove(key);
    else storage.set(key, JSON.stringify(value));
    store.set(value);
  }

  /** Reads from storage first, because another tab's write may not have been reported yet. */
  function update(getNextValue: (value: Value) => Value): void {
    set(getNextValue(readValue()));
  }

  return { ...store, set, update };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
