import type {z} from 'zod';

/** Parses `stored`, leaving out each bad item of a list and giving other bad fields their default. */
export function salvage<Data extends object>(
  schema: z.ZodType<Data>,
  stored: unknown,
  defaults: Data,
): {data: Data; rejected: unknown[]} | null {
  const {data, error} = schema.safeParse(stored);
  if (!error) return {data, rejected: []};

  const paths = error.issues.map(issue => issue.path);
  if (paths.some(path => path.length === 0)) return null;

  const rejected: unknown[] = [];
  const kept = Object.entries(defaults).map(([key, fallback]) => {
    const value = (stored as Record<string, unknown>)[key];
    const bad = new Set(paths.filter(([field]) => field === key).map(([, index]) => index));
    if (bad.size === 0) return [key, value];
    if (!Array.isArray(fallback)) {
      rejected.push({[key]: value});
      return [key, fallback];
    }
    if (!Array.isArray(value)) return [key, value];
    rejected.push(...value.filter((_, index) => bad.has(index)));
    return [key, value.filter((_, index) => !bad.has(index))];
  });
  const retried = schema.safeParse(Object.fromEntries(kept));
  return retried.success ? {data: retried.data, rejected} : null;
}
