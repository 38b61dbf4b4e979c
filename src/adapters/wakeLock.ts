import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../ports/wakeLock';

export const wakeLock: WakeLock = { acquire: activateKeepAwakeAsync, release: deactivateKeepAwake };
