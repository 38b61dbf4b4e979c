import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { drawVehicle } from '../../../src/components/vehicle/canvas/drawVehicle';
import { getLayoutGraphics } from '../../../src/components/vehicle/canvas/layoutGraphics';
import { applyPerceivedBrightness } from '../../../src/components/vehicle/perceivedBrightness';
import { DEFAULT_VEHICLE } from '../../../src/data/vehicles/defaultVehicle';
import { LAYOUTS } from '../../../src/data/vehicles/layouts';
import { createScene } from '../../../src/domain/patterns/scene';
import { createLight } from '../../domain/patterns/harness';
import '../../support/canvasKitRealm';

const UNDERGLOW_START = [97, 173];
const GROUND = [180, 187];
const GRILLE_TOP = [180, 115];
const RED_LIGHT = createLight('static', { colours: ['#FF0000'] });

/** Draws the sedan with `light` on its underglow, and returns the colour at `point`. */
function readColor(
  point,
  { light = RED_LIGHT, brightness = 100, elapsedMs = 0, vehicle = DEFAULT_VEHICLE } = {},
) {
  const segments = applyPerceivedBrightness(
    [{ light, zones: ['underglow'], durationSec: Infinity }],
    brightness,
  );
  const canvas = Skia.Surface.Make(360, 210).getCanvas();
  drawVehicle(canvas, getLayoutGraphics('sedan'), createScene(vehicle, segments), elapsedMs);
  const info = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const [red, , blue] = canvas.readPixels(...point, info);
  return { red, blue };
}

describe('drawVehicle', () => {
  it('lights only the zones of the segment', () => {
    expect(readColor(UNDERGLOW_START).red).toBeGreaterThan(200);
    expect(readColor(GRILLE_TOP).red).toBeLessThan(40);
  });

  it('lights the ground below the underglow', () => {
    expect(readColor(GROUND).red).toBeGreaterThan(100);
  });

  it.each([false, true])('starts a gradient on the left with reversed=%s', (reversed) => {
    const zones = DEFAULT_VEHICLE.zones.map((zone) => ({ ...zone, reversed }));
    const { red, blue } = readColor(UNDERGLOW_START, {
      light: createLight('static'),
      vehicle: { ...DEFAULT_VEHICLE, zones },
    });
    expect(red).toBeGreaterThan(2 * blue);
  });

  it('shows brightness 1 as lit and brightness 0 as dark', () => {
    expect(readColor(UNDERGLOW_START, { brightness: 1 }).red).toBeGreaterThan(90);
    expect(readColor(UNDERGLOW_START, { brightness: 0 }).red).toBeLessThan(40);
  });

  it('draws the instant of elapsedMs', () => {
    const light = { ...RED_LIGHT, pattern: 'fill', speed: 10 };
    expect(readColor(GROUND, { light, elapsedMs: 0 }).red).toBeLessThan(40);
    expect(readColor(GROUND, { light, elapsedMs: 2000 }).red).toBeGreaterThan(100);
  });
});

describe('getLayoutGraphics', () => {
  it.each(Object.keys(LAYOUTS))('has a mesh for exactly the zones of the %s layout', (layoutId) => {
    const expected = LAYOUTS[layoutId].zones.map(({ id }) => id).sort();
    expect(Object.keys(getLayoutGraphics(layoutId).glowMeshes).sort()).toEqual(expected);
  });

  it('builds a layout once', () => {
    expect(getLayoutGraphics('suv')).toBe(getLayoutGraphics('suv'));
  });
});
