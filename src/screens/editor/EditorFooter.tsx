import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { getApplyRejectionReason } from '../../domain/library/eligibility';
import type { ComboItem } from '../../domain/library/libraryItem';
import { useInstallation, useIsConnected } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { ApplyButton } from '../shared/ApplyButton';
import { RunHint } from '../shared/RunHint';

interface EditorFooterProps {
  item: ComboItem;
  onSave: () => Promise<void>;
}

/** Apply plays the combo as it stands in the editor, saved or not. */
export function EditorFooter({ item, onSave }: EditorFooterProps) {
  const { lighting } = useServices();
  const { isRunning, runTask } = useTask();
  const rejectionReason = getApplyRejectionReason(item, useInstallation());
  const canApply = useIsConnected() && rejectionReason === null;

  return (
    <>
      {item.segments.length > 0 && <RunHint rejectionReason={rejectionReason} />}
      <ButtonRow>
        <ApplyButton
          variant="secondary"
          icon="play"
          itemName={item.name}
          disabled={!canApply}
          onApply={() => lighting.applyItem(item)}
        />
        <Button icon="checkmark" label="Save" isBusy={isRunning} onPress={() => runTask(onSave)} />
      </ButtonRow>
    </>
  );
}
