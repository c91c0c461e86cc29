import { createContext } from 'react';
import { useRequiredContext } from '../../platform/useRequiredContext';

/** Resolves with whether a grown-up passed. `isAlwaysAsked` ignores a recent pass, as a purchase must. */
export type PassParentGate = (options?: { isAlwaysAsked?: boolean }) => Promise<boolean>;

export const ParentGateContext = createContext<PassParentGate | null>(null);

export function useParentGate(): PassParentGate {
  return useRequiredContext(ParentGateContext, 'ParentGateContext');
}
