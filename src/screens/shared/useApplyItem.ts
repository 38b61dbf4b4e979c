import { AccessibilityInfo } from 'react-native';
import { playHaptic } from '../../components/feedback/playHaptic';
import { getApplyRejectionReason } from '../../domain/library/eligibility';
import type { LibraryItem } from '../../domain/library/libraryItem';
import { useInstallation, useIsConnected } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';

/** Returns a tile's tap handler. It applies `item`, or opens the detail that explains why not. */
export function useApplyItem(item: LibraryItem, openDetail: () => void): () => void {
  const { lighting, reportError } = useServices();
  const installation = useInstallation();
  const isConnected = useIsConnected();

  return () => {
    if (!isConnected || getApplyRejectionReason(item, installation)) return openDetail();
    playHaptic();
    lighting
      .applyItem(item)
      .then(() => AccessibilityInfo.announceForAccessibility(`${item.name} applied`), reportError);
  };
}
