import { FieldError } from '../../../components/controls/FieldError';
import { NumberField } from '../../../components/controls/NumberField';
import { SliderField } from '../../../components/controls/SliderField';
import { Divider } from '../../../components/lists/Divider';
import { RowList } from '../../../components/lists/RowList';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { AppText } from '../../../components/text/AppText';
import { LED_COUNT_RANGE } from '../../../domain/limits';
import { ZONE_LABELS, type Zone } from '../../../domain/vehicle/zone';
import { useIsConnected } from '../../../hooks/selectors';
import { useZoneDraft } from './useZoneDraft';
import { ZoneDiagram } from './ZoneDiagram';
import { ZoneSheetFooter } from './ZoneSheetFooter';

/** Every way of closing keeps the valid changes. */
export function ZoneSheet({ zone, onClose }: { zone: Zone; onClose: () => void }) {
  const isConnected = useIsConnected();
  const draft = useZoneDraft(zone);
  const { zoneTest, canTest, canSave } = draft;

  function saveAndClose() {
    draft.saveDraft();
    onClose();
  }

  return (
    <>
      <Sheet
        title={ZONE_LABELS[zone.id]}
        subtitle="First LED green, last LED red"
        onClose={saveAndClose}
        footer={
          <ZoneSheetFooter
            zoneTest={zoneTest}
            canTest={canTest}
            canSave={canSave}
            onDone={saveAndClose}
          />
        }
      >
        <ZoneDiagram vehicle={draft.vehicle} zone={draft.zone} />
        <NumberField
          label="LED count"
          unit="LEDs"
          text={draft.ledCountText}
          range={LED_COUNT_RANGE}
          onChangeText={draft.changeLedCount}
        />
        <FieldError message={draft.limitReason} />
        <AppText variant="caption" color="secondaryText">
          Not sure? Test the zone, then move the red marker to the very end of the strip.
        </AppText>
        {isConnected && (
          <SliderField
            label="Red marker"
            value={draft.zone.ledCount}
            range={LED_COUNT_RANGE}
            formatValue={(ledCount) => `LED ${ledCount}`}
            disabled={zoneTest.endsAtMs === null}
            onChange={(ledCount) => draft.changeLedCount(String(ledCount))}
          />
        )}
        <Divider />
        <RowList>
          <SwitchRow
            title="Reverse direction"
            subtitle="Use if green and red are swapped on your car"
            value={draft.zone.reversed}
            onChange={draft.setReversed}
          />
        </RowList>
      </Sheet>
      {zoneTest.safetySheet}
    </>
  );
}
