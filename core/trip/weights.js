// A passenger's weight counts in whole kg. The pounds that were typed are kept beside it, to be read back.
const KG_PER_POUND = 0.45359237;

export const poundsToKg = (pounds) => Math.round(pounds * KG_PER_POUND);
export const kgToPounds = (kg) => Math.round(kg / KG_PER_POUND);

export const poundsOf = ({ weightKg, weightLb }) => weightLb ?? kgToPounds(weightKg);

/** A form's row, whose `weightKg` is text in `unit`, as a passenger. Earlier pounds stay while they still agree. */
export function passengerOfRow({ name, weightKg: typed, weightLb }, unit) {
  const amount = Number(typed.replace(',', '.'));
  if (unit === 'lb') return { name, weightKg: poundsToKg(amount), weightLb: amount };
  return { name, weightKg: amount, ...(poundsToKg(weightLb) === amount && { weightLb }) };
}

export const rowOfPassenger = (passenger, unit) => ({
  name: passenger.name,
  weightKg: String(unit === 'lb' ? poundsOf(passenger) : passenger.weightKg),
  weightLb: passenger.weightLb,
});

/** The same row in another unit. Text that is no weight stays as typed. */
export function convertRow(row, from, to) {
  const passenger = passengerOfRow(row, from);
  return from !== to && passenger.weightKg > 0 ? rowOfPassenger(passenger, to) : row;
}
