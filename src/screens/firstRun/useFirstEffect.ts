import { getApplyRejectionReason } from '../../domain/library/eligibility';
import type { LibraryItem } from '../../domain/library/libraryItem';
import { useInstallation } from '../../hooks/selectors';
import { useStoreValue } from '../../hooks/useStoreValue';

/** In order of preference. The second also runs on firmware 1. */
const EFFECT_IDS = ['e_aurora', 'e_spectrum'];

/** The effect that the first run shows and offers to apply, unless the controller can run none. */
export function useFirstEffect(): LibraryItem | undefined {
  const catalog = useStoreValue('catalog');
  const installation = useInstallation();
  return EFFECT_IDS.flatMap((id) => catalog.get(id) ?? []).find(
    (item) => getApplyRejectionReason(item, installation) === null,
  );
}
