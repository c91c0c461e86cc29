import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../platform/useServices';
import { ParentGateSheet } from './components/ParentGateSheet';
import { createGateState, hasValidPass, submitAnswer } from './parent-gate.rules';
import { ParentGateContext, type PassParentGate } from './useParentGate';

export function ParentGateProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, randomSource } = useServices();
  const [state, setState] = useState(() => createGateState(randomSource.random));
  const [request, setRequest] = useState<{ resolve: (isPassed: boolean) => void } | null>(null);

  const passParentGate = useCallback<PassParentGate>(
    async ({ isAlwaysAsked } = {}) => {
      if (request) return false;
      if (!isAlwaysAsked && hasValidPass(state, clock.getMonotonicMs())) return true;
      return new Promise((resolve) => setRequest({ resolve }));
    },
    [clock, request, state],
  );

  function closeGate(isPassed: boolean): void {
    request?.resolve(isPassed);
    setRequest(null);
  }

  function onSubmit(answer: number): void {
    const result = submitAnswer(state, answer, clock.getMonotonicMs(), randomSource.random);
    setState(result.state);
    if (result.isCorrect) closeGate(true);
  }

  return (
    <ParentGateContext value={passParentGate}>
      {children}
      {request && <ParentGateSheet state={state} onSubmit={onSubmit} onClose={() => closeGate(false)} />}
    </ParentGateContext>
  );
}
