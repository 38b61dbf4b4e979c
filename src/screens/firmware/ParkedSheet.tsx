import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';

interface ParkedSheetProps {
  controllerName: string;
  version: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ParkedSheet({ controllerName, version, onConfirm, onClose }: ParkedSheetProps) {
  return (
    <ConfirmSheet
      title="Is the car parked?"
      message={`${controllerName} will be updated to version ${version}.`}
      confirm={{ label: 'I’m parked', onPress: onConfirm }}
      onClose={onClose}
    >
      <RowList>
        <ListRow
          icon="car-outline"
          title="Stay parked, with the power on"
          subtitle="The lights go off while the controller restarts."
        />
        <ListRow
          icon="phone-portrait-outline"
          title="Keep Prowlight open"
          subtitle="Stay near the car. It can take a few minutes."
        />
      </RowList>
    </ConfirmSheet>
  );
}
