import { useState } from 'react';
import type { Command } from '../../src/protocol/commands';
import type { Fault } from '../simulator/controller/faults';
import type { SimulatedController } from '../simulator/simulatedController';
import { OptionChips } from './OptionChips';
import { useControllerValue } from './useControllerValue';

const OPS: Command['op'][] = [
  'apply',
  'bri',
  'power',
  'preview_end',
  'caps',
  'auth',
  'state',
  'boot_write',
  'pin_set',
  'pin_clear',
  'fw_begin',
  'fw_chunk',
  'fw_end',
  'fw_abort',
];

const FAULTS: Fault[] = [
  { kind: 'delay', delayMs: 2_000 },
  { kind: 'dropFrame' },
  { kind: 'dropAck' },
  { kind: 'error', code: 'busy' },
];

export function FaultsSection({ controller }: { controller: SimulatedController }) {
  const [op, setOp] = useState<Command['op']>('apply');
  const faultKind = useControllerValue(controller, () => controller.getFault(op)?.kind ?? 'none');
  return (
    <>
      <OptionChips
        label={`Fault for ${op}`}
        options={['none', ...FAULTS.map(({ kind }) => kind)]}
        selectedOption={faultKind}
        onSelect={(selectedKind) =>
          controller.setFault(op, FAULTS.find(({ kind }) => kind === selectedKind) ?? null)
        }
      />
      <OptionChips label="Op" options={OPS} selectedOption={op} onSelect={setOp} />
    </>
  );
}
