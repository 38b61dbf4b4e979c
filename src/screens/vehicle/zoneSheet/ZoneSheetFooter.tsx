import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { useIsConnected } from '../../../hooks/selectors';
import { useCountdown } from '../../../hooks/useCountdown';
import { RunHint } from '../../shared/RunHint';
import type { PreviewControl } from '../../shared/usePreviewControl';

interface ZoneSheetFooterProps {
  zoneTest: PreviewControl;
  canTest: boolean;
  canSave: boolean;
  onDone: () => void;
}

export function ZoneSheetFooter({ zoneTest, canTest, canSave, onDone }: ZoneSheetFooterProps) {
  const isConnected = useIsConnected();
  const remainingSec = useCountdown(zoneTest.endsAtMs);

  return (
    <>
      <RunHint rejectionReason={null} onNavigate={onDone} />
      <ButtonRow>
        {zoneTest.endsAtMs === null ? (
          <Button
            variant="secondary"
            icon="bulb-outline"
            label="Test zone"
            disabled={!isConnected || !canTest}
            onPress={zoneTest.startPreview}
          />
        ) : (
          <Button
            variant="secondary"
            icon="stop"
            label={`Stop · ${remainingSec} s`}
            onPress={zoneTest.endPreview}
          />
        )}
        <Button icon="checkmark" label="Done" disabled={!canSave} onPress={onDone} />
      </ButtonRow>
    </>
  );
}
