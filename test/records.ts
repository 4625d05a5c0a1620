import type { Schemas } from '@/api/types';
import openApi from '../server/openapi.json';

let recordCount = 0;

function createId() {
  recordCount += 1;
  return `00000000-0000-4000-8000-${String(recordCount).padStart(12, '0')}`;
}

const stringsByFormat = {
  date: () => '2026-03-10',
  'date-time': () => '2026-03-10T06:00:00Z',
  uuid: createId,
};

/** The emptiest value that a JSON schema of the API allows. */
export function buildEmptyValue(schema) {
  if (schema.$ref) {
    return buildEmptyValue(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return variants.some(variant => variant.type === 'null') ? null : buildEmptyValue(variants[0]);
  }
  if (schema.type === 'object') {
    const properties = Object.entries(schema.properties ?? {});
    return Object.fromEntries(properties.map(([name, value]) => [name, buildEmptyValue(value)]));
  }
  if (schema.type === 'string') {
    const text = schema.pattern ? '0.00' : '';
    return schema.const ?? schema.enum?.[0] ?? stringsByFormat[schema.format]?.() ?? text;
  }
  return { array: [], boolean: false, integer: 0, number: 0 }[schema.type] ?? null;
}

/** A record of the API in which a test names only the values that matter to it. */
export function buildRecord<Name extends keyof Schemas>(
  name: Name,
  values: Partial<Schemas[Name]> = {},
): Schemas[Name] {
  return { ...buildEmptyValue(openApi.components.schemas[name]), ...values };
}
