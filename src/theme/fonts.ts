import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT_FAMILIES } from './tokens';

/** `npm run fonts` generates the Montserrat files. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: require('../../assets/fonts/Montserrat_500Medium.ttf'),
  [FONT_FAMILIES.semiBold]: require('../../assets/fonts/Montserrat_600SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/Montserrat_700Bold.ttf'),
  ...Ionicons.font,
};
