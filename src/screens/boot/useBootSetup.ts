import { resolveBootSelection, type BootSelection } from '../../domain/boot/bootSelection';
import { getBootStatus, type BootStatus } from '../../domain/boot/bootStatus';
import { getBootConfig } from '../../domain/controller/bootConfig';
import type { Controller } from '../../domain/controller/controller';
import { useStoreValue } from '../../hooks/useStoreValue';

export interface BootSetup {
  controller: Controller;
  selection: BootSelection;
  status: BootStatus;
}

export function useBootSetup(controller: Controller): BootSetup {
  const config = getBootConfig(useStoreValue('bootConfigs'), controller.id);
  const selection = resolveBootSelection(config, useStoreValue('catalog'));
  return { controller, selection, status: getBootStatus(config, selection, controller.vehicle) };
}

/** Whether this phone has neither chosen nor written an animation. */
export function isUnset({ selection, status }: BootSetup): boolean {
  return status === 'draft' && selection.animation === null;
}
