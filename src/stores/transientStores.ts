import type { Playback } from '../domain/combos/playback';
import type { BluetoothStatus } from '../domain/controller/bluetoothStatus';
import { IDLE_SCAN, type Connection } from '../domain/controller/connection';
import type { ControllerIdentity } from '../domain/controller/controller';
import type { Preview } from '../domain/controller/preview';
import type { AppError } from '../domain/errors/appError';
import type { LibraryItem } from '../domain/library/libraryItem';
import { createValueStore } from './valueStore';

/** State that lasts until the process ends. */
export function createTransientStores() {
  return {
    isLoaded: createValueStore(false),
    /** Kept for Home, because a widget can load storage long before any screen can show a toast. */
    loadErrors: createValueStore<readonly AppError[]>([]),
    /** Null until the status may be read without a permission prompt. */
    bluetoothStatus: createValueStore<BluetoothStatus | null>(null),
    scan: createValueStore(IDLE_SCAN),
    connection: createValueStore<Connection>({ state: 'disconnected' }),
    /** The controller whose first connection offers to bind it. */
    bindOffer: createValueStore<ControllerIdentity | null>(null),
    preview: createValueStore<Preview | null>(null),
    hasAcceptedPreviewNotice: createValueStore(false),
    playback: createValueStore<Playback | null>(null),
    /** This phone's last acknowledged apply, as sent, with its `performance.now()` time. */
    lastApply: createValueStore<{ item: LibraryItem; startedAtMs: number } | null>(null),
    hasHinge: createValueStore(false),
  };
}
