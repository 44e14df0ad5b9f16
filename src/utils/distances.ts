import i18next from 'i18next';

const METERS_PER_MILE = 1609.344;
const COUNTRIES_USING_MILES = ['GB', 'LR', 'MM', 'US'];

/** `1.2 km` or `340 km`, in the unit of road signs in `country`. */
export function formatDistance(meters: number, country: string | undefined): string {
  const usesMiles = COUNTRIES_USING_MILES.includes(country ?? '');
  const distance = Math.max(0.1, meters / (usesMiles ? METERS_PER_MILE : 1000));
  const maximumFractionDigits = distance < 10 ? 1 : 0;
  return `${distance.toLocaleString(i18next.language, {maximumFractionDigits})} ${usesMiles ? 'mi' : 'km'}`;
}
