import type { StandIns } from '../standIns/createStandIns';

export function FirmwareSection(_props: { standIns: StandIns }) {
  return null;
}
