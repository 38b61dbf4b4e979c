import type { ZoneId } from '../../../domain/vehicle/zone';

/** The coordinate space of every path. */
export const DRAWING_WIDTH = 360;
export const DRAWING_HEIGHT = 210;

export type Material =
  | 'tyre'
  | 'trim'
  | 'cabin'
  | 'glass'
  | 'interior'
  | 'reflection'
  | 'body'
  | 'panel'
  | 'metal'
  | 'crease'
  | 'lampHousing'
  | 'lamp'
  | 'opening'
  | 'slat';

/** An SVG path. A `mirrored` shape is also drawn flipped about the vehicle's centre line. */
export type Shape = [material: Material, path: string, symmetry?: 'mirrored'];

/** The front view of one body style. */
export interface Drawing {
  /** In painting order. */
  shapes: Shape[];
  /** The SVG path of each strip, from its first LED to its last. */
  zonePaths: Partial<Record<ZoneId, string>>;
}
