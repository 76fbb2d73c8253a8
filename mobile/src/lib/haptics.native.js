import * as Haptics from 'expo-haptics';

// A phone with no motor, or with haptics off, is not an error.
const quietly = (play) => () => void play().catch(() => {});

export const haptics = {
  tap: quietly(async () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  press: quietly(async () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  select: quietly(async () => Haptics.selectionAsync()),
  success: quietly(async () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
