// The frame format of RFC 6455, section 5.2.
import { concatBytes } from './bytes.rules';
import { CLOSE_CODES, MASK_KEY_BYTES, MAX_MESSAGE_BYTES, OPCODES } from './websocket.constants';

export type Frame = { isFinal: boolean; opcode: number; payload: Uint8Array };

type FrameResult =
  | { status: 'complete'; frame: Frame; byteLength: number }
  | { status: 'incomplete' }
  | { status: 'invalid'; closeCode: number };

const FINAL_BIT = 0x80;
const RESERVED_BITS = 0x70;
const OPCODE_BITS = 0x0f;
const MASK_BIT = 0x80;
const LENGTH_BITS = 0x7f;
const MAX_7_BIT_LENGTH = 125;
const LENGTH_MARKER_16_BIT = 126;
const LENGTH_MARKER_64_BIT = 127;

function applyMask(payload: Uint8Array, maskKey: Uint8Array): Uint8Array {
  return payload.map((byte, index) => byte ^ (maskKey[index % MASK_KEY_BYTES] ?? 0));
}

/** A client passes a 4-byte `maskKey`, and a server passes `null`. */
export function encodeFrame({ isFinal, opcode, payload }: Frame, maskKey: Uint8Array | null): Uint8Array {
  const { length } = payload;
  if (length > 0xffff) throw new Error(`payload has ${length} bytes, which exceeds a 16-bit length`);
  const maskBit = maskKey ? MASK_BIT : 0;
  const lengthBytes =
    length <= MAX_7_BIT_LENGTH ? [maskBit | length] : [maskBit | LENGTH_MARKER_16_BIT, length >> 8, length & 0xff];
  const header = Uint8Array.of((isFinal ? FINAL_BIT : 0) | opcode, ...lengthBytes, ...(maskKey ?? []));
  return concatBytes(header, maskKey ? applyMask(payload, maskKey) : payload);
}

/** Parses the frame at the start of `bytes`. An oversized frame is invalid as soon as its length is known. */
export function parseFrame(bytes: Uint8Array, isMaskExpected: boolean): FrameResult {
  if (bytes.length < 2) return { status: 'incomplete' };
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const isFinal = (view.getUint8(0) & FINAL_BIT) !== 0;
  const hasReservedBits = (view.getUint8(0) & RESERVED_BITS) !== 0;
  const opcode = view.getUint8(0) & OPCODE_BITS;
  const isMasked = (view.getUint8(1) & MASK_BIT) !== 0;
  const lengthField = view.getUint8(1) & LENGTH_BITS;

  const isInvalidControlFrame = opcode >= OPCODES.close && (!isFinal || lengthField > MAX_7_BIT_LENGTH);
  if (hasReservedBits || isMasked !== isMaskExpected || isInvalidControlFrame) {
    return { status: 'invalid', closeCode: CLOSE_CODES.protocolError };
  }
  if (lengthField === LENGTH_MARKER_64_BIT) return { status: 'invalid', closeCode: CLOSE_CODES.messageTooBig };

  const has16BitLength = lengthField === LENGTH_MARKER_16_BIT;
  const maskOffset = has16BitLength ? 4 : 2;
  if (bytes.length < maskOffset) return { status: 'incomplete' };
  const payloadLength = has16BitLength ? view.getUint16(2) : lengthField;
  if (payloadLength > MAX_MESSAGE_BYTES) return { status: 'invalid', closeCode: CLOSE_CODES.messageTooBig };

  const payloadOffset = maskOffset + (isMasked ? MASK_KEY_BYTES : 0);
  const byteLength = payloadOffset + payloadLength;
  if (bytes.length < byteLength) return { status: 'incomplete' };
  const rawPayload = bytes.subarray(payloadOffset, byteLength);
  const payload = isMasked ? applyMask(rawPayload, bytes.subarray(maskOffset, payloadOffset)) : rawPayload;
  return { status: 'complete', frame: { isFinal, opcode, payload }, byteLength };
}
