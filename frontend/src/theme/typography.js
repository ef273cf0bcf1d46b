import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { DMSans_800ExtraBold } from '@expo-google-fonts/dm-sans/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = {
  ...Ionicons.font,
  DMMono_500Medium,
  DMSans_700Bold,
  DMSans_800ExtraBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

export const MAX_FONT_SCALE = 1.5;

export const TEXT_VARIANTS = {
  display: { fontFamily: 'DMSans_800ExtraBold', fontSize: 34, lineHeight: 38, letterSpacing: -0.8 },
  heading1: { fontFamily: 'DMSans_800ExtraBold', fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: 'DMSans_800ExtraBold', fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading2: { fontFamily: 'DMSans_700Bold', fontSize: 21, lineHeight: 28 },
  heading3: { fontFamily: 'DMSans_700Bold', fontSize: 17, lineHeight: 24 },
  amount: { fontFamily: 'DMSans_800ExtraBold', fontSize: 21, lineHeight: 24 },
  amountTotal: { fontFamily: 'DMSans_800ExtraBold', fontSize: 28, lineHeight: 32, letterSpacing: -0.5 },
  amountLarge: { fontFamily: 'DMSans_800ExtraBold', fontSize: 38, lineHeight: 42, letterSpacing: -0.8 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 22 },
  bodySemibold: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  stopTitle: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  input: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 22 },
  control: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  smallSemibold: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
  captionSemibold: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  sectionLabel: { fontFamily: 'Inter_700Bold', fontSize: 12, lineHeight: 16, letterSpacing: 1 },
  monoSmall: { fontFamily: 'DMMono_500Medium', fontSize: 12, lineHeight: 18, letterSpacing: -0.3 },
  mono: { fontFamily: 'DMMono_500Medium', fontSize: 18, lineHeight: 28 },
  monoLarge: { fontFamily: 'DMMono_500Medium', fontSize: 38, lineHeight: 46 },
  monoDisplay: { fontFamily: 'DMMono_500Medium', fontSize: 66, lineHeight: 72, letterSpacing: -1.5 },
};

const MAX_SCALED_FONT_SIZE = 32;

/** As in the platforms' own type scales, small text grows the most with the font scale, and the largest not at all. */
export function getMaxFontScale(variant) {
  return Math.min(MAX_FONT_SCALE, Math.max(1, MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize));
}
