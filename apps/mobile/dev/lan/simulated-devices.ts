import { getQuestions } from '@orbitling/content';
import { GameServer } from '../../src/features/multiplayer/host/game-server';
import type { GameServices, PlayerIdentity } from '../../src/features/multiplayer/multiplayer.types';
import { HostLocator } from '../../src/features/multiplayer/player/host-locator';
import { PlayerSession } from '../../src/features/multiplayer/player/player-session';
import type { Ticket } from '../../src/features/multiplayer/player/ticket.schema';
import { createTicket } from '../../src/features/multiplayer/player/ticket.rules';
import type { PublicQuestion } from '../../src/features/multiplayer/protocol/game-message.schema';
import type { Invitation } from '../../src/features/multiplayer/protocol/invitation.rules';
import type { TextSocket } from '../../src/features/multiplayer/websocket/websocket.types';
import type { Random } from '../../src/platform/random-source.types';

const CORRECT_ANSWER_PROBABILITY = 0.55;
const MIN_ANSWER_DELAY_MS = 1500;
const MAX_ANSWER_DELAY_MS = 7000;

export function issueTicket(device: GameServices, invitation: Invitation, identity: PlayerIdentity): Ticket {
  return createTicket(invitation, identity, device.randomSource.createId, device.clock.getNow());
}

export function startPlayer(device: GameServices, ticket: Ticket): PlayerSession {
  const session = new PlayerSession(ticket, new HostLocator(ticket, device), device.clock);
  session.joinGame();
  return session;
}

function selectChoice({ prompt, choices }: PublicQuestion, random: Random): number {
  const source = getQuestions('mixed').find((question) => question.prompt === prompt);
  const correctIndex = choices.findIndex((choice) => choice === source?.choices[source.correctIndex]);
  const isCorrect = correctIndex !== -1 && random() < CORRECT_ANSWER_PROBABILITY;
  return isCorrect ? correctIndex : Math.floor(random() * choices.length);
}

/** Makes `session` answer each question after a random delay. */
export function answerAutomatically(session: PlayerSession, random: Random): void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  session.state.subscribe(({ snapshot }) => {
    clearTimeout(timeoutId);
    if (snapshot?.phase !== 'question' || !snapshot.isOpen) return;
    const delayMs = MIN_ANSWER_DELAY_MS + random() * (MAX_ANSWER_DELAY_MS - MIN_ANSWER_DELAY_MS);
    timeoutId = setTimeout(() => session.submitAnswer(selectChoice(snapshot.question, random)), delayMs);
  });
}

/** The server of a release with another protocol version. It rejects every join. */
export function createIncompatibleServer(device: GameServices): GameServer {
  function acceptSocket(socket: TextSocket): void {
    socket.setListeners({
      onText: (text) =>
        socket.sendText(JSON.stringify({ ...JSON.parse(text), type: 'end', payload: { reason: 'version-mismatch' } })),
      onClose: () => {},
    });
  }
  return new GameServer({ acceptSocket }, device);
}
