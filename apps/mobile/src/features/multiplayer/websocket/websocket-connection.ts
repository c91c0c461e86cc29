import type { TcpConnection } from '../../../platform/tcp-transport.types';
import { createRandomBytes, encodeText, NO_BYTES } from './bytes.rules';
import { FrameReader, type FrameEvent } from './frame-reader';
import { encodeFrame } from './frame.rules';
import { CLOSE_CODES, MASK_KEY_BYTES, OPCODES } from './websocket.constants';
import type { TextSocket, TextSocketListeners, WebSocketServices } from './websocket.types';

export type WebSocketRole = 'server' | 'client';

const PING_INTERVAL_MS = 1000;
/** Counted in pings and not in time, so that a pause of this device's own timers is not taken for a silent peer. */
const MAX_UNANSWERED_PINGS = 4;
const RATE_WINDOW_MS = 1000;
const MAX_FRAMES_PER_WINDOW = 50;

/** Either end of a WebSocket after its handshake: framing, the heartbeat and, on a server, the rate limit. */
export class WebSocketConnection implements TextSocket {
  private readonly connection: TcpConnection;
  private readonly role: WebSocketRole;
  private readonly services: WebSocketServices;
  private readonly reader: FrameReader;
  private readonly pingIntervalId: ReturnType<typeof setInterval>;
  private readonly undeliveredTexts: string[] = [];
  private listeners: TextSocketListeners = { onText: (text) => this.undeliveredTexts.push(text), onClose: () => {} };
  private rateWindow = { startMs: -Infinity, frameCount: 0 };
  private unansweredPingCount = 0;
  private isClosed = false;

  constructor(connection: TcpConnection, role: WebSocketRole, services: WebSocketServices) {
    this.connection = connection;
    this.role = role;
    this.services = services;
    this.reader = new FrameReader({ isMaskExpected: role === 'server' });
    this.pingIntervalId = setInterval(() => this.sendPing(), PING_INTERVAL_MS);
    connection.setListeners({ onData: (bytes) => this.receiveBytes(bytes), onClose: () => this.handleClose() });
  }

  setListeners(listeners: TextSocketListeners): void {
    const wasClosed = this.isClosed;
    this.listeners = listeners;
    for (const text of this.undeliveredTexts.splice(0)) listeners.onText(text);
    if (wasClosed) listeners.onClose();
  }

  sendText(text: string): void {
    this.connection.write(this.createFrame(OPCODES.text, encodeText(text)));
  }

  close(closeCode: number = CLOSE_CODES.normal): void {
    this.connection.close(this.createFrame(OPCODES.close, Uint8Array.of(closeCode >> 8, closeCode & 0xff)));
    this.handleClose();
  }

  receiveBytes(bytes: Uint8Array): void {
    for (const event of this.reader.readChunk(bytes)) {
      if (this.isClosed) return;
      if (this.role === 'server' && this.countFrame() > MAX_FRAMES_PER_WINDOW) this.close(CLOSE_CODES.policyViolation);
      else this.handleEvent(event);
    }
  }

  private handleEvent(event: FrameEvent): void {
    this.unansweredPingCount = 0;
    if (event.kind === 'text') this.listeners.onText(event.text);
    if (event.kind === 'ping') this.connection.write(this.createFrame(OPCODES.pong, event.payload));
    if (event.kind === 'close') this.close(event.closeCode);
  }

  /** Returns the number of frames in the current rate window, this one included. */
  private countFrame(): number {
    const nowMs = this.services.clock.getMonotonicMs();
    if (nowMs - this.rateWindow.startMs >= RATE_WINDOW_MS) this.rateWindow = { startMs: nowMs, frameCount: 0 };
    this.rateWindow.frameCount += 1;
    return this.rateWindow.frameCount;
  }

  private sendPing(): void {
    this.unansweredPingCount += 1;
    if (this.unansweredPingCount > MAX_UNANSWERED_PINGS) this.close(CLOSE_CODES.goingAway);
    else this.connection.write(this.createFrame(OPCODES.ping, NO_BYTES));
  }

  private createFrame(opcode: number, payload: Uint8Array): Uint8Array {
    const maskKey =
      this.role === 'client' ? createRandomBytes(MASK_KEY_BYTES, this.services.randomSource.random) : null;
    return encodeFrame({ isFinal: true, opcode, payload }, maskKey);
  }

  private handleClose(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearInterval(this.pingIntervalId);
    this.listeners.onClose();
  }
}
