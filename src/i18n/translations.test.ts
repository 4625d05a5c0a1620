import openApi from '../../server/openapi.json';
import { translations } from '.';

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const english = new Map(flattenStrings(translations.en));
const swahili = new Map(flattenStrings(translations.sw));

/** `count` is left out because a language may spell out "one". */
function listPlaceholders(text) {
  const placeholders = text.match(/{{.+?}}/g) ?? [];
  return [...new Set(placeholders)].filter(name => !name.startsWith('{{count')).sort();
}

test('Swahili and English have the same keys', () => {
  expect([...swahili.keys()].sort()).toEqual([...english.keys()].sort());
});

test('each Swahili string has the placeholders of its English one', () => {
  const differingKeys = [...english.keys()].filter(
    key =>
      `${listPlaceholders(english.get(key))}` !== `${listPlaceholders(swahili.get(key) ?? '')}`,
  );

  expect(differingKeys).toEqual([]);
});

test('every error code of the API has a message', () => {
  const codes = openApi.components.schemas.ErrorBody.properties.code.enum;

  expect(codes.filter(code => !english.has(`errors.${code}`))).toEqual([]);
});
