import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Coverable } from '../../components/layout/Coverable';
import { Screen } from '../../components/layout/Screen';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { FirmwareProgressCard } from '../firmware/FirmwareProgressCard';
import { AppliedEffectCard } from './applied/AppliedEffectCard';
import { CarDisplayCard } from './CarDisplayCard';
import { CombosCard } from './CombosCard';
import { FavoritesCard } from './favorites/FavoritesCard';
import { FloatingControls } from './FloatingControls';
import { HomeMenu } from './HomeMenu';
import { StorageBanner } from './StorageBanner';

export function HomeScreen() {
  const bottomInset = useSafeAreaInsets().bottom;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(bottomInset);

  return (
    <View style={layoutStyles.fill}>
      <Coverable isCovered={isMenuOpen} style={layoutStyles.fill}>
        <Screen hasOwnScroll>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: controlsHeight }]}>
            <StorageBanner />
            <FirmwareProgressCard />
            <AppliedEffectCard />
            <FavoritesCard />
            <CombosCard />
            <CarDisplayCard />
          </ScrollView>
          <FloatingControls
            onOpenMenu={() => setIsMenuOpen(true)}
            onHeightChange={setControlsHeight}
          />
        </Screen>
      </Coverable>
      {isMenuOpen && <HomeMenu onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium, paddingTop: SPACING.medium, paddingHorizontal: SPACING.screen },
});
