// Each weight is imported by its own path. The package's root would bundle all 18 files.
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: Montserrat_500Medium,
  [FONT_FAMILIES.semiBold]: Montserrat_600SemiBold,
  [FONT_FAMILIES.bold]: Montserrat_700Bold,
  ...Ionicons.font,
};
