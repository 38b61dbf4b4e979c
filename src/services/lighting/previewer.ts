import {
  PREVIEW_SEC,
  getRemainingSec,
  trimToPreview,
  type Preview,
} from '../../domain/controller/preview';
import type { Light } from '../../domain/effects/light';
import { hasErrorCode, throwIfRejected } from '../../domain/errors/appError';
import {
  getInstallation,
  getLedLimitReason,
  getRunRejectionReason,
} from '../../domain/library/eligibility';
import type { ComboItem, EffectItem, LibraryItem } from '../../domain/library/libraryItem';
import type { VehicleProfile } from '../../domain/vehicle/vehicleProfile';
import type { ZoneId } from '../../domain/vehicle/zone';
import type { ApplyEffectCommand, ApplySegmentsCommand } from '../../protocol/commands';
import {
  createEffectCommand,
  createSegmentsCommand,
  createZoneTestCommand,
} from '../../protocol/lightCommands';
import type { CommandContext } from '../commandContext';

type ApplyCommand = ApplyEffectCommand | ApplySegmentsCommand;

export type Previewer = ReturnType<typeof createPreviewer>;

/** Shows lights temporarily. The controller restores the earlier ones, even without the phone. */
export function createPreviewer({ stores, client, connection, reportError }: CommandContext) {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let acknowledgedPreview: Preview | null = null;

  function clearPreview(): void {
    clearTimeout(expiryTimer);
    stores.preview.set(null);
  }

  function restoreLights(): void {
    if (!connection.canSendCommand()) return;
    client.sendCommand({ op: 'preview_end' }).catch((error: unknown) => {
      // The controller ends the preview of a phone that disconnects.
      if (!hasErrorCode(error, 'link_lost')) reportError(error);
    });
  }

  /** Does nothing unless the current preview is the one of `id`. */
  function endPreview(id: string): void {
    if (stores.preview.getState()?.id !== id) return;
    restoreLights();
    clearPreview();
  }

  async function sendPreview(command: ApplyCommand, preview: Preview, coalesceKey?: string) {
    const getPreviewSec = () => Math.max(1, getRemainingSec(preview.endsAtMs, performance.now()));
    await client.sendCommand(() => ({ ...command, previewSec: getPreviewSec() }), { coalesceKey });
  }

  async function startPreview(command: ApplyCommand, coalesceKey?: string): Promise<void> {
    const preview = {
      id: command.id,
      endsAtMs: Math.floor(performance.now()) + PREVIEW_SEC * 1000,
    };
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(() => endPreview(preview.id), PREVIEW_SEC * 1000);
    stores.preview.set(preview);
    try {
      await sendPreview(command, preview, coalesceKey);
      acknowledgedPreview = preview;
    } catch (error) {
      if (stores.preview.getState() === preview) endPreview(preview.id);
      throw error;
    }
  }

  function requireVehicle(item: LibraryItem): VehicleProfile {
    const installation = getInstallation(connection.requireController());
    throwIfRejected(getRunRejectionReason(item, installation), `Preview of id=${item.id}`);
    return installation.vehicle;
  }

  stores.connection.subscribe(({ state }) => {
    if (state !== 'connected') clearPreview();
  });
  // Another phone's `apply` or `power` has ended the preview. Before the preview's ack, such a
  // change can come from an earlier command of this phone.
  stores.lights.subscribe((lights, previousLights) => {
    const preview = stores.preview.getState();
    const isReplaced =
      lights?.on !== previousLights?.on || lights?.itemId !== previousLights?.itemId;
    if (isReplaced && preview && preview === acknowledgedPreview) endPreview(preview.id);
  });

  return {
    async previewEffect(item: EffectItem, light: Light): Promise<void> {
      await startPreview(createEffectCommand(item.id, light, requireVehicle(item)));
    },

    /** Shows the start of the combo, as far as the controller can time it. */
    async previewCombo(item: ComboItem): Promise<void> {
      const { maxSegments } = connection.requireController().capabilities;
      const segments = trimToPreview(item.segments).slice(0, maxSegments);
      await startPreview(createSegmentsCommand(item.id, segments, requireVehicle(item)));
    },

    /** Changes the running preview's light and keeps its end time. */
    async adjustPreview(light: Light, coalesceKey: string): Promise<void> {
      const preview = stores.preview.getState();
      if (!preview) return;
      const { vehicle } = connection.requireController();
      await sendPreview(createEffectCommand(preview.id, light, vehicle), preview, coalesceKey);
    },

    /** Each call restarts the countdown, so the markers stay while the owner edits the count. */
    async testZone(vehicle: VehicleProfile, zoneId: ZoneId): Promise<void> {
      const controller = connection.requireController();
      throwIfRejected(getLedLimitReason({ controller, vehicle }), `Test of zoneId=${zoneId}`);
      await startPreview(createZoneTestCommand(vehicle, zoneId), 'ledCount');
    },

    /** Awaits a command that ends any preview on the controller: a plain `apply` or `power`. */
    async replacePreview(request: Promise<unknown>): Promise<void> {
      const wasPreviewing = stores.preview.getState() !== null;
      clearPreview();
      try {
        await request;
      } catch (error) {
        if (wasPreviewing && !stores.preview.getState()) restoreLights();
        throw error;
      }
    },

    endPreview,
    acceptSafetyNotice: () => stores.hasAcceptedPreviewNotice.set(true),
  };
}
