import { Button, type ButtonProps } from '../../components/controls/Button';
import { playHaptic } from '../../components/feedback/playHaptic';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';

interface ApplyButtonProps extends Pick<ButtonProps, 'icon' | 'variant' | 'disabled'> {
  itemName: string;
  onApply: () => Promise<void>;
}

/** Shows progress until the controller acknowledges, and then confirms. */
export function ApplyButton({ itemName, onApply, ...buttonProps }: ApplyButtonProps) {
  const { notifier } = useServices();
  const { isRunning, runTask } = useTask();

  async function applyItem() {
    playHaptic();
    await onApply();
    notifier.showNotice({ kind: 'success', message: `${itemName} applied` });
  }

  return (
    <Button label="Apply" isBusy={isRunning} onPress={() => runTask(applyItem)} {...buttonProps} />
  );
}
