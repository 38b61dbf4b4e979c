import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaneContext, type Pane } from '../components/layout/PaneContext';

interface PaneViewProps {
  pane: Pane;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Tells its content which pane it is in, and removes the safe-area inset of the inner edge. */
export function PaneView({ pane, style, children }: PaneViewProps) {
  const insets = useSafeAreaInsets();
  const paneInsets = {
    ...insets,
    left: pane === 'right' ? 0 : insets.left,
    right: pane === 'left' ? 0 : insets.right,
  };
  return (
    <View testID={`${pane}-pane`} style={style}>
      <PaneContext value={pane}>
        <SafeAreaInsetsContext value={paneInsets}>{children}</SafeAreaInsetsContext>
      </PaneContext>
    </View>
  );
}
