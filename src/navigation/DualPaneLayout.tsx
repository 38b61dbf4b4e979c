import type { NavigationHelpers, NavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SHEET_LAYERS, SheetLayerContext } from '../components/sheets/SheetLayerContext';
import { useStoreValue } from '../hooks/useStoreValue';
import { ConnectionSheets } from '../screens/device/ConnectionSheets';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OpenHomeSheetContext, type HomeSheet } from '../screens/home/homeSheet';
import { HomeSheets } from '../screens/home/HomeSheets';
import type { RouteParams } from '../screens/routes';
import { layoutStyles } from '../theme/layoutStyles';
import { useColors } from '../theme/ThemeContext';
import { OUTLINE_WIDTH } from '../theme/tokens';
import { PaneView } from './PaneView';

const MAX_SINGLE_PANE_WIDTH = 600;
const MAX_HOME_PANE_WIDTH = 440;

interface DualPaneLayoutProps {
  state: NavigationState;
  navigation: NavigationHelpers<RouteParams>;
  /** The stack. It keeps its position in the tree, so folding remounts none of its screens. */
  children: ReactNode;
}

export function DualPaneLayout({ state, navigation, children }: DualPaneLayoutProps) {
  const colors = useColors();
  const hasHinge = useStoreValue('hasHinge');
  // The window's dimensions can be stale after a fold; the root view's layout is not.
  const [width, setWidth] = useState(useSafeAreaFrame().width);
  // Home remounts on a fold, so its sheets are rendered here and keep their values.
  const [homeSheet, setHomeSheet] = useState<HomeSheet | null>(null);

  const isWide = width > MAX_SINGLE_PANE_WIDTH && state.routes[0]?.name === 'Home';
  const homeWidth = hasHinge ? width / 2 : Math.min(width / 2, MAX_HOME_PANE_WIDTH);
  const isRightPaneEmpty = isWide && state.index === 0;

  // In one pane, a screen that opens would be hidden under Home's sheet.
  const routeKey = state.routes[state.index]?.key;
  const [previousRouteKey, setPreviousRouteKey] = useState(routeKey);
  if (routeKey !== previousRouteKey) {
    setPreviousRouteKey(routeKey);
    if (!isWide) setHomeSheet(null);
  }

  useEffect(() => {
    if (isRightPaneEmpty) navigation.navigate('Library');
  }, [isRightPaneEmpty, navigation]);

  return (
    <OpenHomeSheetContext value={setHomeSheet}>
      <View
        testID="panes"
        style={styles.panes}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {isWide && (
          <PaneView
            pane="left"
            style={[styles.homePane, { width: homeWidth, borderColor: colors.divider }]}
          >
            <HomeScreen />
          </PaneView>
        )}
        <PaneView pane={isWide ? 'right' : 'full'} style={layoutStyles.fill}>
          {children}
        </PaneView>
        {homeSheet && (
          <PaneView
            pane={isWide ? 'left' : 'full'}
            style={[styles.homeSheets, { width: isWide ? homeWidth : width }]}
          >
            <SheetLayerContext value={SHEET_LAYERS.home}>
              <HomeSheets sheet={homeSheet} onClose={() => setHomeSheet(null)} />
            </SheetLayerContext>
          </PaneView>
        )}
        <SheetLayerContext value={SHEET_LAYERS.connection}>
          <ConnectionSheets />
        </SheetLayerContext>
      </View>
    </OpenHomeSheetContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  homePane: { borderRightWidth: OUTLINE_WIDTH },
  homeSheets: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
});
