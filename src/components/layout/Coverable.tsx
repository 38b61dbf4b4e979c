import { use, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { VisibilityContext } from './VisibilityContext';

interface CoverableProps {
  isCovered: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** While it is covered, its content stops animating and screen readers skip it. */
export function Coverable({ isCovered, style, children }: CoverableProps) {
  const isVisible = use(VisibilityContext) && !isCovered;
  return (
    <View aria-hidden={!isVisible} collapsable={false} style={style}>
      <VisibilityContext value={isVisible}>{children}</VisibilityContext>
    </View>
  );
}
