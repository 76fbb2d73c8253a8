import { FONT_FAMILY } from '../lib/fonts';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { tag: 6, thumb: 10, control: 14, card: 20, sheet: 26, pill: 999 };
export const GUTTER = 16;
export const TARGET = 44;
export const READING_WIDTH = 720;
export const MAX_CONTENT_WIDTH = 1120;
/** From this window width up, panes stand side by side. */
export const WIDE_SCREEN_WIDTH = 900;
/** What a tab's content leaves free below itself for the floating bar, above the safe area. */
export const DOCK_CLEARANCE = 104;

/** How far text follows the system's font size. Controls, pinned bars and headings stop sooner. */
export const MAX_FONT_SCALE = 2;
export const CONTROL_FONT_SCALE = 1.5;
export const BAR_FONT_SCALE = 1.4;
export const HEADING_FONT_SCALE = { display: 1.25, title: 1.4, heading: 1.65 };
/** Below this window width, divided by the font scale, words no longer fit side by side. */
export const CRAMPED_WIDTH = 290;

const face = (weight, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily: FONT_FAMILY[weight],
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TYPE = {
  display: face('bold', 32, 38, -0.8),
  title: face('bold', 26, 32, -0.5),
  heading: face('bold', 20, 26, -0.3),
  subheading: face('semibold', 16, 22, -0.1),
  body: face('regular', 15, 22),
  strong: face('semibold', 15, 22),
  label: face('semibold', 13, 18),
  caption: face('medium', 12, 17),
  eyebrow: { ...face('bold', 11, 15, 0.9), textTransform: 'uppercase' },
};
