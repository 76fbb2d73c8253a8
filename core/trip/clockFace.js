// A time as it is typed on a number pad, beside AM or PM, and as it is stored: HH:mm.
const TYPED = /^(\d{1,2})[:. ]?([0-5]\d)?$/;

/** Takes "2", "230" or "2:30". An hour that exists only on the 24-hour clock ignores `half`. Null if no time. */
export function readClockFace({ time, half }) {
  const digits = time.trim().replace(/^(\d)(\d\d)$/, '$1:$2');
  const [, typedHour, minutes = '00'] = TYPED.exec(digits) ?? [];
  const hour = Number(typedHour);
  if (!(hour < 24)) return null;
  const hourOfDay = hour >= 1 && hour <= 12 ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

export function toClockFace(clockTime) {
  const [hour, minutes] = clockTime.split(':');
  return { time: `${hour % 12 || 12}:${minutes}`, half: hour < 12 ? 'am' : 'pm' };
}
