import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { createEffectRef } from '../../domain/effects/effect';
import { getRunRejectionReason } from '../../domain/library/eligibility';
import type { LibraryItem } from '../../domain/library/libraryItem';
import { useInstallation, useIsConnected } from '../../hooks/selectors';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppNavigation } from '../routes';
import { ApplyButton } from '../shared/ApplyButton';
import { RunHint } from '../shared/RunHint';
import type { PreviewControl } from '../shared/usePreviewControl';

interface DetailFooterProps {
  item: LibraryItem;
  preview: PreviewControl;
  onApply: () => Promise<void>;
  onNavigate: () => void;
}

export function DetailFooter({ item, preview, onApply, onNavigate }: DetailFooterProps) {
  const navigation = useAppNavigation();
  const remainingSec = useCountdown(preview.endsAtMs);
  const rejectionReason = getRunRejectionReason(item, useInstallation());
  const isDisabled = !useIsConnected() || rejectionReason !== null;
  const isPreviewing = preview.endsAtMs !== null;

  function openBoot() {
    onNavigate();
    navigation.navigate('Boot', { animationRef: createEffectRef(item) });
  }

  return (
    <>
      <RunHint rejectionReason={rejectionReason} onNavigate={onNavigate} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isPreviewing ? 'stop' : 'eye-outline'}
          label={isPreviewing ? `Stop · ${remainingSec} s` : 'Preview'}
          disabled={isDisabled}
          onPress={isPreviewing ? preview.endPreview : preview.startPreview}
        />
        {item.bootOnly ? (
          <Button label="Use at start-up" onPress={openBoot} />
        ) : (
          <ApplyButton
            icon="checkmark"
            itemName={item.name}
            disabled={isDisabled}
            onApply={onApply}
          />
        )}
      </ButtonRow>
    </>
  );
}
