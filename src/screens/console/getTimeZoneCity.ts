/** `Buenos Aires` for `America/Argentina/Buenos_Aires`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}
