import type { StandIns } from '../standIns/createStandIns';

export function LightActionSection(_props: { standIns: StandIns }) {
  return null;
}
