import { colord } from 'colord';
import { BLACK } from './colour';

const SHADE_AMOUNT = 0.18;

/** The stops of an effect's gradient. A single colour runs into a darker shade of itself. */
export function getGradientColours(colours: readonly string[]): [string, string, ...string[]] {
  const firstColour = colours[0] ?? BLACK;
  const secondColour = colours[1] ?? colord(firstColour).darken(SHADE_AMOUNT).toHex();
  return [firstColour, secondColour, ...colours.slice(2)];
}
