import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Sheet } from '../../components/sheets/Sheet';
import { getErrorMessage } from '../../domain/errors/appError';
import { HelpLink } from '../shared/HelpLink';

interface LowBatterySheetProps {
  error: unknown;
  onClose: () => void;
}

export function LowBatterySheet({ error, onClose }: LowBatterySheetProps) {
  return (
    <Sheet
      title="Battery is low"
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}
    >
      <EmptyState
        icon="battery-charging"
        tone="warning"
        title="Charge your phone first"
        message={getErrorMessage(error)}
      >
        <HelpLink articleId="failed-update" onOpen={onClose} />
      </EmptyState>
    </Sheet>
  );
}
