import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';

interface RemoveSequenceSheetProps {
  controllerName: string;
  onClose: () => void;
}

export function RemoveSequenceSheet({ controllerName, onClose }: RemoveSequenceSheetProps) {
  const { boot, notifier } = useServices();
  const { isRunning, runTask } = useTask();

  async function removeSequence() {
    await boot.removeSequence();
    notifier.showNotice({ kind: 'success', message: 'Boot sequence removed' });
    onClose();
  }

  return (
    <ConfirmSheet
      title="Remove the sequence?"
      message={`${controllerName} will start with its last used lights, whichever phone wrote the sequence.`}
      confirm={{
        label: 'Remove',
        variant: 'danger',
        isBusy: isRunning,
        onPress: () => runTask(removeSequence),
      }}
      onClose={onClose}
    />
  );
}
