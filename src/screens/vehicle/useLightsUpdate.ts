import { useState } from 'react';
import { getApplyRejectionReason } from '../../domain/library/eligibility';
import { areZonesEqual } from '../../domain/vehicle/vehicleEdits';
import { useInstallation, useIsConnected, useShownItem } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';

/**
 * The car keeps the LED ranges of its last apply. After an edit of the zones, this returns a
 * function that applies the same item again, and otherwise null.
 */
export function useLightsUpdate(): (() => void) | null {
  const { lighting, reportError } = useServices();
  const installation = useInstallation();
  const isConnected = useIsConnected();
  const item = useShownItem();
  const { zones } = installation.vehicle;
  const [appliedZones, setAppliedZones] = useState(zones);

  if (!isConnected || !item || areZonesEqual(zones, appliedZones)) return null;
  if (getApplyRejectionReason(item, installation)) return null;
  return () => lighting.applyItem(item).then(() => setAppliedZones(zones), reportError);
}
