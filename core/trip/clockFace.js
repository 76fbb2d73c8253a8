/** HH:mm as the plan form holds it: digits beside AM or PM. */
export function toClockFace(clockTime) {
  const [hour, minutes] = clockTime.split(':');
  return { time: `${hour % 12 || 12}:${minutes}`, half: hour < 12 ? 'am' : 'pm' };
}
