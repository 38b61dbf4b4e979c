import { createStaticLight } from '../../../src/domain/effects/light';
import { createScene, renderScene } from '../../../src/domain/patterns/scene';
import { getRgbValues } from './harness';

const [RED, BLUE, DARK] = [
  [255, 0, 0],
  [0, 0, 255],
  [0, 0, 0],
];
const VEHICLE = {
  model: 'Test',
  layoutId: 'sedan',
  zones: [
    { id: 'underglow', ledCount: 1, reversed: false },
    { id: 'grille', ledCount: 2, reversed: false },
  ],
};
const SEGMENTS = [
  { light: createStaticLight('#0000FF'), zones: ['grille'], durationSec: 5 },
  { light: createStaticLight('#FF0000'), zones: ['underglow', 'roofBar'], durationSec: 5 },
];

describe('renderScene', () => {
  it('renders the installed zones in wiring order', () => {
    const scene = createScene(VEHICLE, SEGMENTS);
    renderScene(scene, 5000);
    expect(getRgbValues(scene.pixels)).toEqual([RED, BLUE, BLUE]);
  });

  it('darkens a zone when the time moves back before its first segment', () => {
    const scene = createScene(VEHICLE, SEGMENTS);
    renderScene(scene, 5000);
    renderScene(scene, 0);
    expect(getRgbValues(scene.pixels)).toEqual([DARK, BLUE, BLUE]);
  });
});
