import { IconButton } from '../../components/controls/IconButton';
import { Swatch } from '../../components/items/Swatch';
import { ListRow } from '../../components/lists/ListRow';
import { getRunRejectionReason, listItemBadges } from '../../domain/library/eligibility';
import { formatItemSummary, type ComboItem } from '../../domain/library/libraryItem';
import { useInstallation, useIsApplied } from '../../hooks/selectors';
import { useAppNavigation } from '../routes';
import { useApplyItem } from './useApplyItem';

interface ComboRowProps {
  item: ComboItem;
  hasDetailButton?: boolean;
  onOpenDetail: () => void;
}

/** A press opens the editor, and the play button applies the combo. */
export function ComboRow({ item, hasDetailButton, onOpenDetail }: ComboRowProps) {
  const navigation = useAppNavigation();
  const installation = useInstallation();
  const isApplied = useIsApplied(item.id);
  const applyItem = useApplyItem(item, onOpenDetail);
  const reason = getRunRejectionReason(item, installation);
  const summary = [formatItemSummary(item), ...listItemBadges(item, installation.controller)];

  return (
    <ListRow
      title={item.name}
      subtitle={reason ?? summary.join(' · ')}
      subtitleColor={reason ? 'warningText' : 'secondaryText'}
      leading={<Swatch colours={item.light.colours} />}
      trailing={null}
      onPress={() => navigation.navigate('ComboEditor', { comboId: item.id }, { pop: true })}
      actions={
        <>
          <IconButton
            icon={isApplied ? 'checkmark-circle' : 'play-circle'}
            label={`${isApplied ? 'Restart' : 'Play'} ${item.name}`}
            size={34}
            color={isApplied ? 'successText' : 'accentText'}
            onPress={applyItem}
          />
          {hasDetailButton && (
            <IconButton
              icon="ellipsis-horizontal"
              label={`More for ${item.name}`}
              onPress={onOpenDetail}
            />
          )}
        </>
      }
    />
  );
}
