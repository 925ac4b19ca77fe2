const MAX_ENTRY_COUNT = 2000;
const MAX_TOTAL_KEY_LENGTH = 500_000;

/**
 * Caches the pure function `compute` by `getKey` of its argument. The cache is emptied when it is
 * full. Callers share each result, so none may mutate it.
 */
export function memoizeByKey<Input, Result>(
  compute: (input: Input) => Result,
  getKey: (input: Input) => string,
): (input: Input) => Result {
  const results = new Map<string, Result>();
  let totalKeyLength = 0;
  return (input) => {
    const key = getKey(input);
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) return cachedResult;

    if (results.size >= MAX_ENTRY_COUNT || totalKeyLength >= MAX_TOTAL_KEY_LENGTH) {
      results.clear();
      totalKeyLength = 0;
    }
    const result = compute(input);
    results.set(key, result);
    totalKeyLength += key.length;
    return result;
  };
}

export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  return memoizeByKey(compute, (text) => text);
}
