import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { CardHeader } from '../../../components/layout/CardHeader';
import { RowList } from '../../../components/lists/RowList';
import type { Scan } from '../../../domain/controller/connection';
import { formatCount } from '../../../domain/text';
import { useServices } from '../../../hooks/useServices';
import { useColors } from '../../../theme/ThemeContext';
import { ScanRow } from './ScanRow';

export function ScanResults({ scan: { status, controllers } }: { scan: Scan }) {
  const { scanner } = useServices();
  const colors = useColors();
  const isScanning = status === 'scanning';
  useAnnouncement(`${formatCount(controllers.length, 'controller')} found`);
  return (
    <>
      <CardHeader icon="bluetooth" title="Nearby controllers">
        {isScanning && <ActivityIndicator aria-label="Scanning" color={colors.accentText} />}
      </CardHeader>
      <RowList>
        {controllers.map((controller) => (
          <ScanRow key={controller.id} controller={controller} />
        ))}
      </RowList>
      {isScanning ? (
        <Button variant="secondary" label="Stop scanning" onPress={scanner.stopScan} />
      ) : (
        <Button variant="secondary" icon="refresh" label="Scan again" onPress={scanner.startScan} />
      )}
    </>
  );
}
