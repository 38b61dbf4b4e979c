import { Canvas, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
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

/** On mount, Skia reads the current picture from the JS thread, so disposal must lag behind. */
const RETAINED_PICTURE_COUNT = 8;

function usePictureDisposal(picture: DerivedValue<SkPicture>): void {
  const retainedPictures = useSharedValue<SkPicture[]>([]);
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      const pictures = retainedPictures.get();
      if (current !== previous) pictures.push(current);
      if (pictures.length > RETAINED_PICTURE_COUNT) pictures.shift()?.dispose();
    },
  );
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

  usePictureDisposal(picture);

  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', width: '100%', height: '100%' },
});
