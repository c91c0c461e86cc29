import { concatBytes, decodeText, NO_BYTES } from './bytes.rules';
import { parseFrame, type Frame } from './frame.rules';
import { CLOSE_CODES, MAX_MESSAGE_BYTES, OPCODES } from './websocket.constants';

export type FrameEvent =
  | { kind: 'text'; text: string }
  | { kind: 'fragment' }
  | { kind: 'ping'; payload: Uint8Array }
  | { kind: 'pong' }
  /** The peer sent a close frame or violated the protocol. `closeCode` is the code to reply with. */
  | { kind: 'close'; closeCode: number };

/** Turns a byte stream, however it is chunked, into one event per frame. A `close` event is the last one. */
export class FrameReader {
  private readonly isMaskExpected: boolean;
  private unreadBytes = NO_BYTES;
  /** The fragments so far of a message that is not complete. */
  private partialMessage: Uint8Array | null = null;
  private isClosed = false;

  constructor({ isMaskExpected }: { isMaskExpected: boolean }) {
    this.isMaskExpected = isMaskExpected;
  }

  readChunk(chunk: Uint8Array): FrameEvent[] {
    const events: FrameEvent[] = [];
    this.unreadBytes = concatBytes(this.unreadBytes, chunk);
    while (!this.isClosed) {
      const event = this.readNextEvent();
      if (!event) break;
      events.push(event);
      this.isClosed = event.kind === 'close';
    }
    return events;
  }

  private readNextEvent(): FrameEvent | null {
    const result = parseFrame(this.unreadBytes, this.isMaskExpected);
    if (result.status === 'incomplete') return null;
    if (result.status === 'invalid') return { kind: 'close', closeCode: result.closeCode };
    this.unreadBytes = this.unreadBytes.subarray(result.byteLength);

    switch (result.frame.opcode) {
      case OPCODES.text:
      case OPCODES.continuation:
        return this.appendFragment(result.frame);
      case OPCODES.ping:
        return { kind: 'ping', payload: result.frame.payload };
      case OPCODES.pong:
        return { kind: 'pong' };
      case OPCODES.close:
        return { kind: 'close', closeCode: CLOSE_CODES.normal };
      case OPCODES.binary:
        return { kind: 'close', closeCode: CLOSE_CODES.unsupportedData };
      default:
        return { kind: 'close', closeCode: CLOSE_CODES.protocolError };
    }
  }

  private appendFragment({ isFinal, opcode, payload }: Frame): FrameEvent {
    const expectedOpcode = this.partialMessage ? OPCODES.continuation : OPCODES.text;
    if (opcode !== expectedOpcode) return { kind: 'close', closeCode: CLOSE_CODES.protocolError };
    const message = concatBytes(this.partialMessage ?? NO_BYTES, payload);
    if (message.length > MAX_MESSAGE_BYTES) return { kind: 'close', closeCode: CLOSE_CODES.messageTooBig };

    this.partialMessage = isFinal ? null : message;
    if (!isFinal) return { kind: 'fragment' };
    const text = decodeText(message);
    return text === null ? { kind: 'close', closeCode: CLOSE_CODES.invalidText } : { kind: 'text', text };
  }
}
