// react-native-web sizes text in pixels, which ignore the browser's font size. This follows it as a phone would.
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

const USUAL_REM = 16;

const rem = document.body.appendChild(document.createElement('div'));
rem.style.cssText = 'position: absolute; width: 1rem; height: 0';
const measure = () => Math.max(1, rem.offsetWidth / USUAL_REM);

export const useFontScale = create(measure);
new ResizeObserver(() => useFontScale.setState(measure())).observe(rem);

export function scaledText(style, scale) {
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
