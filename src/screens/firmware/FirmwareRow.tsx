import { ListRow } from '../../components/lists/ListRow';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { findUpdate } from '../../domain/firmware/manifest';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';

export function FirmwareRow() {
  const navigation = useAppNavigation();
  const controller = useStoreValue('controller');
  const manifests = useStoreValue('firmwareManifests');
  if (!controller) return null;

  const update = findUpdate(manifests, controller);
  const subtitle = `Version ${controller.firmware}`;
  const badgeLabel = update && `${update.version} available`;
  return (
    <ListRow
      icon="hardware-chip-outline"
      title="Firmware"
      subtitle={subtitle}
      aria-label={['Firmware', subtitle, badgeLabel].filter(Boolean).join(', ')}
      trailing={
        <>
          {badgeLabel !== undefined && <Badge label={badgeLabel} />}
          <Icon name="chevron-forward" color="secondaryText" />
        </>
      }
      onPress={() => navigation.navigate('Firmware')}
    />
  );
}
