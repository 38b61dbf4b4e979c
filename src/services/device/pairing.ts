import { isUnacknowledged } from '../../domain/controller/connection';
import { patchController } from '../../domain/controller/controller';
import { assertPairingCode, type CodeChangeOutcome } from '../../domain/controller/pairingCode';
import type { Command } from '../../protocol/commands';
import type { CommandContext } from '../commandContext';

type CodeCommand = Extract<Command, { op: 'pin_set' | 'pin_clear' }>;

/** Changes the connected controller's pairing code. Only `hasPairingCode` is ever stored. */
export function createPairing({ stores, client, connection }: CommandContext) {
  async function sendChange(command: CodeCommand): Promise<CodeChangeOutcome> {
    const { id } = connection.requireController();
    try {
      await client.sendCommand(command);
    } catch (error) {
      if (isUnacknowledged(error)) return 'unconfirmed';
      throw error;
    }
    const hasPairingCode = command.op === 'pin_set';
    stores.controllers.update((controllers) =>
      patchController(controllers, id, { hasPairingCode }),
    );
    return 'confirmed';
  }

  return {
    /** `currentPin` is required when the controller has a code. */
    async setCode(pin: string, currentPin?: string): Promise<CodeChangeOutcome> {
      assertPairingCode(pin);
      if (currentPin !== undefined) assertPairingCode(currentPin);
      return sendChange({ op: 'pin_set', pin, currentPin });
    },

    async deleteCode(currentPin: string): Promise<CodeChangeOutcome> {
      assertPairingCode(currentPin);
      return sendChange({ op: 'pin_clear', currentPin });
    },
  };
}
