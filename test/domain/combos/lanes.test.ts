import { getLaneSpans } from '../../../src/domain/combos/lanes';
import { createStaticLight } from '../../../src/domain/effects/light';

it('joins the segments that leave a zone unchanged into one lane span', () => {
  const grilleSegment = { light: createStaticLight('#0000FF'), zones: ['grille'], durationSec: 2 };
  const otherSegment = {
    light: createStaticLight('#FF0000'),
    zones: ['underglow'],
    durationSec: 3,
  };

  expect(getLaneSpans([grilleSegment, otherSegment, otherSegment], 'grille')).toEqual([
    { startSec: 0, durationSec: 2, colours: ['#0000FF'], isCarriedOver: false },
    { startSec: 2, durationSec: 6, colours: ['#0000FF'], isCarriedOver: true },
  ]);
});
