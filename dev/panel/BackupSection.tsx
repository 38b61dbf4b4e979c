import type { StandIns } from '../standIns/createStandIns';

export function BackupSection(_props: { standIns: StandIns }) {
  return null;
}
