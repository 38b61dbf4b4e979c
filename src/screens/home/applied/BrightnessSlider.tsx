import { useState } from 'react';
import { SliderField } from '../../../components/controls/SliderField';
import { BRIGHTNESS_RANGE } from '../../../domain/limits';
import { useIsConnected } from '../../../hooks/selectors';
import { useServices } from '../../../hooks/useServices';
import { useStoreSelector } from '../../../hooks/useStoreValue';

/** Shows the value that was sent until its ack or its failure, and then the controller's value. */
export function BrightnessSlider() {
  const { lighting, reportError } = useServices();
  const isConnected = useIsConnected();
  const acknowledgedValue = useStoreSelector('lights', (lights) => lights?.brightness);
  const [pendingValue, setPendingValue] = useState<number | null>(null);

  function sendBrightness(value: number) {
    setPendingValue(value);
    lighting
      .setBrightness(value)
      .finally(() => setPendingValue((current) => (current === value ? null : current)))
      .catch(reportError);
  }

  return (
    <SliderField
      label="Grille brightness"
      value={pendingValue ?? acknowledgedValue ?? 0}
      range={BRIGHTNESS_RANGE}
      formatValue={(value) => (acknowledgedValue === undefined ? '–' : `${value}%`)}
      disabled={!isConnected}
      onChange={sendBrightness}
    />
  );
}
