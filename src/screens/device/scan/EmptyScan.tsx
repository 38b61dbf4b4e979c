import { EmptyState } from '../../../components/feedback/EmptyState';
import type { Scan } from '../../../domain/controller/connection';
import { getErrorMessage } from '../../../domain/errors/appError';
import { useServices } from '../../../hooks/useServices';
import { HelpLink } from '../../shared/HelpLink';
import { ProgressState } from '../ProgressState';

/** The states of a scan that has no controller to list. */
export function EmptyScan({ scan: { status, error } }: { scan: Scan }) {
  const { scanner } = useServices();
  const startScan = () => void scanner.startScan();
  if (status === 'idle') {
    return (
      <EmptyState
        icon="bluetooth"
        title="Find your controller"
        message="Switch the car on so that the controller has power, and stay close to it."
        action={{ label: 'Scan for controllers', onPress: startScan }}
      />
    );
  }
  if (status === 'scanning') {
    return (
      <ProgressState
        title="Looking for controllers"
        message="This takes a few seconds."
        onCancel={scanner.clearScan}
      />
    );
  }
  return (
    <EmptyState
      icon={error ? 'alert-circle-outline' : 'search'}
      tone={error ? 'error' : 'warning'}
      title={error ? 'Scan failed' : 'No controllers found'}
      message={
        error ? getErrorMessage(error) : 'Check that the controller has power and is nearby.'
      }
      action={{ label: 'Scan again', onPress: startScan }}
    >
      <HelpLink articleId="cannot-connect" />
    </EmptyState>
  );
}
