import type { Unsubscribe } from '../../src/domain/emitter';
import type { SimulatedController } from './simulatedController';

/** Calls `listener` in a microtask if `controller` advertises now, and whenever it starts to. */
export function onAdvertisement(
  controller: SimulatedController,
  listener: () => void,
): Unsubscribe {
  let isSubscribed = true;
  let wasAdvertising = false;

  function checkAdvertising() {
    const hasStarted = controller.isAdvertising() && !wasAdvertising;
    wasAdvertising = controller.isAdvertising();
    if (!hasStarted) return;
    void Promise.resolve().then(() => {
      if (isSubscribed && controller.isAdvertising()) listener();
    });
  }

  const unsubscribe = controller.onChange(checkAdvertising);
  checkAdvertising();
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
