export function createWireLight(overrides = {}) {
  const ranges = [[0, 10, false]];
  return { pattern: 'static', colours: ['#FF0000'], bri: 60, spd: 5, ranges, ...overrides };
}

export function createApplyCommand(overrides = {}) {
  return { op: 'apply', id: 'e_test', ...createWireLight(overrides) };
}

/** Connects to `controller` without a link. `sendCommand` returns the ack, if one is immediate. */
export function connectPhone(controller, phoneId = 'phone-1') {
  const frames = [];
  const onLinkLoss = jest.fn();
  const endpoint = controller.acceptConnection({
    id: phoneId,
    onNotify: (frame) => frames.push(frame),
    onLinkLoss,
  });
  let seq = 0;

  function sendCommand(command) {
    const frameCount = frames.length;
    endpoint.receiveFrame({ seq: ++seq, ...command });
    return frames[frameCount];
  }

  return { frames, onLinkLoss, sendCommand, disconnect: endpoint.close };
}
