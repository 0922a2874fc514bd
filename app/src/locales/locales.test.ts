import { resources } from '.';

const flatten = (messages, path = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const placeholders = text => [...new Set(text.match(/{{\w+}}/g))].sort();

const english = new Map<string, string>(flatten(resources.en));
const turkish = new Map<string, string>(flatten(resources.tr));

test('English and Turkish have the same strings, with the same values in them', () => {
  expect(english.size).toBeGreaterThan(200);
  expect([...turkish.keys()].sort()).toEqual([...english.keys()].sort());
  for (const [key, text] of english) {
    expect([key, placeholders(turkish.get(key))]).toEqual([key, placeholders(text)]);
    expect([key, turkish.get(key)?.trim()]).not.toEqual([key, '']);
  }
});

test('no sentence is left in English', () => {
  const isSentence = text => text.replace(/{{\w+}}/g, '').match(/\b[a-z]{2,}\b/g)?.length > 1;
  const untranslated = [...english].filter(
    ([key, text]) => isSentence(text) && turkish.get(key) === text,
  );
  expect(untranslated).toEqual([]);
});
