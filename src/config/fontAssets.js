import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';

export const FONT_ASSETS = {
  Caveat_600SemiBold,
  Fraunces_600SemiBold,
  Literata_400Regular,
  Literata_600SemiBold,
  ...MaterialCommunityIcons.font,
};
