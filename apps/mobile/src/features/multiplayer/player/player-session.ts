import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../../platform/clock.types';
import { GameChannel } from '../protocol/game-channel';
import {
  hostMessageSchema,
  type HostMessage,
  type MessageBody,
  type PlayerMessage,
} from '../protocol/game-message.schema';
import { PROTOCOL_VERSION } from '../protocol/protocol.constants';
import type { TextSocket } from '../websocket/websocket.types';
import { RETRY_DELAY_MS, type HostLocator } from './host-locator';
import { getCurrentAnswer, INITIAL_PLAYER_STATE, reducePlayer, type PlayerAction } from './player.rules';
import type { Ticket } from './ticket.schema';

const JOIN_SEARCH_TIMEOUT_MS = 8000;
const REJOIN_SEARCH_TIMEOUT_MS = 120_000;
/** The heartbeat detects a silent host within 5 s, so the player is told within 10 s. */
const SILENCE_TIMEOUT_MS = 4500;

/** Runs `reducePlayer` on the host's messages, and rejoins whenever the connection drops. */
export class PlayerSession {
  readonly state = createStore(() => INITIAL_PLAYER_STATE);
  private readonly ticket: Ticket;
  private readonly locator: Pick<HostLocator, 'startSearch'>;
  private readonly clock: Clock;
  private channel: GameChannel<HostMessage, PlayerMessage> | null = null;
  /** Each function cancels a timer or an attempt of the current search. */
  private readonly searchCleanups: (() => void)[] = [];

  constructor(ticket: Ticket, locator: Pick<HostLocator, 'startSearch'>, clock: Clock) {
    this.ticket = ticket;
    this.locator = locator;
    this.clock = clock;
  }

  joinGame(): void {
    this.setSearchTimer(JOIN_SEARCH_TIMEOUT_MS, () => this.dispatch({ type: 'search-timeout' }));
    this.searchForHost();
  }

  submitAnswer(choiceIndex: number): void {
    if (getCurrentAnswer(this.state.getState())) return;
    this.dispatch({ type: 'answer', choiceIndex });
    this.sendCurrentAnswer();
  }

  leaveGame(): void {
    this.sendMessage({ type: 'end', payload: { reason: 'left' } });
    this.dispatch({ type: 'leave' });
  }

  private dispatch(action: PlayerAction): void {
    const state = reducePlayer(this.state.getState(), action, this.clock.getMonotonicMs());
    this.state.setState(state, true);
    if (state.connection !== 'searching') this.searchCleanups.splice(0).forEach((cleanUp) => cleanUp());
    if (state.connection === 'closed') this.channel?.close();
  }

  private searchForHost(): void {
    this.searchCleanups.push(this.locator.startSearch((socket) => this.openChannel(socket)));
  }

  private openChannel(socket: TextSocket): void {
    const { token, name, avatarId } = this.ticket;
    this.channel = new GameChannel(socket, hostMessageSchema);
    this.channel.setListeners({
      onMessage: (message) => this.handleMessage(message),
      onClose: () => this.handleClose(),
    });
    this.sendMessage({ type: 'join', payload: { protocolVersion: PROTOCOL_VERSION, token, name, avatarId } });
  }

  private handleMessage(message: HostMessage): void {
    const wasSearching = this.state.getState().connection === 'searching';
    this.dispatch({ type: 'message', message });
    // The previous connection can have lost the answer. The host ignores a second copy.
    if (wasSearching) this.sendCurrentAnswer();
  }

  private handleClose(): void {
    this.channel = null;
    const { connection } = this.state.getState();
    if (connection === 'searching') this.setSearchTimer(RETRY_DELAY_MS, () => this.searchForHost());
    if (connection !== 'open') return;
    this.dispatch({ type: 'disconnect' });
    this.setSearchTimer(SILENCE_TIMEOUT_MS, () => this.dispatch({ type: 'silence-timeout' }));
    this.setSearchTimer(REJOIN_SEARCH_TIMEOUT_MS, () => this.dispatch({ type: 'search-timeout' }));
    this.searchForHost();
  }

  private sendCurrentAnswer(): void {
    const answer = getCurrentAnswer(this.state.getState());
    if (answer) this.sendMessage({ type: 'answer', payload: answer });
  }

  private sendMessage(body: MessageBody<PlayerMessage>): void {
    this.channel?.sendMessage({ ...body, gameCode: this.ticket.code, playerId: this.ticket.playerId });
  }

  private setSearchTimer(delayMs: number, onTimeout: () => void): void {
    const timeoutId = setTimeout(onTimeout, delayMs);
    this.searchCleanups.push(() => clearTimeout(timeoutId));
  }
}
