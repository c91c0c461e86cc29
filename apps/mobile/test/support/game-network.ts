import { createLanDevice } from '../../dev/lan/lan-device';
import { issueTicket, startPlayer } from '../../dev/lan/simulated-devices';
import { waitForState } from '../../dev/lan/wait-for-state';
import { GameServer } from '../../src/features/multiplayer/host/game-server';
import { HostSession } from '../../src/features/multiplayer/host/host-session';

/** The correct choice of the question at `index` is `index % 4`. */
export function createTestMatch(questionCount = 5, id = 'match-1') {
  const questions = Array.from({ length: questionCount }, (_, index) => ({
    id: `question-${index}`,
    prompt: `Prompt ${index + 1}`,
    choices: ['Mercury', 'Venus', 'Earth', 'Mars'],
    correctIndex: index % 4,
    explanation: `Explanation ${index + 1}`,
  }));
  return { id, topic: 'planets', questionCount, questions, seenIds: [] };
}

/** Hosts a game on `device`, without screens. */
export async function startHost(device, match = createTestMatch()) {
  const session = new HostSession(match, device.clock);
  const server = new GameServer(session, device);
  const stopListening = server.startListening();
  const { invitation } = await waitForState(server.state, (state) => state.invitation !== null);
  return {
    device,
    session,
    server,
    invitation,
    stopListening,
    getState: session.state.getState,
    getPlayers: () => session.state.getState().players,
    /** Skips every phase before `phase`. */
    advanceTo: (phase) => {
      do session.dispatch({ type: 'advance', from: session.state.getState().phase });
      while (![phase, 'lobby', 'podium'].includes(session.state.getState().phase));
    },
  };
}

/** Starts a join from a new device on `lan`. The caller advances the time. */
export function joinFromNewDevice(lan, invitation, name, conditions) {
  const device = createLanDevice(lan, conditions);
  const ticket = issueTicket(device, invitation, { name, avatarId: 1 });
  const session = startPlayer(device, ticket);
  return { device, ticket, session, getState: session.state.getState };
}
