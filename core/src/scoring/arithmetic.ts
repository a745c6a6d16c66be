/** A rating or an index as whole tenths. Floating point rounds real handicaps the wrong way, so sums use these. */
export function toTenths(value: number): number {
  return Math.round(value * 10) + 0;
}

/** The nearest integer to a fraction of integers. A half rounds up, which is toward zero for negatives. */
export function roundedQuotient(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
