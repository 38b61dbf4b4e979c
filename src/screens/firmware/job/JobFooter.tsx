import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { AppText } from '../../../components/text/AppText';
import type { Controller } from '../../../domain/controller/controller';
import {
  hasReachedRestart,
  isJobRunning,
  type FirmwareJob,
} from '../../../domain/firmware/firmwareJob';
import { findUpdate, type FirmwareManifest } from '../../../domain/firmware/manifest';
import { useIsConnected } from '../../../hooks/selectors';
import { useServices } from '../../../hooks/useServices';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { useTask } from '../../../hooks/useTask';
import { useAppNavigation } from '../../routes';

interface JobFooterProps {
  job: FirmwareJob;
  controller: Controller;
  onRetry: (manifest: FirmwareManifest) => void;
}

function FooterHint({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="secondaryText" isCentered>
      {text}
    </AppText>
  );
}

function CancelControl({ canCancel }: { canCancel: boolean }) {
  const { firmware } = useServices();
  const { isRunning, runTask } = useTask();
  return (
    <>
      {!canCancel && <FooterHint text="The update can’t be cancelled now" />}
      <Button
        label="Cancel update"
        variant="secondary"
        disabled={!canCancel}
        isBusy={isRunning}
        onPress={() => runTask(firmware.cancelUpdate)}
      />
    </>
  );
}

export function JobFooter({ job, controller, onRetry }: JobFooterProps) {
  const { firmware } = useServices();
  const navigation = useAppNavigation();
  const isConnected = useIsConnected();
  const update = findUpdate(useStoreValue('firmwareManifests'), controller);

  if (isJobRunning(job)) return <CancelControl canCancel={!hasReachedRestart(job)} />;
  if (job.state === 'done') return <Button label="Done" onPress={navigation.goBack} />;
  return (
    <>
      {update && !isConnected && <FooterHint text="Retry once the controller is connected" />}
      <ButtonRow>
        <Button label="Dismiss" variant="secondary" onPress={firmware.dismissJob} />
        {update && <Button label="Retry" disabled={!isConnected} onPress={() => onRetry(update)} />}
      </ButtonRow>
    </>
  );
}
