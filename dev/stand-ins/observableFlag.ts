import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/adapters/types';

export interface ObservableFlag {
  get(): boolean;
  set(value: boolean): void;
  /** Calls `listener` with the current value and with each later one, as NetInfo does. */
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export function createObservableFlag(initialValue: boolean): ObservableFlag {
  const store = createStore(() => initialValue);
  return {
    get: store.getState,
    set: (value) => store.setState(value),
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe((value) => listener(value));
    },
  };
}
