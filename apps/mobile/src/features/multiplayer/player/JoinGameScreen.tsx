import { useState, type ReactElement } from 'react';
import { NetworkGate } from '../components/NetworkGate';
import { ProblemView } from '../components/ProblemView';
import { JoinForm } from './JoinForm';
import { playerMessages as messages } from './player.messages';
import { PlayerGame } from './PlayerGame';
import { useJoinForm } from './useJoinForm';

function JoinFlow(): ReactElement {
  const form = useJoinForm();
  const [retryCount, setRetryCount] = useState(0);
  if (form.result === null) return <JoinForm form={form} />;
  if (form.result === 'invalid-code') {
    return <ProblemView problem="not-found" action={{ label: messages.checkCode, onPress: form.onShowForm }} />;
  }
  return (
    <PlayerGame
      key={retryCount}
      ticket={form.result}
      onRetry={() => setRetryCount(retryCount + 1)}
      onShowForm={form.onShowForm}
    />
  );
}

export function JoinGameScreen(): ReactElement {
  return (
    <NetworkGate>
      <JoinFlow />
    </NetworkGate>
  );
}
