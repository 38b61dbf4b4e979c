import type { ComboContent } from '../../domain/combos/combo';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../routes';

/** Returns a function that opens the editor on a new combo, or reports that the limit is reached. */
export function useStartCombo(): (template?: ComboContent) => void {
  const { combos, reportError } = useServices();
  const navigation = useAppNavigation();
  return (template) => {
    try {
      navigation.navigate('ComboEditor', { comboId: combos.startCombo(template) });
    } catch (error) {
      reportError(error);
    }
  };
}
