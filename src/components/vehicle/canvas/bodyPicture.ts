import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  createPicture,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
  type SkRect,
  type SkShader,
} from '@shopify/react-native-skia';
import { DRAWING_HEIGHT, DRAWING_WIDTH, type Shape } from '../../../data/vehicles/drawings/drawing';
import { FIXED_COLORS } from '../../../theme/tokens';
import { BACKDROP_COLOR, MATERIAL_STYLES } from './materials';
import { parsePath } from './parsePath';

function createShaderPaint(shader: SkShader): SkPaint {
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setDither(true);
  return paint;
}

function createFillPaint(colors: string[], { y, height }: SkRect): SkPaint {
  const stops = colors.map((color) => Skia.Color(color));
  return createShaderPaint(
    Skia.Shader.MakeLinearGradient(
      { x: 0, y },
      { x: 0, y: y + height },
      stops,
      null,
      TileMode.Clamp,
    ),
  );
}

function createStrokePaint(color: string, width: number): SkPaint {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setColor(Skia.Color(color));
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** The gradient ends at the drawing's sides, so a centred drawing has no visible edge. */
function drawBackdrop(canvas: SkCanvas): void {
  const center = { x: DRAWING_WIDTH / 2, y: DRAWING_HEIGHT / 2 };
  const stops = [BACKDROP_COLOR, FIXED_COLORS.previewBackground].map((color) => Skia.Color(color));
  const shader = Skia.Shader.MakeRadialGradient(center, center.x, stops, [0.2, 1], TileMode.Clamp);
  canvas.drawPaint(createShaderPaint(shader));
}

function drawShape(canvas: SkCanvas, [material, svgPath, symmetry]: Shape): void {
  const { fill, stroke } = MATERIAL_STYLES[material];
  const path = parsePath(svgPath);
  const paints: SkPaint[] = [];
  if (fill) paints.push(createFillPaint(fill, path.computeTightBounds()));
  if (stroke) paints.push(createStrokePaint(stroke.color, stroke.width));

  for (const paint of paints) canvas.drawPath(path, paint);
  if (symmetry !== 'mirrored') return;
  canvas.save();
  canvas.translate(DRAWING_WIDTH, 0);
  canvas.scale(-1, 1);
  for (const paint of paints) canvas.drawPath(path, paint);
  canvas.restore();
}

/** Records the unlit vehicle. */
export function createBodyPicture(shapes: readonly Shape[]): SkPicture {
  return createPicture(
    (canvas) => {
      drawBackdrop(canvas);
      for (const shape of shapes) drawShape(canvas, shape);
    },
    { width: DRAWING_WIDTH, height: DRAWING_HEIGHT },
  );
}
