import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import type { Controller } from '../../domain/controller/controller';
import { getErrorMessage } from '../../domain/errors/appError';
import { isUpdateFor, type FirmwareManifest } from '../../domain/firmware/manifest';
import { FailureCard } from './FailureCard';
import { ReleaseNotesCard } from './ReleaseNotesCard';
import { UpdateOffer } from './UpdateOffer';
import { useManifestCheck } from './useManifestCheck';

interface UpdateCheckViewProps {
  controller: Controller;
  onUpdate: (manifest: FirmwareManifest) => void;
}

export function UpdateCheckView({ controller, onUpdate }: UpdateCheckViewProps) {
  const { check, repeatCheck } = useManifestCheck(controller.hardwareId);
  const hasUpdate = check.status === 'checked' && isUpdateFor(check.manifest, controller);
  const installedText = `${controller.name} runs version ${controller.firmware}.`;
  useAnnouncement(hasUpdate ? 'Update available' : null);

  const footer = hasUpdate ? (
    <Button label="Update now" onPress={() => onUpdate(check.manifest)} />
  ) : (
    <Button
      label={{ checking: 'Checking', checked: 'Check again', failed: 'Retry' }[check.status]}
      variant={check.status === 'failed' ? 'primary' : 'secondary'}
      isBusy={check.status === 'checking'}
      onPress={repeatCheck}
    />
  );

  return (
    <Screen title="Firmware" footer={footer}>
      {check.status === 'checking' && (
        <Card>
          <EmptyState icon="cloud-outline" title="Checking for updates" message={installedText} />
        </Card>
      )}
      {check.status === 'failed' && (
        <FailureCard
          icon="cloud-offline-outline"
          title="Couldn’t check for updates"
          cause={getErrorMessage(check.error)}
          installedText={installedText}
        />
      )}
      {hasUpdate && <UpdateOffer controller={controller} manifest={check.manifest} />}
      {check.status === 'checked' && !hasUpdate && (
        <Card>
          <EmptyState icon="checkmark" tone="success" title="Up to date" message={installedText} />
        </Card>
      )}
      {check.status === 'checked' && check.manifest.version === controller.firmware && (
        <ReleaseNotesCard releaseNotes={check.manifest.releaseNotes} />
      )}
    </Screen>
  );
}
