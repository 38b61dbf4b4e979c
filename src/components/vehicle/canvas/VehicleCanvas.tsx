import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Scene } from '../../../domain/patterns/scene';
import type { LayoutId } from '../../../domain/vehicle/vehicleProfile';
import { drawVehicle } from './drawVehicle';
import { getLayoutGraphics } from './layoutGraphics';

interface VehicleCanvasProps {
  layoutId: LayoutId;
  scene: Scene;
  elapsedMs: SharedValue<number>;
  /** Points per drawing unit. */
  scale: number;
}

export function VehicleCanvas({ layoutId, scene, elapsedMs, scale }: VehicleCanvasProps) {
  const graphics = getLayoutGraphics(layoutId);

  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    canvas.scale(scale, scale);
    drawVehicle(canvas, graphics, scene, elapsedMs.get());
    const recording = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recording;
  });

  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous !== current) previous?.dispose();
    },
  );

  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', width: '100%', height: '100%' },
});
