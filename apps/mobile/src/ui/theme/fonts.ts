import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import interBold from '../../../assets/fonts/inter-bold.ttf';
import interRegular from '../../../assets/fonts/inter-regular.ttf';
import interSemibold from '../../../assets/fonts/inter-semibold.ttf';
import { FONT_FAMILIES } from './tokens';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: { uri: interRegular, display: FontDisplay.BLOCK },
  [FONT_FAMILIES.semibold]: { uri: interSemibold, display: FontDisplay.BLOCK },
  [FONT_FAMILIES.bold]: { uri: interBold, display: FontDisplay.BLOCK },
};

/** Loads Inter and returns whether text can be drawn. A browser applies a font when it arrives; a phone must wait. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return Platform.OS === 'web' || isLoaded || error !== null;
}
