/** The ink, ground and usual icon of each tone of tag, notice and toast. */
export const TONES = {
  neutral: { ink: 'softInk', wash: 'inset', icon: 'information-circle' },
  amber: { ink: 'amberInk', wash: 'amberWash', icon: 'alert-circle' },
  claret: { ink: 'claretInk', wash: 'claretWash', icon: 'wine' },
  info: { ink: 'infoInk', wash: 'infoWash', icon: 'information-circle' },
  success: { ink: 'successInk', wash: 'successWash', icon: 'checkmark-circle' },
  danger: { ink: 'dangerInk', wash: 'dangerWash', icon: 'alert-circle' },
};
