/** Files repeat the same hours, dates and labels row after row, so each is worked out once. */
export function remember<Args extends (string | number)[], Result>(
  compute: (...args: Args) => Result,
) {
  const results = new Map<string, Result>();
  return (...args: Args): Result => {
    const key = args.join('\0');
    if (!results.has(key)) {
      results.set(key, compute(...args));
    }
    return results.get(key) as Result;
  };
}
