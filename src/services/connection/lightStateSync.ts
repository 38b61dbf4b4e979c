import { shallow } from 'zustand/vanilla/shallow';
import { findLightState, lightStateSchema } from '../../domain/controller/lightState';
import { hasErrorCode } from '../../domain/errors/appError';
import { getStateChange, parseStateReport, type StateChange } from '../../protocol/stateChange';
import type { ServiceContext } from '../serviceContext';
import type { ControllerClient } from './controllerClient';
import type { SessionManager } from './sessionManager';

/** Mirrors the controller's state into `lastLights`, from its acks and notifications alone. */
export function startLightStateSync(
  { ports, stores }: ServiceContext,
  { client, sessions }: { client: ControllerClient; sessions: SessionManager },
): void {
  function recordChange(change: StateChange | null): void {
    if (!change) return;
    const controllerId = sessions.getControllerId();
    const previous = findLightState(stores.lastLights.getState(), controllerId);
    // The schema rejects a change without a session, and a partial one before the first full state.
    const next = lightStateSchema.safeParse({ ...previous, ...change, controllerId }).data;
    if (!next || shallow(next, previous)) return;
    stores.lastLights.update((states) => [...states.filter((state) => state !== previous), next]);
  }

  function rereadState(): void {
    client.sendCommand({ op: 'state' }, { coalesceKey: 'state' }).catch((error: unknown) => {
      // Entering the pairing code and reconnecting both read the state again.
      if (!hasErrorCode(error, 'unauthorized', 'cancelled')) sessions.failSession(error);
    });
  }

  client.onOkAck(({ command, ack }) => recordChange(getStateChange(command, ack)));

  ports.link.onNotify((frame) => {
    if (frame.op !== 'state') return;
    recordChange(parseStateReport(frame));
    // The awaited ack can be the replay of a command that ran before this change.
    if (client.isAwaitingAck()) rereadState();
  });
}
