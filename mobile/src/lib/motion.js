import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const NATIVE_DRIVER = Platform.OS !== 'web';

const useMotion = create(() => ({ reduced: false }));
const note = (reduced) => useMotion.setState({ reduced });

AccessibilityInfo.isReduceMotionEnabled().then(note);
AccessibilityInfo.addEventListener('reduceMotionChanged', note);

export const useReducedMotion = () => useMotion((state) => state.reduced);
