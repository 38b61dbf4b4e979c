import { View } from 'react-native';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import type { LibraryItem } from '../../domain/library/libraryItem';
import { useItemUses } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { layoutStyles } from '../../theme/layoutStyles';

interface DeleteItemSheetProps {
  item: LibraryItem;
  onClose: () => void;
}

export function DeleteItemSheet({ item, onClose }: DeleteItemSheetProps) {
  const { deletion, notifier } = useServices();
  const { isRunning, runTask } = useTask();
  const uses = useItemUses(item.id);

  async function deleteItem() {
    await deletion.deleteItem(item);
    notifier.showNotice({ kind: 'success', message: `${item.name} deleted` });
    onClose();
  }

  return (
    <ConfirmSheet
      title={`Delete “${item.name}”?`}
      message={
        uses.length > 0
          ? 'This can’t be undone. It will also be removed from:'
          : 'This can’t be undone.'
      }
      confirm={{
        label: 'Delete',
        variant: 'danger',
        isBusy: isRunning,
        onPress: () => runTask(deleteItem),
      }}
      onClose={onClose}
    >
      {uses.map((use, index) => (
        <View key={index} style={layoutStyles.row}>
          <Icon name="remove-circle-outline" color="dangerText" />
          <AppText variant="label" style={layoutStyles.shrink}>
            {use}
          </AppText>
        </View>
      ))}
    </ConfirmSheet>
  );
}
