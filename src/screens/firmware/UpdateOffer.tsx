import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import type { Controller } from '../../domain/controller/controller';
import { MIN_BATTERY_PERCENT } from '../../domain/firmware/firmwareLimits';
import type { FirmwareManifest } from '../../domain/firmware/manifest';
import { formatSize } from '../../domain/firmware/progressText';
import { ReleaseNotesCard } from './ReleaseNotesCard';
import { VersionChange } from './VersionChange';

interface UpdateOfferProps {
  controller: Controller;
  manifest: FirmwareManifest;
}

export function UpdateOffer({ controller, manifest }: UpdateOfferProps) {
  return (
    <>
      <Card>
        <EmptyState
          icon="cloud-download-outline"
          title="Update available"
          message={`${controller.name} · ${formatSize(manifest.sizeBytes)}`}
        >
          <VersionChange previousVersion={controller.firmware} targetVersion={manifest.version} />
        </EmptyState>
      </Card>
      <ReleaseNotesCard releaseNotes={manifest.releaseNotes} />
      <Card>
        <RowList>
          <ListRow icon="car-outline" title="Park first" subtitle="Leave the car’s power on" />
          <ListRow
            icon="battery-half"
            title="Charge your phone"
            subtitle={`It needs at least ${MIN_BATTERY_PERCENT}% battery`}
          />
        </RowList>
      </Card>
    </>
  );
}
