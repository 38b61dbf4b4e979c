import { useEffect } from 'react';
import { Card } from '../../components/layout/Card';
import { useServices } from '../../hooks/useServices';
import { ScanContent } from './scan/ScanContent';

/** Finds a controller and connects to it. Permission is requested at the first press on Scan. */
export function ScanCard() {
  const { scanner } = useServices();
  useEffect(() => scanner.clearScan, [scanner]);
  return (
    <Card>
      <ScanContent />
    </Card>
  );
}
