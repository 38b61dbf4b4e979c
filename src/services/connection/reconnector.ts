import { isPermanentFailure } from '../../domain/controller/connection';
import type { Controller } from '../../domain/controller/controller';
import { AppError } from '../../domain/errors/appError';
import type { ServiceContext } from '../serviceContext';
import type { Bluetooth } from './bluetooth';
import type { SessionManager } from './sessionManager';

const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 8_000;

/** Keeps the last controller connected while the app is in the foreground. */
export function startReconnector(
  { ports: { lifecycle }, stores, reportError }: ServiceContext,
  { sessions, bluetooth }: { sessions: SessionManager; bluetooth: Bluetooth },
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = MIN_BACKOFF_MS;
  let attemptStartedAtMs = 0;

  function getTarget(): Controller | null {
    const isDue =
      lifecycle.isForeground() &&
      stores.lastController.getState().shouldReconnect &&
      sessions.getControllerId() === null;
    return isDue ? stores.controller.getState() : null;
  }

  /** A timed retry would repeat a permanent failure, or hide the failure of another controller. */
  function shouldRetry(): boolean {
    const target = getTarget();
    const connection = stores.connection.getState();
    if (connection.state !== 'error') return target !== null;
    return connection.target.id === target?.id && !isPermanentFailure(connection.error);
  }

  function cancelRetry(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function attemptConnection(): void {
    cancelRetry();
    const target = getTarget();
    if (!target) return;
    attemptStartedAtMs = performance.now();
    sessions.openSession(target, 'automatic').catch((error: unknown) => {
      // An AppError is expected while the car is off. Closing the session has scheduled the retry.
      if (!(error instanceof AppError)) reportError(error);
    });
  }

  function updateRetry(): void {
    if (stores.connection.getState().state === 'connected') backoffMs = MIN_BACKOFF_MS;
    if (!shouldRetry()) return cancelRetry();
    // The back-off runs from an attempt's start, since one that timed out has already waited.
    const delayMs = Math.max(MIN_BACKOFF_MS, attemptStartedAtMs + backoffMs - performance.now());
    timer ??= setTimeout(() => {
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      attemptConnection();
    }, delayMs);
  }

  function reconnectNow(): void {
    backoffMs = MIN_BACKOFF_MS;
    attemptConnection();
  }

  sessions.onClose(updateRetry);
  stores.connection.subscribe(updateRetry);
  stores.lastController.subscribe(updateRetry);
  stores.bluetoothStatus.subscribe((status) => {
    if (status === 'ready') reconnectNow();
  });
  lifecycle.onForegroundChange((isForeground) => {
    if (!isForeground) return cancelRetry();
    // The owner may be back from the system's settings, which report no permission change.
    bluetooth.refreshStatus().catch(reportError);
    reconnectNow();
  });
  bluetooth.refreshStatus().catch(reportError);
  reconnectNow();
}
