import { patternSchema } from '../../src/domain/patterns/pattern';
import type { ControllerConfig } from './controller/commandProcessor';
import { SimulatedController } from './simulatedController';

/** The leading zero catches code that treats the pairing code as a number. */
export const TEST_PAIRING_CODE = '042817';

const FULL_CONFIG: ControllerConfig = {
  id: 'simulated-full',
  name: 'Front grille',
  rssi: -52,
  protocolVersion: 1,
  hardwareId: 'pl-200',
  firmware: '2.1.0',
  pairingCode: null,
  capabilities: {
    bootSequence: true,
    maxBootSlots: 4,
    maxSegments: 8,
    maxSegmentSec: 60,
    maxLedCount: 1_800,
    supportedPatterns: patternSchema.options,
    supportsFirmwareUpdate: true,
  },
};

/** A controller with every capability, unless `overrides` says otherwise. */
export function createSimulatedController(overrides: Partial<ControllerConfig> = {}) {
  return new SimulatedController({ ...FULL_CONFIG, ...overrides });
}

export function createSimulatedControllers() {
  return {
    full: createSimulatedController(),
    old: createSimulatedController({
      id: 'simulated-old',
      name: 'Underglow kit',
      rssi: -81,
      hardwareId: 'pl-100',
      firmware: '1.4.0',
      capabilities: {
        ...FULL_CONFIG.capabilities,
        bootSequence: false,
        maxBootSlots: 0,
        maxSegments: 4,
        maxLedCount: 600,
        supportedPatterns: ['static', 'breathe', 'strobe', 'chase', 'rainbow'],
      },
    }),
    coded: createSimulatedController({
      id: 'simulated-coded',
      name: 'Family car',
      rssi: -68,
      pairingCode: TEST_PAIRING_CODE,
    }),
  };
}

export type SimulatedControllers = ReturnType<typeof createSimulatedControllers>;
