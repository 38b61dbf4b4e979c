import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { getWriteRejectionReason } from '../../domain/boot/bootEligibility';
import type { BootStatus } from '../../domain/boot/bootStatus';
import { useIsConnected } from '../../hooks/selectors';
import { RunHint } from '../shared/RunHint';
import type { BootSheetName } from './BootSheets';
import type { BootSetup } from './useBootSetup';

const BUTTON_LABELS: Record<BootStatus, string> = {
  draft: 'Write',
  writing: 'Writing',
  written: 'Write again',
  outdated: 'Write',
  failed: 'Retry',
};

interface BootFooterProps {
  setup: BootSetup;
  onOpenSheet: (sheet: BootSheetName) => void;
}

/** Remove is offered with no selection too, since another phone may have written a sequence. */
export function BootFooter({
  setup: { controller, selection, status },
  onOpenSheet,
}: BootFooterProps) {
  const isConnected = useIsConnected();
  const rejectionReason = getWriteRejectionReason(selection, controller);
  return (
    <>
      <RunHint rejectionReason={selection.animation && rejectionReason} />
      <ButtonRow>
        <Button
          label="Remove"
          variant="secondaryDanger"
          disabled={!isConnected || status === 'writing'}
          onPress={() => onOpenSheet('remove')}
        />
        <Button
          label={BUTTON_LABELS[status]}
          variant={status === 'written' ? 'secondary' : 'primary'}
          disabled={!isConnected || rejectionReason !== null}
          isBusy={status === 'writing'}
          onPress={() => onOpenSheet('safety')}
        />
      </ButtonRow>
    </>
  );
}
