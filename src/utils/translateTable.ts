import i18next, {type ParseKeys} from 'i18next';

const MAX_CACHE_SIZE = 2000;

/** By language, key and interpolation values. */
const textCache = new Map<string, string>();

/**
 * A memoized `t` for the `table` namespace, since each event and each switch repeats dozens of
 * lookups. Unlike `useTranslation`, it does not re-render its caller when the language changes.
 */
export function translateTable(
  key: ParseKeys<'table'>,
  values?: Record<string, string | number>,
): string {
  const cacheKey = `${i18next.language} ${key} ${values ? JSON.stringify(values) : ''}`;
  const text = textCache.get(cacheKey) ?? i18next.t(key, {...values, ns: 'table'});
  if (textCache.size >= MAX_CACHE_SIZE) {
    textCache.clear();
  }
  textCache.set(cacheKey, text);
  return text;
}
