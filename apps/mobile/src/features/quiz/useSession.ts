import { useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { reduceSession, type SessionAction } from './session.rules';
import type { Session } from './session.schema';

/**
 * Like `useReducer`, but `dispatch` applies the action at once and returns the new session. A second tap that arrives
 * before React has rendered therefore sees the first one.
 */
export function useSession(createInitialSession: () => Session): [Session, (action: SessionAction) => Session] {
  const [store] = useState(() => createStore(createInitialSession));

  function dispatchAction(action: SessionAction): Session {
    store.setState((session) => reduceSession(session, action), true);
    return store.getState();
  }

  return [useStore(store), dispatchAction];
}
