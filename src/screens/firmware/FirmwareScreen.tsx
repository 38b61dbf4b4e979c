import { useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import type { Controller } from '../../domain/controller/controller';
import { hasErrorCode } from '../../domain/errors/appError';
import type { FirmwareManifest } from '../../domain/firmware/manifest';
import { useIsConnected } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ConnectPrompt } from '../shared/ConnectPrompt';
import { HelpLink } from '../shared/HelpLink';
import { JobView } from './job/JobView';
import { LowBatterySheet } from './LowBatterySheet';
import { ParkedSheet } from './ParkedSheet';
import { UpdateCheckView } from './UpdateCheckView';

type OpenSheet =
  | { kind: 'parked'; manifest: FirmwareManifest; controllerId: string }
  | { kind: 'lowBattery'; error: unknown };

function UnavailableCard({ controller }: { controller: Controller }) {
  const reason = controller.capabilities.supportsFirmwareUpdate
    ? 'This version of Prowlight can’t download firmware.'
    : 'It can’t be updated over Bluetooth.';
  return (
    <Card>
      <EmptyState
        icon="hardware-chip-outline"
        title="Updates are unavailable"
        message={`${controller.name} runs version ${controller.firmware}. ${reason}`}
      >
        <HelpLink articleId="failed-update" />
      </EmptyState>
    </Card>
  );
}

interface FirmwareContentProps {
  controller: Controller | null;
  onUpdate: (manifest: FirmwareManifest) => void;
}

function FirmwareContent({ controller, onUpdate }: FirmwareContentProps) {
  const { firmware } = useServices();
  const job = useStoreValue('firmwareJob');
  const isConnected = useIsConnected();

  // A job stays on screen without a connection, because the restart closes the link.
  if (job && job.controllerId === controller?.id) {
    return <JobView job={job} controller={controller} onRetry={onUpdate} />;
  }
  if (!controller || !isConnected) {
    return (
      <Screen title="Firmware">
        <ConnectPrompt message="Connect the controller to check for a firmware update." />
      </Screen>
    );
  }
  if (!controller.capabilities.supportsFirmwareUpdate || !firmware.isConfigured()) {
    return (
      <Screen title="Firmware">
        <UnavailableCard controller={controller} />
      </Screen>
    );
  }
  return <UpdateCheckView key={controller.id} controller={controller} onUpdate={onUpdate} />;
}

export function FirmwareScreen() {
  const { firmware, reportError } = useServices();
  const controller = useStoreValue('controller');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  function handleError(error: unknown) {
    if (hasErrorCode(error, 'battery_low')) setSheet({ kind: 'lowBattery', error });
    else reportError(error);
  }

  function requestUpdate(manifest: FirmwareManifest) {
    if (!controller) return;
    firmware
      .checkBattery()
      .then(() => setSheet({ kind: 'parked', manifest, controllerId: controller.id }), handleError);
  }

  function startUpdate(manifest: FirmwareManifest) {
    closeSheet();
    firmware.runUpdate(manifest).catch(handleError);
  }

  return (
    <>
      <FirmwareContent controller={controller} onUpdate={requestUpdate} />
      {sheet?.kind === 'lowBattery' && <LowBatterySheet error={sheet.error} onClose={closeSheet} />}
      {/* A widget can switch controllers while the sheet is open. */}
      {sheet?.kind === 'parked' && sheet.controllerId === controller?.id && (
        <ParkedSheet
          controllerName={controller.name}
          version={sheet.manifest.version}
          onConfirm={() => startUpdate(sheet.manifest)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
