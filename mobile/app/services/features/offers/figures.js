export function payPerKm({ payAmount, distanceKm }, emptyKm = 0) {
  const rate = Number(payAmount) / (distanceKm + emptyKm);
  // Cents matter only where a kilometre pays a few units.
  return Number(rate.toFixed(rate < 100 ? 2 : 0));
}
