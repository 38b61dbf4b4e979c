import { createEmitter, type Unsubscribe } from '../../src/domain/emitter';
import type {
  LightAction,
  LightActionRequest,
  LightActionResult,
} from '../../src/domain/lightActions/lightAction';
import type { WidgetSnapshot } from '../../src/domain/lightActions/widgetSnapshot';
import type { LightActionHandler, LightActionHost } from '../../src/ports/lightActionHost';

interface FakeLightActionHost extends LightActionHost {
  /** Every published snapshot, oldest first. */
  readonly snapshots: readonly WidgetSnapshot[];
  onPublish(listener: () => void): Unsubscribe;
  /** Requests `action` as a voice shortcut does, unless `options` says otherwise. */
  requestAction(
    action: LightAction,
    options?: Partial<Omit<LightActionRequest, 'action'>>,
  ): Promise<LightActionResult>;
}

export function createFakeLightActionHost(): FakeLightActionHost {
  const snapshots: WidgetSnapshot[] = [];
  const publications = createEmitter();
  let resolveHandler: (handler: LightActionHandler) => void;
  const pendingHandler = new Promise<LightActionHandler>((resolve) => {
    resolveHandler = resolve;
  });

  return {
    snapshots,
    onPublish: publications.subscribe,
    setRequestHandler: (handler) => resolveHandler(handler),
    async publishSnapshot(snapshot) {
      snapshots.push(snapshot);
      publications.emit();
    },
    async requestAction(action, options) {
      const request: LightActionRequest = {
        action,
        source: 'shortcut',
        requestedAtMs: Date.now(),
        opensApp: false,
        ...options,
      };
      const handleRequest = await pendingHandler;
      return handleRequest(request);
    },
  };
}
