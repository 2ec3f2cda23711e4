import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { fonts } from './theme';

export const FONT_SOURCES: Record<string, FontSource> = {
  ...Ionicons.font,
  [fonts.regular]: Inter_400Regular,
  [fonts.bold]: Inter_700Bold,
  [fonts.extraBold]: Inter_800ExtraBold,
  [fonts.school]: require('../../assets/fonts/KauzSchule-Bold.ttf'),
};
