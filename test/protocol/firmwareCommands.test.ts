import { createChunkCommand, parseBeginAck } from '../../src/protocol/firmwareCommands';
import { encodeFrame, MAX_FRAME_BYTES } from '../../src/protocol/framing';

const ACK = { op: 'ack', seq: 1, status: 'ok', chunkSizeBytes: 1024, windowSize: 4 };

it.each([
  [99, 4, 2],
  [99, 1, 1],
  [100, 4, 4],
  [247, 500, 16],
])('limits mtu=%i windowSize=%i to a window of %i', (mtu, windowSize, expectedSize) => {
  expect(parseBeginAck({ ...ACK, windowSize }, mtu).windowSize).toBe(expectedSize);
});

it('reduces the chunk size until a chunk fits into a frame', () => {
  const { chunkSizeBytes } = parseBeginAck({ ...ACK, chunkSizeBytes: 65_536 }, 247);

  const frame = encodeFrame(createChunkCommand(8_000_000, new Uint8Array(chunkSizeBytes)));

  expect(frame.length).toBeLessThan(MAX_FRAME_BYTES);
});

it.each(['chunkSizeBytes', 'windowSize'])('refuses %s=0', (fieldName) => {
  expect(() => parseBeginAck({ ...ACK, [fieldName]: 0 }, 247)).toThrow(
    expect.objectContaining({ code: 'incompatible' }),
  );
});
