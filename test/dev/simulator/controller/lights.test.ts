import { createSimulatedControllers } from '../../../../dev/simulator/controllers';
import { connectPhone, createApplyCommand, createWireLight } from '../../../support/simulator';

const [RED, GREEN, BLUE] = ['#FF0000', '#00FF00', '#0000FF'];
const PREVIEW = createApplyCommand({ id: 'e_preview', colours: [BLUE], bri: 20, previewSec: 10 });

let controller, phone;

/** Zone 0 is LEDs 0–9, and zone 1 is LEDs 10–19. */
function createSegment(zoneIndex, colour, durationSec) {
  return createWireLight({ colours: [colour], ranges: [[zoneIndex * 10, 10, false]], durationSec });
}

function applySegments(segments, fields = {}) {
  return phone.sendCommand({ op: 'apply', id: 'c_test', segments, ...fields });
}

function getZoneColours() {
  return [9, 10].map((ledIndex) => controller.getLightAt(ledIndex)?.colours[0] ?? null);
}

beforeEach(() => {
  controller = createSimulatedControllers().full;
  phone = connectPhone(controller);
  phone.sendCommand(createApplyCommand());
});

describe('apply', () => {
  it('turns the lights on at the effect’s brightness', () => {
    expect(controller.getState()).toEqual({ on: true, bri: 60, id: 'e_test' });
    expect(controller.getLightAt(0)).toEqual(createWireLight());
  });

  it('keeps the effect across bri and power', () => {
    phone.sendCommand({ op: 'power', on: false });
    expect(controller.getLightAt(0)).toBeNull();
    phone.sendCommand({ op: 'bri', bri: 25 });
    phone.sendCommand({ op: 'power', on: true });
    expect(controller.getLightAt(0)).toEqual(createWireLight({ bri: 25 }));
  });

  it('darkens the LEDs outside its ranges', () => {
    applySegments([createSegment(1, GREEN)]);
    expect(getZoneColours()).toEqual([null, GREEN]);
  });

  it.each([
    [0, [RED, null]],
    [1_999, [RED, null]],
    [2_000, [RED, GREEN]],
    [5_000, [BLUE, GREEN]],
    [6_000, [RED, GREEN]],
  ])('shows %i ms into a timed combo the colours %j', (elapsedMs, expectedColours) => {
    applySegments([
      createSegment(0, RED, 2),
      createSegment(1, GREEN, 3),
      createSegment(0, BLUE, 1),
    ]);
    jest.advanceTimersByTime(elapsedMs);
    expect(getZoneColours()).toEqual(expectedColours);
  });

  it('counts only timed segments against maxSegments', () => {
    expect(applySegments(Array(9).fill(createSegment(0, RED, 1))).code).toBe('limit_exceeded');
    expect(applySegments(Array(9).fill(createSegment(0, RED))).status).toBe('ok');
  });

  it('rejects a duration above maxSegmentSec', () => {
    expect(applySegments([createSegment(0, RED, 61)]).code).toBe('limit_exceeded');
  });

  it('rejects a mix of timed and untimed segments', () => {
    const ack = applySegments([createSegment(0, RED, 1), createSegment(1, RED)]);
    expect(ack.code).toBe('invalid_request');
  });

  it.each([
    [{ pattern: 'plasma' }, 'unsupported'],
    [{ ranges: [[1_700, 101, false]] }, 'limit_exceeded'],
    [{ ranges: [] }, 'invalid_request'],
    [{ bri: 101 }, 'invalid_request'],
    [{ colours: ['red'] }, 'invalid_request'],
    [{ run: 10 }, 'invalid_request'],
  ])('rejects %j with %s and keeps the lights', (fields, expectedCode) => {
    expect(phone.sendCommand(createApplyCommand(fields)).code).toBe(expectedCode);
    expect(controller.getLightAt(0)).toEqual(createWireLight());
  });
});

describe('merge', () => {
  beforeEach(() => void applySegments([createSegment(0, RED), createSegment(1, RED)]));

  it('changes only its own ranges', () => {
    applySegments([createSegment(1, GREEN)], { merge: true });
    expect(getZoneColours()).toEqual([RED, GREEN]);
  });

  it.each([{ op: 'power', on: false }, createApplyCommand()])('conflicts after $op', (command) => {
    controller.receiveFromOtherPhone(command);
    expect(applySegments([createSegment(1, GREEN)], { merge: true }).code).toBe('conflict');
  });
});

describe('preview', () => {
  beforeEach(() => void phone.sendCommand(PREVIEW));

  it('shows the preview while state and bri use the restore point', () => {
    phone.sendCommand({ op: 'bri', bri: 35 });
    expect(controller.getLightAt(0)).toMatchObject({ colours: [BLUE], bri: 20 });
    expect(phone.sendCommand({ op: 'state' })).toMatchObject({ on: true, bri: 35, id: 'e_test' });
  });

  it.each([
    ['expiry', () => jest.advanceTimersByTime(10_000)],
    ['preview_end', () => phone.sendCommand({ op: 'preview_end' })],
    ['power', () => phone.sendCommand({ op: 'power', on: true })],
    ['disconnect', () => phone.disconnect()],
  ])('restores the lights from before two previews on %s', (_cause, endPreview) => {
    phone.sendCommand({ ...PREVIEW, colours: [GREEN] });
    endPreview();
    expect(getZoneColours()).toEqual([RED, null]);
  });

  it('is replaced by a plain apply', () => {
    phone.sendCommand(createApplyCommand({ colours: [GREEN] }));
    expect(getZoneColours()).toEqual([GREEN, null]);
  });

  it('continues when another phone disconnects', () => {
    connectPhone(controller, 'phone-2').disconnect();
    expect(getZoneColours()).toEqual([BLUE, null]);
  });
});

describe('boot_write', () => {
  const animation = [createSegment(1, GREEN, 3)];
  const postBoot = { id: 'e_post', ...createWireLight({ colours: [BLUE] }) };

  it.each([
    ['postBoot', postBoot, BLUE],
    ['the last lights', null, RED],
  ])('plays the animation once at power-up, then %s', (_name, followOn, expectedColour) => {
    phone.sendCommand({ op: 'boot_write', animation, postBoot: followOn });
    controller.powerOff();
    controller.powerOn();
    expect(getZoneColours()).toEqual([null, GREEN]);
    jest.advanceTimersByTime(3_000);
    expect(getZoneColours()).toEqual([expectedColour, null]);
  });

  it('keeps the stored sequence when a write exceeds maxBootSlots', () => {
    phone.sendCommand({ op: 'boot_write', animation, postBoot });
    const command = { op: 'boot_write', animation: Array(4).fill(animation[0]), postBoot };
    expect(phone.sendCommand(command).code).toBe('limit_exceeded');
    expect(controller.getBootSequence()).toEqual({ animation, postBoot });
  });

  it('removes the sequence for an empty animation', () => {
    phone.sendCommand({ op: 'boot_write', animation, postBoot });
    phone.sendCommand({ op: 'boot_write', animation: [], postBoot: null });
    expect(controller.getBootSequence()).toBeNull();
  });

  it('is unsupported without the bootSequence capability', () => {
    const { sendCommand } = connectPhone(createSimulatedControllers().old);
    expect(sendCommand({ op: 'boot_write', animation, postBoot }).code).toBe('unsupported');
  });
});
