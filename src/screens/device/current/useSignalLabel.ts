import { use, useEffect, useState } from 'react';
import { VisibilityContext } from '../../../components/layout/VisibilityContext';
import { useIsForeground } from '../../../components/vehicle/useIsForeground';
import { getSignalStrength } from '../../../domain/controller/signalStrength';
import { useIsConnected } from '../../../hooks/selectors';
import { useServices } from '../../../hooks/useServices';

const POLL_INTERVAL_MS = 3_000;

/** The open link's signal strength, polled while the screen is visible. */
export function useSignalLabel(): string | undefined {
  const { connection } = useServices();
  const isConnected = useIsConnected();
  const isForeground = useIsForeground();
  const shouldPoll = use(VisibilityContext) && isForeground && isConnected;
  const [label, setLabel] = useState<string>();

  useEffect(() => {
    if (!shouldPoll) return;
    const readSignal = () =>
      connection.readRssi().then(
        (rssi) => setLabel(getSignalStrength(rssi).label),
        () => setLabel('Signal unknown'),
      );
    void readSignal();
    const timer = setInterval(readSignal, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [connection, shouldPoll]);

  return isConnected ? label : undefined;
}
