import type { ControllerIdentity } from '../../domain/controller/controller';
import { useServices } from '../../hooks/useServices';
import { ProgressState } from './ProgressState';

export function ConnectionProgress({ target }: { target: ControllerIdentity }) {
  const { connection } = useServices();
  return (
    <ProgressState
      title={`Connecting to ${target.name}`}
      message="If your phone asks to pair, accept."
      onCancel={connection.cancelConnection}
    />
  );
}
