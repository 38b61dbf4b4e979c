import { BACKGROUND_PAUSE_MESSAGE } from '../../domain/combos/playback';
import type { ServiceContext } from '../serviceContext';

export function holdWakeLockWhilePlaying({ ports, stores, reportError }: ServiceContext): void {
  stores.playback.subscribe((playback, previousPlayback) => {
    const isPlaying = playback?.status === 'playing';
    if (isPlaying === (previousPlayback?.status === 'playing')) return;
    if (isPlaying) ports.wakeLock.acquire('combo').catch(reportError);
    else ports.wakeLock.release('combo').catch(reportError);
  });
}

/** The owner can return to any screen, and most have no playback banner. */
export function notifyOfBackgroundPause(
  { ports, stores, reportError }: ServiceContext,
  resumePlayback: () => Promise<void>,
): void {
  ports.lifecycle.onForegroundChange((isForeground) => {
    const playback = stores.playback.getState();
    if (!isForeground || playback?.status !== 'paused' || playback.reason !== 'background') return;
    const action = { label: 'Resume', onPress: () => resumePlayback().catch(reportError) };
    ports.notifier.showNotice({ kind: 'warning', message: BACKGROUND_PAUSE_MESSAGE, action });
  });
}
