import { getFailureMessage } from '../../domain/lightActions/failureMessage';
import type {
  LightAction,
  LightActionRequest,
  LightActionResult,
} from '../../domain/lightActions/lightAction';
import { createSerialQueue } from '../../domain/serialQueue';
import { waitUntil } from '../../domain/waiting';
import type { CommandContext } from '../commandContext';
import type { Lighting } from '../lighting/lighting';
import { createActionExecutor } from './actionExecutor';
import { assertNotExpired, raceDeadline } from './deadline';
import { createSnapshotPublisher } from './snapshotPublisher';

/** Runs the requests of widgets and voice shortcuts, with or without a React tree. */
export function createLightActions(context: CommandContext, lighting: Lighting) {
  const { lightActionHost, lifecycle, notifier } = context.ports;
  const executeAction = createActionExecutor(context, lighting);
  const publisher = createSnapshotPublisher(context);
  const enqueueTask = createSerialQueue();

  async function waitForLaunch({ opensApp }: LightActionRequest): Promise<void> {
    await context.storesLoaded;
    if (opensApp) await waitUntil(lifecycle.isForeground, [lifecycle.onForegroundChange]);
  }

  async function getResult(request: LightActionRequest): Promise<LightActionResult> {
    try {
      await raceDeadline(waitForLaunch(request), request, 'action_expired');
      assertNotExpired(request, 'action_expired');
      // From here on, a request waits only for the controller.
      const execution = enqueueTask(() => executeAction(request));
      return await raceDeadline(execution, request, 'unreachable');
    } catch (error) {
      return { status: 'failure', message: getFailureMessage(error) };
    }
  }

  function showResult({ status, message }: LightActionResult): void {
    notifier.showNotice({ kind: status === 'success' ? 'success' : 'error', message });
  }

  async function runLightAction(request: LightActionRequest): Promise<LightActionResult> {
    const result = await getResult(request);
    await publisher.publishResult(request.source, result);
    // The app now covers the widget that would show the result.
    if (request.opensApp) showResult(result);
    return result;
  }

  lightActionHost.setRequestHandler(runLightAction);

  return {
    /** Runs `action` as a voice shortcut does, and shows the result in the app. */
    async tryAction(action: LightAction): Promise<void> {
      const requestedAtMs = Date.now();
      showResult(
        await runLightAction({ action, source: 'shortcut', requestedAtMs, opensApp: false }),
      );
    },
  };
}
