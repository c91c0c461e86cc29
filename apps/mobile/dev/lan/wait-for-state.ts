import type { StoreApi } from 'zustand/vanilla';

/** Resolves with the first state of `store`, the current one included, for which `isMatch` is true. */
export function waitForState<State>(store: StoreApi<State>, isMatch: (state: State) => boolean): Promise<State> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);

    function checkState(state: State): void {
      if (!isMatch(state)) return;
      unsubscribe();
      resolve(state);
    }

    checkState(store.getState());
  });
}
