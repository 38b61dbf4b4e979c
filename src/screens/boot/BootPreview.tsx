import { usePreviewClock } from '../../components/vehicle/usePreviewClock';
import { VehiclePreview } from '../../components/vehicle/VehiclePreview';
import { createBootPreviewSegments, type BootSelection } from '../../domain/boot/bootSelection';
import { useLibraryItem } from '../../hooks/selectors';
import { useStoreSelector, useStoreValue } from '../../hooks/useStoreValue';

export function BootPreview({ animation, postBoot }: BootSelection) {
  const vehicle = useStoreValue('vehicle');
  const lastUsedItem = useLibraryItem(useStoreSelector('lights', (lights) => lights?.itemId));
  const followOnItem = postBoot ?? lastUsedItem ?? null;
  const segments = animation ? createBootPreviewSegments(animation, followOnItem, vehicle) : [];
  const clock = usePreviewClock(segments);
  return (
    <VehiclePreview
      vehicle={vehicle}
      segments={segments}
      clock={clock}
      label="The boot sequence on your car"
      maxHeight={210}
    />
  );
}
