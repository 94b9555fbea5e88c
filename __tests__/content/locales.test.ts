import en from '../../src/i18n/locales/en.json';
import ko from '../../src/i18n/locales/ko.json';

/** Returns one line for each string: its key and its interpolation variables. */
function listSignatures(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key} ${[...new Set(value.match(/\{\{\w+\}\}/g))].sort()}`]
      : listSignatures(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys and variables', () => {
  expect(listSignatures(en).sort()).toEqual(listSignatures(ko).sort());
});
