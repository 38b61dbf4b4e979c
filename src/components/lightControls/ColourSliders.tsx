import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, {
  HueSlider,
  SaturationSlider,
  type ColorFormatsObject,
  type ColorPickerRef,
} from 'reanimated-color-picker';
import { parseHexColour } from '../../domain/effects/colour';
import { FIXED_COLORS, MIN_TOUCH_SIZE } from '../../theme/tokens';

const TRACK_HEIGHT = 16;
const KNOB_SIZE = 26;
const TRACK_MARGIN = (MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2;

interface ColourSlidersProps {
  colour: string;
  onChange: (colour: string) => void;
}

export function ColourSliders({ colour, onChange }: ColourSlidersProps) {
  const pickerRef = useRef<ColorPickerRef>(null);
  const draggedColoursRef = useRef(new Set([colour]));
  const [initialColour] = useState(colour);

  // A colour that comes back from a drag is already stale, and would pull the thumb backwards.
  useEffect(() => {
    if (draggedColoursRef.current.has(colour)) return;
    draggedColoursRef.current.clear();
    pickerRef.current?.setColor(colour);
  }, [colour]);

  function handleChange({ hex }: ColorFormatsObject) {
    const pickedColour = parseHexColour(hex);
    if (!pickedColour) return;
    draggedColoursRef.current.add(pickedColour);
    onChange(pickedColour);
  }

  return (
    <ColorPicker
      ref={pickerRef}
      value={initialColour}
      sliderThickness={TRACK_HEIGHT}
      thumbSize={MIN_TOUCH_SIZE}
      thumbStyle={styles.thumb}
      thumbInnerStyle={styles.knob}
      thumbColor={FIXED_COLORS.onFill}
      enableColorAnnouncements={false}
      onChangeJS={handleChange}
      onCompleteJS={({ hex }) => {
        draggedColoursRef.current = new Set([hex.toUpperCase()]);
      }}
    >
      <HueSlider accessibilityLabel="Hue" style={styles.track} />
      <SaturationSlider accessibilityLabel="Saturation" style={styles.track} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: TRACK_MARGIN, marginHorizontal: 6, borderRadius: TRACK_HEIGHT / 2 },
  // The thumb is a full-size touch target around a smaller knob.
  thumb: { backgroundColor: 'transparent', borderColor: 'transparent' },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE },
});
