import { useWindowDimensions } from 'react-native';
import type { FontScale } from './font-scale.types';

export const useFontScale: FontScale['useFontScale'] = () => useWindowDimensions().fontScale;

/** React Native scales text by itself, up to its `maxFontSizeMultiplier`. */
export const toFontLength: FontScale['toFontLength'] = (points) => points;
