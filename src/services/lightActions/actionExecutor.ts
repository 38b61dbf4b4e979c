import { findBoundController, type Controller } from '../../domain/controller/controller';
import { AppError } from '../../domain/errors/appError';
import { assertNoRunningJob } from '../../domain/firmware/firmwareJob';
import { isPhoneTimed } from '../../domain/library/eligibility';
import { requireActionItem, type ItemAction } from '../../domain/lightActions/actionItem';
import {
  CONTROL_ACTION_LABELS,
  isCarSource,
  stepBrightness,
  type LightActionRequest,
  type LightActionResult,
} from '../../domain/lightActions/lightAction';
import { waitUntil } from '../../domain/waiting';
import type { CommandContext } from '../commandContext';
import type { Lighting } from '../lighting/lighting';
import { assertNotExpired } from './deadline';
import { readActionItems } from './readActionItems';

/** Returns a function that checks one request, connects to the bound controller and sends it. */
export function createActionExecutor(
  { ports, stores, client, connection }: CommandContext,
  lighting: Lighting,
) {
  function requireBoundController({ source }: LightActionRequest): Controller {
    const controller = findBoundController(stores.controllers.getState());
    if (!controller) throw new AppError('no_controller_bound', 'No controller has bound=true');
    if (isCarSource(source) && !stores.settings.getState().isCarDisplayEnabled) {
      throw new AppError('car_display_disabled', `source=${source} needs isCarDisplayEnabled`);
    }
    assertNoRunningJob(stores.firmwareJob.getState());
    return controller;
  }

  /** After this, a command goes to `controller` at once, so it cannot expire in the queue. */
  async function prepareLink(request: LightActionRequest, controller: Controller): Promise<void> {
    assertNotExpired(request, 'unreachable');
    await connection.ensureConnection(controller);
    const queueEvents = [client.onOkAck, client.onFailure, stores.connection.subscribe];
    await waitUntil(() => !client.isAwaitingAck(), queueEvents);
    assertNotExpired(request, 'unreachable');

    const currentConnection = stores.connection.getState();
    if (
      currentConnection.state === 'disconnected' ||
      currentConnection.target.id !== controller.id
    ) {
      throw new AppError('unreachable', `The link to controllerId=${controller.id} was closed`);
    }
    if (currentConnection.state === 'authenticating') {
      throw new AppError('pairing_code_required', `controllerId=${controller.id} requires auth`);
    }
  }

  async function changeBrightness(direction: 'brighter' | 'dimmer'): Promise<string> {
    const lights = stores.lights.getState();
    const brightness = stepBrightness(lights?.brightness ?? 0, direction);
    await lighting.setBrightness(brightness);
    return lights?.on ? `Brightness ${brightness}%` : `Brightness ${brightness}%, lights off`;
  }

  async function applyItem(
    action: ItemAction,
    request: LightActionRequest,
    controller: Controller,
  ): Promise<LightActionResult> {
    const item = requireActionItem(action, readActionItems(stores), controller);
    if (isPhoneTimed(item, controller) && !ports.lifecycle.isForeground()) {
      return { status: 'needsForeground', message: `Open Prowlight to play ${item.name}` };
    }
    await prepareLink(request, controller);
    await lighting.applyItem(item);
    return { status: 'success', message: `${item.name} applied` };
  }

  return async function executeAction(request: LightActionRequest): Promise<LightActionResult> {
    const { action } = request;
    const controller = requireBoundController(request);
    switch (action.kind) {
      case 'on':
      case 'off':
        await prepareLink(request, controller);
        await lighting.setPower(action.kind === 'on');
        return { status: 'success', message: CONTROL_ACTION_LABELS[action.kind] };
      case 'brighter':
      case 'dimmer':
        await prepareLink(request, controller);
        return { status: 'success', message: await changeBrightness(action.kind) };
      default:
        return applyItem(action, request, controller);
    }
  };
}
