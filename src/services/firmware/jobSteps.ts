import { patchController, type Controller } from '../../domain/controller/controller';
import { AppError } from '../../domain/errors/appError';
import { confirmJob, type FirmwareJob, type FirmwareStep } from '../../domain/firmware/firmwareJob';
import { isUpdateFor, type FirmwareManifest } from '../../domain/firmware/manifest';
import type { CommandContext } from '../commandContext';
import type { SessionInfo } from '../connection/sessionManager';
import { assertNotCancelled } from './cancellation';
import { createProgressReporter } from './progressReporter';
import { refreshManifest } from './refreshManifest';
import { commitImage, waitForNewSession } from './restart';
import { transferImage } from './transferImage';

export interface JobContext extends CommandContext, Pick<FirmwareJob, 'targetVersion' | 'fileUri'> {
  controller: Controller;
  signal: AbortSignal;
}

interface Release {
  manifest: FirmwareManifest;
  image: Uint8Array<ArrayBuffer>;
}

function patchJob({ stores }: JobContext, patch: Partial<FirmwareJob>): void {
  stores.firmwareJob.update((job) => job && { ...job, ...patch });
}

function enterStep(context: JobContext, step: FirmwareStep): void {
  patchJob(context, { state: step, progress: 0, remainingSec: null });
}

function createProgressOptions(context: JobContext, sizeBytes: number) {
  const onProgress = createProgressReporter(sizeBytes, (change) => patchJob(context, change));
  return { signal: context.signal, onProgress };
}

async function downloadRelease(context: JobContext): Promise<Release> {
  const { ports, controller, targetVersion, fileUri, signal } = context;
  // The maker may have corrected or withdrawn the release since it was offered.
  const manifest = await refreshManifest(context, controller.hardwareId, signal);
  const { version, sha256, sizeBytes } = manifest;
  if (version !== targetVersion) {
    throw new AppError('update_obsolete', `Manifest has version=${version}, not ${targetVersion}`);
  }
  patchJob(context, { sha256, sizeBytes });
  const options = createProgressOptions(context, sizeBytes);
  await ports.firmwareSource.downloadImage(manifest, fileUri, options);
  const image = await ports.firmwareSource.readImage(fileUri);
  if (image.length !== sizeBytes) {
    throw new AppError('size_mismatch', `Image has ${image.length} bytes, expected ${sizeBytes}`);
  }
  return { manifest, image };
}

/** Hashes the buffer that will be sent, so the file cannot change between check and transfer. */
async function verifyRelease(context: JobContext, { manifest, image }: Release): Promise<void> {
  assertNotCancelled(context.signal);
  enterStep(context, 'verifying');
  const sha256 = await context.ports.firmwareSource.computeSha256(image);
  if (sha256 !== manifest.sha256) {
    throw new AppError('hash_mismatch', `Image has sha256=${sha256}, expected ${manifest.sha256}`);
  }
}

/** Resolves with the session that carried the image. */
async function transferRelease(context: JobContext, release: Release): Promise<SessionInfo> {
  assertNotCancelled(context.signal);
  enterStep(context, 'transferring');
  // The link may have dropped during the download, and another phone may have updated meanwhile.
  const session = await context.connection.ensureConnection(context.controller);
  if (!isUpdateFor(release.manifest, session)) {
    const message = `version=${context.targetVersion} does not update firmware=${session.firmware}`;
    throw new AppError('update_obsolete', message);
  }
  const options = createProgressOptions(context, release.image.length);
  await transferImage(context, { ...release, ...options, mtu: session.mtu });
  return session;
}

async function restartController(context: JobContext, session: SessionInfo): Promise<SessionInfo> {
  enterStep(context, 'restarting');
  try {
    await commitImage(context);
  } catch (error) {
    // A refused image is a failed transfer: the controller keeps running.
    enterStep(context, 'transferring');
    throw error;
  }
  return waitForNewSession(context, context.controller, session);
}

function confirmVersion(context: JobContext, { firmware, capabilities }: SessionInfo): void {
  const { stores, controller } = context;
  enterStep(context, 'confirming');
  // A session that waits for the pairing code has not updated the controller's record yet.
  stores.controllers.update((controllers) =>
    patchController(controllers, controller.id, { firmware, capabilities }),
  );
  stores.firmwareJob.update((job) => job && confirmJob(job, firmware));
}

export async function runJobSteps(context: JobContext): Promise<void> {
  const release = await downloadRelease(context);
  await verifyRelease(context, release);
  const transferSession = await transferRelease(context, release);
  const newSession = await restartController(context, transferSession);
  confirmVersion(context, newSession);
}
