import { SafetyNotice } from '../feedback/SafetyNotice';
import { ConfirmSheet } from './ConfirmSheet';

interface SafetySheetProps {
  onAccept: () => void;
  onClose: () => void;
}

export function SafetySheet({ onAccept, onClose }: SafetySheetProps) {
  function acceptNotice() {
    onClose();
    onAccept();
  }

  return (
    <ConfirmSheet
      title="Is the car parked?"
      confirm={{ label: 'I’m parked', onPress: acceptNotice }}
      onClose={onClose}
    >
      <SafetyNotice />
    </ConfirmSheet>
  );
}
