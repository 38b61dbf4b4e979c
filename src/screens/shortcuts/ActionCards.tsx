import { Swatch } from '../../components/items/Swatch';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { AppText } from '../../components/text/AppText';
import type { IconName } from '../../components/text/Icon';
import { getApplyRejectionReason } from '../../domain/library/eligibility';
import {
  CONTROL_ACTION_KINDS,
  CONTROL_ACTION_LABELS,
  type ControlActionKind,
} from '../../domain/lightActions/lightAction';
import { useFavoriteItems, useResolvedCarSlots } from '../../hooks/selectors';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';
import { ActionRow } from './ActionRow';
import { PLATFORM_GUIDE } from './platformGuides';

/** Siri's phrases have the numbers 1 to 6. */
const LISTED_FAVORITE_COUNT = 6;

const CONTROL_ICONS: Record<ControlActionKind, IconName> = {
  on: 'bulb',
  off: 'power',
  brighter: 'sunny',
  dimmer: 'moon-outline',
};

export function ControlActionsCard() {
  return (
    <Card>
      <CardHeader icon="flash" title="Power and brightness" />
      <RowList>
        {CONTROL_ACTION_KINDS.map((kind) => (
          <ActionRow
            key={kind}
            action={{ kind }}
            title={CONTROL_ACTION_LABELS[kind]}
            icon={CONTROL_ICONS[kind]}
          />
        ))}
      </RowList>
    </Card>
  );
}

export function FavoriteActionsCard() {
  const navigation = useAppNavigation();
  const favorites = useFavoriteItems();
  const installation = useStoreValue('slotInstallation');
  const openLibrary = () => navigation.navigate('Library');
  return (
    <Card>
      <CardHeader icon="heart" title="Apply a favorite" />
      <RowList>
        {favorites.slice(0, LISTED_FAVORITE_COUNT).map((item, index) => (
          <ActionRow
            key={item.id}
            action={{ kind: 'favorite', index }}
            title={item.name}
            leading={<Swatch colours={item.light.colours} />}
            rejectionReason={getApplyRejectionReason(item, installation)}
          />
        ))}
        {favorites.length === 0 && (
          <ListRow
            title="Add a favorite"
            subtitle="Then run it by its name"
            leading={<Swatch />}
            onPress={openLibrary}
          />
        )}
      </RowList>
      {favorites[0] && (
        <AppText variant="caption" color="secondaryText">
          {PLATFORM_GUIDE.formatFavoritesNote(favorites[0].name)}
        </AppText>
      )}
    </Card>
  );
}

export function SlotActionsCard() {
  const navigation = useAppNavigation();
  const slots = useResolvedCarSlots();
  const openSlots = () => navigation.navigate('CarSlots');
  return (
    <Card>
      <CardHeader icon="car-sport" title="Apply a car slot" />
      <RowList>
        {slots.map(
          ({ index, item, rejectionReason }) =>
            item && (
              <ActionRow
                key={index}
                action={{ kind: 'slot', index }}
                title={item.name}
                leading={<Swatch colours={item.light.colours} />}
                rejectionReason={rejectionReason}
              />
            ),
        )}
        {slots.some(({ item }) => !item) && (
          <ListRow
            title="Fill a slot"
            subtitle="Then run it by its number"
            leading={<Swatch />}
            onPress={openSlots}
          />
        )}
      </RowList>
    </Card>
  );
}
