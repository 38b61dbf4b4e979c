import { Button } from '../../components/controls/Button';
import { useIsConnected } from '../../hooks/selectors';
import { ScanCard } from '../device/ScanCard';
import { ConnectedPage } from './ConnectedPage';
import { FirstRunPage, type StepProps } from './FirstRunPage';

export function ConnectStep({ header, onNext }: StepProps) {
  if (useIsConnected()) return <ConnectedPage header={header} onNext={onNext} />;
  return (
    <FirstRunPage
      header={header}
      title="Connect your lights"
      message="Not at the car? You can do this later."
      buttons={<Button label="Skip for now" variant="secondary" onPress={onNext} />}
    >
      <ScanCard />
    </FirstRunPage>
  );
}
