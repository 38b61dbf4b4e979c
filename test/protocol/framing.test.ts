import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import * as fc from 'fast-check';
import {
  MAX_FRAME_BYTES,
  createFrameDecoder,
  encodeFrame,
  splitIntoFragments,
} from '../../src/protocol/framing';
import { responseFrameSchema } from '../../src/protocol/responses';

const ACK = { op: 'ack', seq: 1, status: 'ok' };

const encodeText = (text) => new TextEncoder().encode(text);

function createAckOfSize(byteCount) {
  const emptyByteCount = encodeFrame({ ...ACK, message: '' }).length;
  return { ...ACK, message: 'x'.repeat(byteCount - emptyByteCount) };
}

function splitBytes(bytes, fragmentSizes) {
  const fragments = [];
  for (let offset = 0; offset < bytes.length; offset += fragments.at(-1).length) {
    const size = fragmentSizes[fragments.length % fragmentSizes.length];
    fragments.push(bytes.subarray(offset, offset + size));
  }
  return fragments;
}

function getRetainedBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('line\nbreak 🚗'));

const frameArbitrary = fc.oneof(
  fc.record({
    op: fc.constant('ack'),
    seq: fc.integer({ min: 1, max: 65_535 }),
    status: fc.constantFrom('ok', 'err'),
    message: textArbitrary,
  }),
  fc.record({
    op: fc.constant('state'),
    on: fc.boolean(),
    bri: fc.nat(100),
    id: fc.option(textArbitrary),
  }),
);

const garbageArbitrary = fc.oneof(
  fc.uint8Array(),
  fc.json().map(encodeText),
  fc.constantFrom('', ' ', '{"op":"ack"}', '{"op":"unknown","seq":1}').map(encodeText),
  frameArbitrary.map((frame) => encodeFrame(frame).subarray(0, -2)),
  fc
    .integer({ min: MAX_FRAME_BYTES + 1, max: 3 * MAX_FRAME_BYTES })
    .map((byteCount) => encodeText(JSON.stringify(createAckOfSize(byteCount)))),
);

const lineArbitrary = fc.oneof(
  frameArbitrary.map((frame) => ({ frames: [frame], bytes: [...encodeFrame(frame)] })),
  garbageArbitrary.map((garbage) => ({ frames: [], bytes: [...garbage, 0x0a] })),
);

describe('createFrameDecoder', () => {
  it('yields exactly the valid frames for any split of frames and garbage lines', () => {
    const sizesArbitrary = fc.array(fc.integer({ min: 1, max: 512 }), { minLength: 1 });
    fc.assert(
      fc.property(fc.array(lineArbitrary), sizesArbitrary, (lines, fragmentSizes) => {
        const stream = Uint8Array.from(lines.flatMap(({ bytes }) => bytes));
        const decodeFrames = createFrameDecoder(responseFrameSchema);

        const decoded = splitBytes(stream, fragmentSizes).flatMap(decodeFrames);

        expect(decoded).toEqual(lines.flatMap(({ frames }) => frames));
      }),
      { numRuns: 300 },
    );
  });

  it('holds under 8 MiB after 32 MiB without a newline, and then recovers', () => {
    const decodeFrames = createFrameDecoder(responseFrameSchema);
    const fragment = new Uint8Array(512).fill(0x78);
    const initialBytes = getRetainedBytes();

    for (let index = 0; index < 65_536; index++) decodeFrames(fragment);

    expect(getRetainedBytes() - initialBytes).toBeLessThan(8 * 1024 * 1024);
    expect([encodeText('\n'), encodeFrame(ACK)].flatMap(decodeFrames)).toEqual([ACK]);
  });

  it('decodes a frame of exactly 8192 bytes', () => {
    const frame = createAckOfSize(8_192);
    expect(createFrameDecoder(responseFrameSchema)(encodeFrame(frame))).toEqual([frame]);
  });

  it.each([
    ['starts', JSON.stringify(ACK).padEnd(8_192)],
    ['ends', ' '.repeat(8_192) + JSON.stringify(ACK)],
  ])('skips an oversized line that %s with a valid frame', (_position, line) => {
    expect(createFrameDecoder(responseFrameSchema)(encodeText(`${line}\n`))).toEqual([]);
  });
});

describe('encodeFrame', () => {
  it('writes one line of JSON', () => {
    const text = new TextDecoder().decode(encodeFrame({ op: 'bri', seq: 7, bri: 40 }));
    expect(text).toBe('{"op":"bri","seq":7,"bri":40}\n');
  });

  it.each([
    ['8193 ASCII bytes', createAckOfSize(8_193)],
    ['3000 three-byte characters', { ...ACK, message: '光'.repeat(3_000) }],
  ])('rejects a frame of %s', (_description, frame) => {
    expect(() => encodeFrame(frame)).toThrow(/the limit is 8192/);
  });
});

describe('splitIntoFragments', () => {
  it.each([
    [23, 45, [20, 20, 5]],
    [185, 364, [182, 182]],
    [517, 600, [512, 88]],
  ])('at MTU %i splits %i bytes into %j', (mtu, byteCount, expectedSizes) => {
    const fragments = splitIntoFragments(new Uint8Array(byteCount), mtu);
    expect(fragments.map(({ length }) => length)).toEqual(expectedSizes);
  });
});
