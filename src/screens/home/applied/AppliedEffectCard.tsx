import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { useIsConnected, useLibraryItem } from '../../../hooks/selectors';
import { useStoreSelector } from '../../../hooks/useStoreValue';
import { layoutStyles } from '../../../theme/layoutStyles';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import { PlaybackBanner } from '../../shared/PlaybackBanner';
import { useOpenHomeSheet } from '../homeSheet';
import { useOpenScreen } from '../useOpenScreen';
import { AppliedPreview } from './AppliedPreview';
import { BrightnessSlider } from './BrightnessSlider';
import { useAppliedItem } from './useAppliedItem';

/** With less room than this beside the button, the button moves below the title. */
const MIN_TITLE_WIDTH = 125;

/** Offers the next step: adjusting the applied item, or else connecting, or else choosing one. */
function NextStepButton({ itemId }: { itemId: string | null }) {
  const openScreen = useOpenScreen();
  const openSheet = useOpenHomeSheet();
  const isConnected = useIsConnected();
  const item = useLibraryItem(itemId);
  if (item) {
    return (
      <Button
        variant="pill"
        icon="options-outline"
        label="Adjust"
        onPress={() => openSheet({ kind: 'detail', itemId: item.id })}
      />
    );
  }
  return isConnected ? (
    <Button
      variant="pill"
      icon="color-palette-outline"
      label="Choose"
      onPress={() => openScreen('Library')}
    />
  ) : (
    <Button variant="pill" icon="bluetooth" label="Connect" onPress={() => openScreen('Device')} />
  );
}

export function AppliedEffectCard() {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const applied = useAppliedItem();
  const isConnected = useIsConnected();
  const isOff = useStoreSelector('lights', (lights) => lights?.on === false);
  const hasEffect = applied.itemId !== null;
  const heading = isConnected || !hasEffect ? 'Applied effect' : 'Last applied';

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.wrappingRow}>
        <View style={[layoutStyles.fill, { minWidth: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="caption" color="secondaryText">
            {isOff && hasEffect ? `${heading} · Lights off` : heading}
          </AppText>
          <AppText role="heading" variant={applied.item || !hasEffect ? 'title' : 'section'}>
            {applied.item?.name ?? (hasEffect ? 'Set from another phone' : 'None yet')}
          </AppText>
        </View>
        <NextStepButton itemId={applied.itemId} />
      </View>
      <AppliedPreview applied={applied} />
      <PlaybackBanner />
      <BrightnessSlider />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target already has space below its track.
  card: { paddingBottom: 2 },
});
