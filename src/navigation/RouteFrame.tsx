import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { BackContext } from '../components/layout/BackContext';
import { PaneContext } from '../components/layout/PaneContext';
import { useBackHandler } from '../components/layout/useBackHandler';
import { VisibilityContext } from '../components/layout/VisibilityContext';
import { useHasOpenSheet } from '../components/sheets/SheetStack';

/** Gives a screen of the stack its visibility and its way back. */
export function RouteFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  const index = useNavigationState(({ routes }) => routes.findIndex((route) => route.key === key));
  // Beside Home, the Library is the right pane's first screen. Going back would only reopen it.
  const isPaneRoot = use(PaneContext) === 'right' && index === 1 && name === 'Library';
  const canGoBack = index !== 0 && !isPaneRoot;

  useBackHandler(isPaneRoot && isFocused && !hasOpenSheet, BackHandler.exitApp);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: canGoBack && !hasOpenSheet });
  }, [canGoBack, hasOpenSheet, navigation]);

  return (
    <VisibilityContext value={isFocused}>
      <BackContext value={canGoBack ? navigation.goBack : null}>{children}</BackContext>
    </VisibilityContext>
  );
}
