import { createEmitter } from '../../src/domain/emitter';
import type { AppLifecycle } from '../../src/ports/appLifecycle';

export function createFakeAppLifecycle(): AppLifecycle & { setForeground(value: boolean): void } {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      changes.emit(value);
    },
  };
}
