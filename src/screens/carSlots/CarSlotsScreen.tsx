import { useState } from 'react';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ReorderableCard } from '../../components/lists/ReorderableCard';
import { RowList } from '../../components/lists/RowList';
import { AppText } from '../../components/text/AppText';
import type { ResolvedCarSlot } from '../../domain/library/carSlot';
import { getKindLabel } from '../../domain/library/libraryItem';
import { useResolvedCarSlots } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../routes';
import { CarDisplayBanner } from './CarDisplayBanner';
import { SlotContentSheet } from './SlotContentSheet';
import { SlotRow } from './SlotRow';
import { WidgetPicture } from './WidgetPicture';

export function CarSlotsScreen() {
  const { carSlots } = useServices();
  const navigation = useAppNavigation();
  const slots = useResolvedCarSlots();
  const [openSlot, setOpenSlot] = useState<ResolvedCarSlot | null>(null);

  return (
    <>
      <Screen title="Car display" hasOwnScroll>
        <ReorderableCard
          items={slots}
          getKey={({ item }) => item?.id ?? 'empty'}
          getName={({ index }) => `slot ${index + 1}`}
          onMove={carSlots.moveSlot}
          renderRow={(slot) => (
            <SlotRow
              slot={slot}
              hint={slot.item ? getKindLabel(slot.item) : 'Tap to choose'}
              onPress={() => setOpenSlot(slot)}
            />
          )}
          contentAbove={
            <>
              <CarDisplayBanner />
              <Card>
                <WidgetPicture slots={slots} />
                <AppText variant="caption" color="secondaryText">
                  How the widgets look on your car’s screen.
                </AppText>
              </Card>
            </>
          }
          contentBelow={
            <Card>
              <RowList>
                <ListRow
                  icon="help-circle-outline"
                  title="Add the widgets to your car"
                  subtitle="Step by step"
                  onPress={() => navigation.navigate('HelpArticle', { articleId: 'car-display' })}
                />
              </RowList>
            </Card>
          }
        />
      </Screen>
      {openSlot && <SlotContentSheet slot={openSlot} onClose={() => setOpenSlot(null)} />}
    </>
  );
}
