import fc from 'fast-check';
import { concatBytes, encodeText, NO_BYTES } from './bytes.rules';
import { FrameReader } from './frame-reader';
import { encodeFrame } from './frame.rules';
import { OPCODES } from './websocket.constants';

fc.configureGlobal({ seed: 6455, numRuns: 200 });

const MASK_KEY = Uint8Array.of(0x37, 0xfa, 0x21, 0x3d);
const anyText = fc.string({ unit: 'binary', maxLength: 80, size: 'max' });
const anyMaskKey = fc.option(fc.uint8Array({ minLength: 4, maxLength: 4 }));
const anyOffsets = fc.array(fc.nat(), { maxLength: 30, size: 'max' });

function splitBytes(bytes, offsets) {
  const boundaries = offsets.map((offset) => offset % (bytes.length + 1)).sort((first, second) => first - second);
  return [0, ...boundaries].map((start, index) => bytes.slice(start, boundaries[index]));
}

function readChunks(chunks, isMaskExpected = false) {
  const reader = new FrameReader({ isMaskExpected });
  return chunks.flatMap((chunk) => reader.readChunk(chunk));
}

function encodeTextFrame(text, maskKey = null) {
  return encodeFrame({ isFinal: true, opcode: OPCODES.text, payload: encodeText(text) }, maskKey);
}

function encodeFragments(payloads) {
  return payloads.map((payload, index) =>
    encodeFrame(
      { isFinal: index === payloads.length - 1, opcode: index === 0 ? OPCODES.text : OPCODES.continuation, payload },
      null,
    ),
  );
}

test('encodes the masked example of RFC 6455, section 5.7', () => {
  expect([...encodeTextFrame('Hello', MASK_KEY)]).toEqual([0x81, 0x85, ...MASK_KEY, 0x7f, 0x9f, 0x4d, 0x51, 0x58]);
});

test('any split or merge of the bytes gives the same messages', () => {
  fc.assert(
    fc.property(fc.array(anyText), anyMaskKey, anyOffsets, (texts, maskKey, offsets) => {
      const stream = texts.map((text) => encodeTextFrame(text, maskKey)).reduce(concatBytes, NO_BYTES);

      expect(readChunks(splitBytes(stream, offsets), maskKey !== null)).toEqual(
        texts.map((text) => ({ kind: 'text', text })),
      );
    }),
  );
});

test('fragments that split a UTF-8 sequence at any byte give one message', () => {
  fc.assert(
    fc.property(anyText, anyOffsets, (text, offsets) => {
      const events = readChunks(encodeFragments(splitBytes(encodeText(text), offsets)));

      expect(events.filter(({ kind }) => kind !== 'fragment')).toEqual([{ kind: 'text', text }]);
    }),
  );
});

test('pings between fragments are reported and leave the message whole', () => {
  fc.assert(
    fc.property(anyText, anyOffsets, fc.uint8Array({ maxLength: 125 }), (text, offsets, payload) => {
      const ping = encodeFrame({ isFinal: true, opcode: OPCODES.ping, payload }, null);
      const fragments = encodeFragments(splitBytes(encodeText(text), offsets));

      const events = readChunks(fragments.flatMap((fragment) => [ping, fragment]));

      expect(events.filter(({ kind }) => kind !== 'fragment')).toEqual([
        ...fragments.map(() => ({ kind: 'ping', payload })),
        { kind: 'text', text },
      ]);
    }),
  );
});

test('garbage gives the same events however it is split, and never throws', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(0x00, 0x01, 0x81, 0x89, 0x8a, 0xff),
      fc.uint8Array({ maxLength: 400, size: 'max' }),
      fc.boolean(),
      anyOffsets,
      (firstByte, otherBytes, isMaskExpected, offsets) => {
        const garbage = Uint8Array.of(firstByte, ...otherBytes);

        expect(readChunks(splitBytes(garbage, offsets), isMaskExpected)).toEqual(readChunks([garbage], isMaskExpected));
      },
    ),
  );
});

test.each([
  ['a reserved bit', [0xc1, 0x00], 1002],
  ['a reserved opcode', [0x83, 0x00], 1002],
  ['an unexpected mask', [0x81, 0x80], 1002],
  ['a fragmented ping', [0x09, 0x00], 1002],
  ['a ping over 125 bytes', [0x89, 126], 1002],
  ['a continuation without a start', [0x80, 0x00], 1002],
  ['a new message inside a fragmented one', [0x01, 0x00, 0x81, 0x00], 1002],
  ['a binary message', [0x82, 0x00], 1003],
  ['invalid UTF-8', [0x81, 0x02, 0xc3, 0x28], 1007],
  ['a header that announces 16 KiB + 1', [0x81, 126, 0x40, 0x01], 1009],
  ['a header with a 64-bit length', [0x81, 127], 1009],
])('%s closes the stream', (_, bytes, closeCode) => {
  expect(readChunks([Uint8Array.from(bytes)]).at(-1)).toEqual({ kind: 'close', closeCode });
});

test('a server refuses an unmasked frame', () => {
  expect(readChunks([encodeTextFrame('Hello')], true)).toEqual([{ kind: 'close', closeCode: 1002 }]);
});

test('a message of exactly 16 KiB is accepted', () => {
  const text = 'a'.repeat(16_384);

  expect(readChunks([encodeTextFrame(text)])).toEqual([{ kind: 'text', text }]);
});

test('fragments that add up to more than 16 KiB close the stream', () => {
  const fragments = encodeFragments([new Uint8Array(16_000), new Uint8Array(385)]);

  expect(readChunks(fragments).at(-1)).toEqual({ kind: 'close', closeCode: 1009 });
});

test('nothing is read after a close frame', () => {
  expect(readChunks([Uint8Array.of(0x88, 0x00), encodeTextFrame('Hello')])).toEqual([
    { kind: 'close', closeCode: 1000 },
  ]);
});
