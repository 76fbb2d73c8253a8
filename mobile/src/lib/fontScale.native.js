import { useWindowDimensions } from 'react-native';

export const useFontScale = () => useWindowDimensions().fontScale;

/** A phone scales text by itself. */
export const scaledText = (style) => style;
