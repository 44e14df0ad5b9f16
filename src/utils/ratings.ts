import type {Language} from '@feltside/contract';

/** `4.7` or `4,7`, by language. */
export function formatRating(average: number, language: Language): string {
  return average.toLocaleString(language, {minimumFractionDigits: 1, maximumFractionDigits: 1});
}
