import { colord, type HsvColor } from 'colord';
import { useState } from 'react';
import { formatPercent } from '../../domain/text';
import { GradientSlider } from './GradientSlider';

const HUE_RANGE = { min: 0, max: 360 };
const SATURATION_RANGE = { min: 0, max: 100 };
const HUE_TRACK = ['#F00', '#FF0', '#0F0', '#0FF', '#00F', '#F0F', '#F00'] as const;
/** Not pure white, which would vanish on a light card. */
const UNSATURATED_TRACK_COLOUR = '#EEF0F3';

function formatHex(hsv: HsvColor): string {
  return colord(hsv).toHex().toUpperCase();
}

interface ColourSlidersProps {
  colour: string;
  onChange: (colour: string) => void;
}

export function ColourSliders({ colour, onChange }: ColourSlidersProps) {
  // A hex colour loses the hue of white and rounds the others, so the dragged values are kept.
  const [draggedHsv, setDraggedHsv] = useState<HsvColor | null>(null);
  const hsv = draggedHsv && formatHex(draggedHsv) === colour ? draggedHsv : colord(colour).toHsv();

  function changeHsv(change: Partial<HsvColor>) {
    // Black has no value to keep, and would stay black.
    const nextHsv = { ...hsv, v: hsv.v || 100, ...change };
    setDraggedHsv(nextHsv);
    onChange(formatHex(nextHsv));
  }

  return (
    <>
      <GradientSlider
        label="Hue"
        value={hsv.h}
        range={HUE_RANGE}
        formatValue={(hue) => `${hue}°`}
        trackColours={HUE_TRACK}
        onChange={(hue) => changeHsv({ h: hue })}
      />
      <GradientSlider
        label="Saturation"
        value={hsv.s}
        range={SATURATION_RANGE}
        formatValue={formatPercent}
        trackColours={[UNSATURATED_TRACK_COLOUR, formatHex({ h: hsv.h, s: 100, v: 100 })]}
        onChange={(saturation) => changeHsv({ s: saturation })}
      />
    </>
  );
}
