import type { SkPicture, SkVertices } from '@shopify/react-native-skia';
import { DRAWINGS } from '../../../data/vehicles/drawings/drawings';
import type { LayoutId } from '../../../domain/vehicle/vehicleProfile';
import { zoneIdSchema, type ZoneId } from '../../../domain/vehicle/zone';
import { createBodyPicture } from './bodyPicture';
import { createGlowMesh } from './glowMesh';

export interface LayoutGraphics {
  body: SkPicture;
  glowMeshes: Partial<Record<ZoneId, SkVertices>>;
}

const graphicsCache: Partial<Record<LayoutId, LayoutGraphics>> = {};

function createLayoutGraphics(layoutId: LayoutId): LayoutGraphics {
  const { shapes, zonePaths } = DRAWINGS[layoutId];
  const glowMeshes: LayoutGraphics['glowMeshes'] = {};
  for (const zoneId of zoneIdSchema.options) {
    const svgPath = zonePaths[zoneId];
    if (svgPath) glowMeshes[zoneId] = createGlowMesh(zoneId, svgPath);
  }
  return { body: createBodyPicture(shapes), glowMeshes };
}

/** Builds a layout's Skia objects on first use. Every preview shares them and none disposes them. */
export function getLayoutGraphics(layoutId: LayoutId): LayoutGraphics {
  return (graphicsCache[layoutId] ??= createLayoutGraphics(layoutId));
}
