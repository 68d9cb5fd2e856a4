import type { BundledFaceId } from '../rendering/text/faces';

// The index of a font package requires every weight, so each file is required by its path.
const FACE_MODULES: Record<BundledFaceId, () => number> = {
  cormorant: () => require('@expo-google-fonts/cormorant-garamond/500Medium/CormorantGaramond_500Medium.ttf'),
  cormorantBold: () => require('@expo-google-fonts/cormorant-garamond/700Bold/CormorantGaramond_700Bold.ttf'),
  garamond: () => require('@expo-google-fonts/eb-garamond/400Regular/EBGaramond_400Regular.ttf'),
  garamondItalic: () =>
    require('@expo-google-fonts/eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic.ttf'),
  garamondBold: () => require('@expo-google-fonts/eb-garamond/700Bold/EBGaramond_700Bold.ttf'),
  playfair: () => require('@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf'),
  lora: () => require('@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf'),
  loraBold: () => require('@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf'),
  greatVibes: () => require('@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf'),
  montserrat: () => require('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf'),
  montserratBold: () => require('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf'),
  nunito: () => require('@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf'),
  nunitoBold: () => require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  greekSans: () => require('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf'),
  greekSansBold: () => require('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf'),
  arabic: () => require('@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf'),
  arabicBold: () => require('@expo-google-fonts/noto-naskh-arabic/700Bold/NotoNaskhArabic_700Bold.ttf'),
  hebrew: () => require('@expo-google-fonts/frank-ruhl-libre/400Regular/FrankRuhlLibre_400Regular.ttf'),
  hebrewBold: () => require('@expo-google-fonts/frank-ruhl-libre/700Bold/FrankRuhlLibre_700Bold.ttf'),
  thai: () => require('@expo-google-fonts/sarabun/400Regular/Sarabun_400Regular.ttf'),
  thaiBold: () => require('@expo-google-fonts/sarabun/700Bold/Sarabun_700Bold.ttf'),
  devanagari: () =>
    require('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
  devanagariBold: () =>
    require('@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf'),
};

const LATIN_SUBSET_MODULES: Partial<Record<BundledFaceId, () => number>> = {
  cormorant: () => require('../../assets/fonts/cormorant.latin.ttf'),
  cormorantBold: () => require('../../assets/fonts/cormorantBold.latin.ttf'),
  garamond: () => require('../../assets/fonts/garamond.latin.ttf'),
  garamondItalic: () => require('../../assets/fonts/garamondItalic.latin.ttf'),
  garamondBold: () => require('../../assets/fonts/garamondBold.latin.ttf'),
  greatVibes: () => require('../../assets/fonts/greatVibes.latin.ttf'),
  montserrat: () => require('../../assets/fonts/montserrat.latin.ttf'),
  montserratBold: () => require('../../assets/fonts/montserratBold.latin.ttf'),
  nunito: () => require('../../assets/fonts/nunito.latin.ttf'),
  nunitoBold: () => require('../../assets/fonts/nunitoBold.latin.ttf'),
};

/** Returns the asset module id of the font file, for expo-font and `AssetReader`. */
export function getFaceModuleId(faceId: BundledFaceId): number {
  return FACE_MODULES[faceId]();
}

/** Returns the asset module id of the Latin subset of a face, or of its full file if it has no subset. */
export function getLatinFaceModuleId(faceId: BundledFaceId): number {
  return (LATIN_SUBSET_MODULES[faceId] ?? FACE_MODULES[faceId])();
}
