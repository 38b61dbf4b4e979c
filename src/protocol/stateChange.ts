import type { LightState } from '../domain/controller/lightState';
import type { Command } from './commands';
import { stateFieldsSchema, type Ack, type ResponseFrame } from './responses';
import { parseItemId } from './runId';

export type StateChange = Partial<Omit<LightState, 'controllerId'>>;

/** Reads a `state` notification or the ack of a `state` command. */
export function parseStateReport(frame: ResponseFrame): StateChange | null {
  const { data } = stateFieldsSchema.safeParse(frame);
  return data
    ? { on: data.on, brightness: data.bri, itemId: data.id && parseItemId(data.id) }
    : null;
}

/** Returns what the ok `ack` of `command` proves about the lights, or null if it proves nothing. */
export function getStateChange(command: Command, ack: Ack): StateChange | null {
  switch (command.op) {
    case 'state':
      return parseStateReport(ack);
    case 'power':
      return { on: command.on };
    case 'bri':
      return { brightness: command.bri };
    case 'apply':
      if (command.previewSec !== undefined) return null;
      if ('segments' in command)
        return command.merge ? null : { on: true, itemId: parseItemId(command.id) };
      return { on: true, itemId: command.id, brightness: command.bri };
    default:
      return null;
  }
}
