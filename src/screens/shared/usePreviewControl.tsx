import { useEffect, useState } from 'react';
import { SafetySheet } from '../../components/sheets/SafetySheet';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector, useStoreValue } from '../../hooks/useStoreValue';

/**
 * Starts a preview on the car, after the safety notice if it is the first since launch, and ends
 * it when the caller unmounts. Render `safetySheet` after the caller's own screen or sheet.
 */
export function usePreviewControl(previewId: string, sendPreview: () => Promise<void>) {
  const { previewer, reportError } = useServices();
  const hasAcceptedNotice = useStoreValue('hasAcceptedPreviewNotice');
  const endsAtMs = useStoreSelector('preview', (preview) =>
    preview?.id === previewId ? preview.endsAtMs : null,
  );
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  useEffect(() => () => previewer.endPreview(previewId), [previewer, previewId]);

  function acceptAndPreview() {
    previewer.acceptSafetyNotice();
    sendPreview().catch(reportError);
  }

  return {
    /** Null unless this preview is running. `useCountdown` gives the seconds left. */
    endsAtMs,
    startPreview: hasAcceptedNotice ? acceptAndPreview : () => setIsNoticeOpen(true),
    endPreview: () => previewer.endPreview(previewId),
    safetySheet: isNoticeOpen && (
      <SafetySheet onAccept={acceptAndPreview} onClose={() => setIsNoticeOpen(false)} />
    ),
  };
}

export type PreviewControl = ReturnType<typeof usePreviewControl>;
