import { Skia, type SkPath } from '@shopify/react-native-skia';

export function parsePath(svgPath: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (!path) throw new SyntaxError(`Invalid svgPath=${svgPath}`);
  return path;
}
