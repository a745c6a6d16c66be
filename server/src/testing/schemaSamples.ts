import { randomUUID } from 'node:crypto';

const TEXT_CANDIDATES = ['Harbour', '08:10', 'GB', '56.3,-2.8', 'x'.repeat(50)];
const FORMATS = { date: '2099-05-01', 'date-time': '2026-06-01T08:00:00Z' };

/** A value that fits a JSON schema, with every optional field. `known` gives real values by field name. */
export function sampleOf(schema, known: Record<string, unknown>, name = '') {
  if (name in known && schema.type !== 'object') return known[name];
  const choice = schema.anyOf?.[0] ?? schema.oneOf?.[0];
  if (choice) return sampleOf(choice, known, name);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, part]) => [key, sampleOf(part, known, key)]),
      );
    case 'array':
      if (schema.prefixItems) return schema.prefixItems.map((part) => sampleOf(part, known));
      return Array.from({ length: schema.minItems || 1 }, () => sampleOf(schema.items ?? {}, known));
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, Math.min(1, schema.maximum ?? 1));
    case 'boolean':
      return false;
  }
  if (schema.format === 'uuid') return randomUUID();
  const fits = (text: string) => text.length >= (schema.minLength ?? 0) && new RegExp(schema.pattern ?? '').test(text);
  return FORMATS[schema.format] ?? TEXT_CANDIDATES.find(fits) ?? 'text';
}

export const MALFORMED = [
  ...[undefined, null, '', 'nul\0', '\ud800', `%_\\'"`, 'x'.repeat(5000), '__proto__'],
  ...['0000-00-00', '2026-02-30T25:00:00Z', randomUUID(), -1, 0.5, 2 ** 31, 1e308, [], {}],
];

/** Copies of a value, each with one part of it replaced by something malformed. */
export function* spoiled(value) {
  yield* MALFORMED;
  if (typeof value !== 'object' || value === null) return;
  for (const key of Object.keys(value)) {
    for (const part of spoiled(value[key])) yield Object.assign(structuredClone(value), { [key]: part });
  }
}
