// Skia's test environment loads CanvasKit outside Jest's sandbox, where `instanceof` rejects the
// sandbox's arrays. The functions that take a list of colours get copies from CanvasKit's realm.
const { CanvasKit } = global;
const HostArray = CanvasKit.Matrix.identity().constructor;
const HostFloat32Array = CanvasKit.BLACK.constructor;

function copyToHostRealm(value) {
  if (value instanceof Float32Array) return HostFloat32Array.from(value);
  return Array.isArray(value) ? HostArray.from(value) : value;
}

for (const [owner, name] of [
  [CanvasKit, 'MakeVertices'],
  [CanvasKit.Shader, 'MakeLinearGradient'],
  [CanvasKit.Shader, 'MakeRadialGradient'],
]) {
  const originalFunction = owner[name];
  owner[name] = (...args) => originalFunction(...args.map(copyToHostRealm));
}
