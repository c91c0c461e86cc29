import type { z } from 'zod/v3';
import { CLOSE_CODES } from '../websocket/websocket.constants';
import type { TextSocket } from '../websocket/websocket.types';
import type { GameMessage, MessageBody } from './game-message.schema';

type ChannelListeners<Incoming> = { onMessage: (message: Incoming) => void; onClose: () => void };

/** `GameMessage`s over one socket. It numbers outgoing messages, drops duplicates and closes on an invalid message. */
export class GameChannel<Incoming extends GameMessage, Outgoing extends GameMessage> {
  private readonly socket: TextSocket;
  private readonly incomingSchema: z.ZodType<Incoming>;
  private nextSeq = 0;
  private lastReceivedSeq = -1;
  private isClosed = false;

  constructor(socket: TextSocket, incomingSchema: z.ZodType<Incoming>) {
    this.socket = socket;
    this.incomingSchema = incomingSchema;
  }

  setListeners({ onMessage, onClose }: ChannelListeners<Incoming>): void {
    this.socket.setListeners({
      onText: (text) => {
        const message = this.parseMessage(text);
        if (!message) return this.closeForViolation();
        if (this.isClosed || message.seq <= this.lastReceivedSeq) return;
        this.lastReceivedSeq = message.seq;
        onMessage(message);
      },
      onClose,
    });
  }

  sendMessage(message: MessageBody<Outgoing> & Pick<GameMessage, 'gameCode' | 'playerId'>): void {
    this.socket.sendText(JSON.stringify({ ...message, seq: this.nextSeq }));
    this.nextSeq += 1;
  }

  close(closeCode?: number): void {
    this.isClosed = true;
    this.socket.close(closeCode);
  }

  closeForViolation(): void {
    this.close(CLOSE_CODES.policyViolation);
  }

  private parseMessage(text: string): Incoming | null {
    try {
      return this.incomingSchema.parse(JSON.parse(text));
    } catch {
      return null;
    }
  }
}
