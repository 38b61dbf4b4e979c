import { findBoundController } from '../../domain/controller/controller';
import { findLightState } from '../../domain/controller/lightState';
import type { LightActionResult, LightActionSource } from '../../domain/lightActions/lightAction';
import { createWidgetSnapshot, type WidgetErrors } from '../../domain/lightActions/widgetSnapshot';
import type { Stores } from '../../stores/createStores';
import type { ServiceContext } from '../serviceContext';
import { readActionItems } from './readActionItems';

/** Longer than the interval between a drag's acks, so a whole drag publishes once. */
const DEBOUNCE_MS = 500;

function readSnapshot(stores: Stores, errors: WidgetErrors) {
  const boundController = findBoundController(stores.controllers.getState());
  const lights = findLightState(stores.lastLights.getState(), boundController?.id);
  const appliedItem = lights?.itemId ? stores.catalog.getState().get(lights.itemId) : undefined;
  const items = readActionItems(stores);
  return createWidgetSnapshot({ ...items, boundController, lights, appliedItem, errors });
}

/** Publishes a snapshot whenever what the widgets show has changed. */
export function createSnapshotPublisher({
  ports: { lightActionHost, lifecycle },
  stores,
  storesLoaded,
  reportError,
}: ServiceContext) {
  let errors: WidgetErrors = {};
  let publishedJson: string | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasLoaded = false;

  async function publishChanges(): Promise<void> {
    clearTimeout(timer);
    // The stores' initial values would erase the favorites and slots on the widgets.
    if (!hasLoaded) return;
    const snapshot = readSnapshot(stores, errors);
    const json = JSON.stringify(snapshot);
    if (json === publishedJson) return;
    publishedJson = json;
    try {
      await lightActionHost.publishSnapshot(snapshot);
    } catch (error) {
      publishedJson = null;
      reportError(error);
    }
  }

  function handleChange(): void {
    clearTimeout(timer);
    // In the background, the system can suspend the process before a timer fires.
    if (lifecycle.isForeground()) timer = setTimeout(publishChanges, DEBOUNCE_MS);
    else void publishChanges();
  }

  function startPublishing(): Promise<void> {
    hasLoaded = true;
    const { controllers, lastLights, favorites, carSlots, catalog } = stores;
    for (const store of [controllers, lastLights, favorites, carSlots, catalog]) {
      store.subscribe(handleChange);
    }
    lifecycle.onForegroundChange(() => {
      // The owner can fix the cause of any error while the app is open.
      errors = {};
      handleChange();
    });
    return publishChanges();
  }

  storesLoaded.then(startPublishing).catch(reportError);

  return {
    /** A success from any source clears every error, because the controller is then reachable. */
    publishResult(source: LightActionSource, result: LightActionResult): Promise<void> {
      if (result.status === 'success') errors = {};
      else if (source !== 'shortcut') errors = { ...errors, [source]: result.message };
      return publishChanges();
    },
  };
}
