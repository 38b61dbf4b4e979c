import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../routes';

interface UnsavedEditsGuardProps {
  comboId: string;
  hasEdits: boolean;
}

/** Asks before any navigation removes the editor while it has unsaved edits. */
export function UnsavedEditsGuard({ comboId, hasEdits }: UnsavedEditsGuardProps) {
  const { combos } = useServices();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasEdits, ({ data: { action } }) => {
    // Save navigates before `hasEdits` has re-rendered. An editor under another screen cannot
    // ask; its draft stays listed in Creator.
    if (combos.hasDraft(comboId) && navigation.isFocused()) setBlockedAction(action);
    else navigation.dispatch(action);
  });
  if (!blockedAction) return null;

  function discardAndLeave(action: NavigationAction) {
    combos.discardDraft(comboId);
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <ConfirmSheet
      title="Discard changes?"
      message="Your edits to this combo haven’t been saved."
      cancelLabel="Keep editing"
      confirm={{
        label: 'Discard',
        variant: 'danger',
        onPress: () => discardAndLeave(blockedAction),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
