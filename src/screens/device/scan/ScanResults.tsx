import { ActivityIndicator } from 'react-native';
import { LinkButton } from '../../../components/controls/LinkButton';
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
        {isScanning ? (
          <LinkButton label="Stop scanning" onPress={scanner.stopScan} />
        ) : (
          <LinkButton icon="refresh" label="Scan again" onPress={() => void scanner.startScan()} />
        )}
      </RowList>
    </>
  );
}
