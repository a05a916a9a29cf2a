/** Ends on the last day of the target month when that month is too short. */
function addUtcMonths(epochMilliseconds: number, monthCount: number): number {
  const date = new Date(epochMilliseconds);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  if (date.getUTCDate() !== dayOfMonth) {
    date.setUTCDate(0);
  }
  return date.getTime();
}

/**
 * Returns the first renewal after `currentTime`, for a store that reports no expiration time. Trials,
 * pauses and account holds move the real date, so the result must never be displayed.
 */
export function estimateExpirationTime(
  purchaseTime: number,
  periodMonths: number,
  currentTime: number,
): number {
  let monthCount = periodMonths;
  while (addUtcMonths(purchaseTime, monthCount) <= currentTime) {
    monthCount += periodMonths;
  }
  return addUtcMonths(purchaseTime, monthCount);
}
