import { useState } from 'react';
import { getZoneTestId } from '../../../domain/controller/preview';
import { getLedLimitReason } from '../../../domain/library/eligibility';
import { LED_COUNT_RANGE, parseInteger } from '../../../domain/limits';
import {
  areZonesEqual,
  getEditRejectionReason,
  replaceZone,
} from '../../../domain/vehicle/vehicleEdits';
import type { Zone } from '../../../domain/vehicle/zone';
import { useInstallation } from '../../../hooks/selectors';
import { useAutosave } from '../../../hooks/useAutosave';
import { useServices } from '../../../hooks/useServices';
import { usePreviewControl } from '../../shared/usePreviewControl';

/** The unsaved LED count and direction of one zone. A running zone test follows the count. */
export function useZoneDraft(savedZone: Zone) {
  const { settings, previewer, reportError } = useServices();
  const installation = useInstallation();
  const [ledCountText, setLedCountText] = useState(String(savedZone.ledCount));
  const [reversed, setReversed] = useState(savedZone.reversed);

  function parseDraft(text: string) {
    const ledCount = parseInteger(text, LED_COUNT_RANGE);
    const zone = { id: savedZone.id, ledCount: ledCount ?? savedZone.ledCount, reversed };
    const vehicle = replaceZone(installation.vehicle, zone);
    const limitReason = getLedLimitReason({ ...installation, vehicle });
    return {
      zone,
      vehicle,
      limitReason,
      canTest: ledCount !== null && limitReason === null,
      canSave: ledCount !== null && getEditRejectionReason(installation, vehicle) === null,
    };
  }

  const draft = parseDraft(ledCountText);
  const zoneTest = usePreviewControl(getZoneTestId(savedZone.id), () =>
    previewer.testZone(draft.vehicle, savedZone.id),
  );

  function changeLedCount(text: string) {
    setLedCountText(text);
    const { vehicle, canTest } = parseDraft(text);
    if (canTest && zoneTest.endsAtMs !== null) {
      previewer.testZone(vehicle, savedZone.id).catch(reportError);
    }
  }

  /** A count that is still invalid keeps its saved value. */
  function saveDraft() {
    const { vehicle } = draft.canSave ? draft : parseDraft(String(savedZone.ledCount));
    if (!areZonesEqual(vehicle.zones, installation.vehicle.zones)) settings.setVehicle(vehicle);
  }

  useAutosave([ledCountText, reversed], saveDraft);

  return { ...draft, ledCountText, zoneTest, changeLedCount, setReversed, saveDraft };
}
