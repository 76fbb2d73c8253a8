// The Latin subset is a fourteenth of the size; the system's font draws any other letter.
import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import medium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';

const stack = (name) => `${name}, system-ui, sans-serif`;

export const FONT_FILES = {
  InterRegular: regular,
  InterMedium: medium,
  InterSemibold: semibold,
  InterBold: bold,
};
export const FONT_FAMILY = {
  regular: stack('InterRegular'),
  medium: stack('InterMedium'),
  semibold: stack('InterSemibold'),
  bold: stack('InterBold'),
};
