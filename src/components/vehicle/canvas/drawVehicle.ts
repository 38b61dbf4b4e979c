import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkVertices,
} from '@shopify/react-native-skia';
import { BYTES_PER_PIXEL, type PixelBuffer } from '../../../domain/patterns/pixelBuffer';
import { renderScene, type Scene } from '../../../domain/patterns/scene';
import type { LedRange } from '../../../domain/vehicle/ledRange';
import type { LayoutGraphics } from './layoutGraphics';

function createLedImage(pixels: PixelBuffer): SkImage | null {
  'worklet';
  const data = Skia.Data.fromBytes(pixels);
  const width = pixels.length / BYTES_PER_PIXEL;
  const info = { width, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(info, data, pixels.length);
  data.dispose();
  return image;
}

function drawGlow(canvas: SkCanvas, mesh: SkVertices, ledImage: SkImage, range: LedRange): void {
  'worklet';
  // Maps the zone's pixels in `ledImage` onto the mesh's texture x, which runs from 0 to 1.
  // A reversed strip is mounted from the other end, so its first LED is at x = 1.
  const { offset, count, reversed } = range;
  const matrix = Skia.Matrix();
  matrix.scale((reversed ? -1 : 1) / count, 1);
  matrix.translate(-(reversed ? offset + count : offset), 0);
  const { Clamp } = TileMode;
  const shader = ledImage.makeShaderOptions(
    Clamp,
    Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
    matrix,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setBlendMode(BlendMode.Screen);
  canvas.drawVertices(mesh, BlendMode.Modulate, paint);
  paint.dispose();
  shader.dispose();
  matrix.dispose();
}

/** Draws the vehicle, lit as `scene` is at `elapsedMs`, in drawing units. */
export function drawVehicle(
  canvas: SkCanvas,
  graphics: LayoutGraphics,
  scene: Scene,
  elapsedMs: number,
): void {
  'worklet';
  canvas.drawPicture(graphics.body);
  renderScene(scene, elapsedMs);
  const ledImage = createLedImage(scene.pixels);
  if (!ledImage) return;
  for (const range of scene.ranges) {
    const mesh = graphics.glowMeshes[range.zoneId];
    if (mesh) drawGlow(canvas, mesh, ledImage, range);
  }
  ledImage.dispose();
}
