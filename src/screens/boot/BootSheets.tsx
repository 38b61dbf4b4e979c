import { RadioRow } from '../../components/lists/RadioRow';
import { RowList } from '../../components/lists/RowList';
import { SafetySheet } from '../../components/sheets/SafetySheet';
import { IconTile } from '../../components/text/IconTile';
import {
  canBeAnimation,
  canBePostBoot,
  getAnimationRejectionReason,
  getPostBootRejectionReason,
} from '../../domain/boot/bootEligibility';
import type { LibraryItem } from '../../domain/library/libraryItem';
import { useServices } from '../../hooks/useServices';
import { ItemPickerSheet } from '../shared/ItemPickerSheet';
import { RemoveSequenceSheet } from './RemoveSequenceSheet';
import type { BootSetup } from './useBootSetup';

export type BootSheetName = 'animation' | 'postBoot' | 'safety' | 'remove';

interface BootSheetsProps {
  sheet: BootSheetName;
  setup: BootSetup;
  onWrite: () => void;
  onClose: () => void;
}

export function BootSheets({ sheet, setup, onWrite, onClose }: BootSheetsProps) {
  const { boot } = useServices();
  const { controller } = setup;
  const { animation, postBoot } = setup.selection;

  function selectAnimation(item: LibraryItem) {
    boot.selectAnimation(controller.id, item);
    onClose();
  }

  function selectPostBoot(item: LibraryItem | null) {
    boot.selectPostBoot(controller.id, item);
    onClose();
  }

  switch (sheet) {
    case 'animation':
      return (
        <ItemPickerSheet
          title="Boot animation"
          selectedId={animation?.id}
          isOffered={canBeAnimation}
          getRejectionReason={(item) => getAnimationRejectionReason(item, controller)}
          onPick={selectAnimation}
          onClose={onClose}
        />
      );
    case 'postBoot':
      return (
        <ItemPickerSheet
          title="Follow-on effect"
          selectedId={postBoot?.id}
          isOffered={canBePostBoot}
          getRejectionReason={(item) => getPostBootRejectionReason(item, animation, controller)}
          footer={
            <RowList>
              <RadioRow
                title="Last used"
                subtitle="Whatever was on before. Takes no slot."
                leading={<IconTile name="time-outline" size={40} />}
                isSelected={postBoot === null}
                onPress={() => selectPostBoot(null)}
              />
            </RowList>
          }
          onPick={selectPostBoot}
          onClose={onClose}
        />
      );
    case 'safety':
      return <SafetySheet onAccept={onWrite} onClose={onClose} />;
    case 'remove':
      return <RemoveSequenceSheet controllerName={controller.name} onClose={onClose} />;
  }
}
