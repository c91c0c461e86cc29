import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../../platform/clock.types';
import type { Match } from '../multiplayer.types';
import { GameChannel } from '../protocol/game-channel';
import {
  playerMessageSchema,
  type HostMessage,
  type PlayerMessage,
  type RejectionReason,
} from '../protocol/game-message.schema';
import type { TextSocket } from '../websocket/websocket.types';
import { createHostState, findPlayer, findRejection, PHASE_DURATIONS_MS, reduceHost } from './host.rules';
import type { HostAction, HostState } from './host.types';
import { createSnapshot } from './snapshot.rules';

const JOIN_TIMEOUT_MS = 5000;

/** A connection and the player that its first message named. */
type Peer = { channel: GameChannel<PlayerMessage, HostMessage>; gameCode: string; playerId: string };

function rejectPeer({ channel, gameCode, playerId }: Peer, reason: RejectionReason): void {
  channel.sendMessage({ type: 'end', gameCode, playerId, payload: { reason } });
  channel.close();
}

/** Runs `reduceHost` on the players' messages and on timers, and sends each player the result. */
export class HostSession {
  readonly state: StoreApi<HostState>;
  private readonly clock: Clock;
  /** The current connection of each player, by `playerId`. */
  private readonly peers = new Map<string, Peer>();
  private phaseTimeoutId: ReturnType<typeof setTimeout> | undefined;
  private isEnded = false;

  constructor(match: Match, clock: Clock) {
    this.state = createStore(() => createHostState(match));
    this.clock = clock;
  }

  acceptSocket(socket: TextSocket, gameCode: string): void {
    const channel: Peer['channel'] = new GameChannel(socket, playerMessageSchema);
    const joinTimeoutId = setTimeout(() => channel.closeForViolation(), JOIN_TIMEOUT_MS);
    let peer: Peer | null = null;
    channel.setListeners({
      onMessage: (message) => {
        if (peer) return this.handleMessage(peer, message);
        clearTimeout(joinTimeoutId);
        peer = { channel, gameCode, playerId: message.playerId };
        this.handleFirstMessage(peer, message);
      },
      onClose: () => {
        clearTimeout(joinTimeoutId);
        if (!peer || this.peers.get(peer.playerId) !== peer) return;
        this.peers.delete(peer.playerId);
        this.dispatch({ type: 'disconnect', playerId: peer.playerId });
      },
    });
  }

  dispatch(action: HostAction): void {
    if (this.isEnded) return;
    const previousState = this.state.getState();
    const state = reduceHost(previousState, action, this.clock.getMonotonicMs());
    this.state.setState(state, true);
    const hasPhaseChanged = state.phase !== previousState.phase;
    if (hasPhaseChanged) this.schedulePhaseEnd();
    // Players learn nothing about each other's answers before the reveal.
    if (hasPhaseChanged || action.type !== 'answer') this.sendSnapshots();
  }

  removePlayer(playerId: string): void {
    const peer = this.peers.get(playerId);
    this.peers.delete(playerId);
    if (peer) rejectPeer(peer, 'removed');
    this.dispatch({ type: 'remove', playerId });
  }

  endGame(): void {
    this.isEnded = true;
    clearTimeout(this.phaseTimeoutId);
    this.peers.forEach((peer) => rejectPeer(peer, 'host-left'));
  }

  private handleFirstMessage(peer: Peer, { type, gameCode, playerId, payload }: PlayerMessage): void {
    if (type !== 'join') return peer.channel.closeForViolation();
    if (this.isEnded || gameCode !== peer.gameCode) return rejectPeer(peer, 'not-found');
    if (!('token' in payload)) return rejectPeer(peer, 'version-mismatch');
    const rejection = findRejection(this.state.getState(), playerId);
    if (rejection) return rejectPeer(peer, rejection);
    const { token, name, avatarId } = payload;
    const knownPlayer = findPlayer(this.state.getState(), playerId);
    if (knownPlayer && knownPlayer.token !== token) return peer.channel.closeForViolation();

    const replacedPeer = this.peers.get(playerId);
    this.peers.set(playerId, peer);
    replacedPeer?.channel.close();
    this.dispatch({ type: 'join', request: { id: playerId, token, name, avatarId } });
  }

  private handleMessage({ channel, gameCode, playerId }: Peer, message: PlayerMessage): void {
    if (message.playerId !== playerId || message.gameCode !== gameCode) return channel.closeForViolation();
    if (message.type === 'answer') this.dispatch({ type: 'answer', playerId, answer: message.payload });
    if (message.type === 'end') {
      this.peers.delete(playerId);
      channel.close();
      this.dispatch({ type: 'leave', playerId });
    }
  }

  private schedulePhaseEnd(): void {
    clearTimeout(this.phaseTimeoutId);
    const { phase } = this.state.getState();
    const durationMs = PHASE_DURATIONS_MS[phase];
    if (durationMs === undefined) return;
    this.phaseTimeoutId = setTimeout(() => this.dispatch({ type: 'advance', from: phase }), durationMs);
  }

  private sendSnapshots(): void {
    const nowMs = this.clock.getMonotonicMs();
    this.peers.forEach(({ channel, gameCode, playerId }) =>
      channel.sendMessage({ ...createSnapshot(this.state.getState(), playerId, nowMs), gameCode, playerId }),
    );
  }
}
