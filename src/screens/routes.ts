import { useNavigation, type NavigationProp, type RouteProp } from '@react-navigation/native';
import type { EffectRef } from '../domain/effects/effect';
import type { HelpArticleId } from '../domain/helpArticle';

export type RouteParams = {
  Home: undefined;
  FirstRun: undefined;
  Library: undefined;
  Creator: undefined;
  ComboEditor: { comboId: string };
  Device: undefined;
  AddController: undefined;
  /** `animationRef` is the choice made with "Use at start-up". */
  Boot: { animationRef: EffectRef } | undefined;
  PairingCode: undefined;
  Firmware: undefined;
  CarSlots: undefined;
  Shortcuts: undefined;
  Settings: undefined;
  Vehicle: undefined;
  Backup: undefined;
  Help: undefined;
  HelpArticle: { articleId: HelpArticleId };
};

export function useAppNavigation() {
  return useNavigation<NavigationProp<RouteParams>>();
}

export interface ScreenProps<Name extends keyof RouteParams> {
  route: RouteProp<RouteParams, Name>;
}
