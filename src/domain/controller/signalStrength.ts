interface SignalStrength {
  label: string;
  barCount: number;
}

const MIN_STRONG_RSSI_DBM = -60;
const MIN_GOOD_RSSI_DBM = -75;

export function getSignalStrength(rssi: number): SignalStrength {
  if (rssi >= MIN_STRONG_RSSI_DBM) return { label: 'Strong signal', barCount: 3 };
  if (rssi >= MIN_GOOD_RSSI_DBM) return { label: 'Good signal', barCount: 2 };
  return { label: 'Weak signal', barCount: 1 };
}
