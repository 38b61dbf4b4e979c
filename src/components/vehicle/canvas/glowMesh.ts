import {
  Skia,
  VertexMode,
  type SkColor,
  type SkContourMeasure,
  type SkPoint,
  type SkVertices,
} from '@shopify/react-native-skia';
import type { ZoneId } from '../../../domain/vehicle/zone';
import { parsePath } from './parsePath';

/** A row of triangle fans along a strip. All lengths are in drawing units. */
interface GlowLayer {
  radiusX: number;
  radiusY: number;
  offsetY: number;
  spacing: number;
  alpha: number;
}

interface Mesh {
  positions: SkPoint[];
  textureCoordinates: SkPoint[];
  colors: SkColor[];
  indices: number[];
}

const STRIP_LAYERS: GlowLayer[] = [
  { radiusX: 22, radiusY: 22, offsetY: 0, spacing: 9, alpha: 0.13 },
  { radiusX: 6, radiusY: 6, offsetY: 0, spacing: 3, alpha: 0.3 },
  { radiusX: 1.8, radiusY: 1.8, offsetY: 0, spacing: 1.2, alpha: 1 },
];
const UNDERGLOW_LAYERS: GlowLayer[] = [
  // A wide wash and a bright pool on the ground.
  { radiusX: 70, radiusY: 20, offsetY: 18, spacing: 6, alpha: 0.036 },
  { radiusX: 28, radiusY: 15, offsetY: 11, spacing: 6, alpha: 0.11 },
  ...STRIP_LAYERS,
];

const FAN_TRIANGLE_COUNT = 8;
const RIM_DIRECTIONS = Array.from({ length: FAN_TRIANGLE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / FAN_TRIANGLE_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});
const RIM_COLOR = Float32Array.of(1, 1, 1, 0);

function appendLayer(mesh: Mesh, contour: SkContourMeasure, layer: GlowLayer): void {
  const length = contour.length();
  const fanCount = Math.ceil(length / layer.spacing);
  const centerColor = Float32Array.of(1, 1, 1, layer.alpha);
  for (let fanIndex = 0; fanIndex < fanCount; fanIndex++) {
    const textureCoordinate = { x: (fanIndex + 0.5) / fanCount, y: 0.5 };
    const [point] = contour.getPosTan(textureCoordinate.x * length);
    const center = { x: point.x, y: point.y + layer.offsetY };
    const centerIndex = mesh.positions.length;
    mesh.positions.push(center);
    mesh.textureCoordinates.push(textureCoordinate);
    mesh.colors.push(centerColor);
    RIM_DIRECTIONS.forEach(({ x, y }, rimIndex) => {
      mesh.positions.push({ x: center.x + x * layer.radiusX, y: center.y + y * layer.radiusY });
      mesh.textureCoordinates.push(textureCoordinate);
      mesh.colors.push(RIM_COLOR);
      const nextRimIndex = (rimIndex + 1) % FAN_TRIANGLE_COUNT;
      mesh.indices.push(centerIndex, centerIndex + 1 + rimIndex, centerIndex + 1 + nextRimIndex);
    });
  }
}

/**
 * Builds a strip's glow from fans that are white at the centre and transparent at the rim, which
 * costs far less to draw than a blur. Texture x runs from 0 to 1 along `svgPath`, so the mesh
 * does not depend on the LED count.
 */
export function createGlowMesh(zoneId: ZoneId, svgPath: string): SkVertices {
  const contour = Skia.ContourMeasureIter(parsePath(svgPath), false, 4).next();
  if (!contour) throw new RangeError(`The path of zoneId=${zoneId} has no length`);
  const mesh: Mesh = { positions: [], textureCoordinates: [], colors: [], indices: [] };
  const layers = zoneId === 'underglow' ? UNDERGLOW_LAYERS : STRIP_LAYERS;
  for (const layer of layers) appendLayer(mesh, contour, layer);
  const { positions, textureCoordinates, colors, indices } = mesh;
  return Skia.MakeVertices(VertexMode.Triangles, positions, textureCoordinates, colors, indices);
}
