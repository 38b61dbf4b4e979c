import { AppState } from 'react-native';
import { createEmitter } from '../domain/emitter';
import type { AppLifecycle } from '../ports/appLifecycle';

export function createAppLifecycle(): AppLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = AppState.currentState !== 'background';

  AppState.addEventListener('change', (state) => {
    const isChange = isForeground ? state === 'background' : state === 'active';
    if (!isChange) return;
    isForeground = !isForeground;
    changes.emit(isForeground);
  });

  return { isForeground: () => isForeground, onForegroundChange: changes.subscribe };
}
