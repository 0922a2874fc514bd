import { NOW, programme, tv } from '../testing/harness';
import { readGuide } from '../testing/readText';
import { UNTIDY_GUIDE } from '../testing/untidySamples';
import { parseGuideTime } from './time';

const at = minutes => NOW + minutes * 60_000;
const titled = (children, language) =>
  readGuide(tv(`<programme channel="a" start="2030">${children}</programme>`), { language }).rows[0]
    ?.title;

test('an untidy guide is read in full', () => {
  const { rows, channels, isWhole } = readGuide(UNTIDY_GUIDE);
  expect(rows.map(Object.values)).toEqual([
    ['Ridge.TV', at(-30), at(60), 'Rock & Roll &amp; Café', '<programme> & </programme>'],
    ['Ridge.TV', at(60), null, '1917', null],
    ['7', at(-30), at(60), 'Masal İ📺', null],
    ['elsewhere', at(0), null, 'Unwanted', null],
  ]);
  expect([channels, isWhole]).toEqual([[['7', 'Işık Çocuk']], true]);
});

test.each([
  '20300504120000',
  '20300504120000 ',
  '203005041200',
  '2030050412',
  '20300504173000 +0530',
  '20300504070000-0500',
  '20300504121000 +0010',
  '20300504130000 +01:00',
  '20300504130000 +01',
  '20300504120000 +000',
  '20300504120000 0',
  '20300504120000Z',
  '20300504130000 BST',
  '20300504150000 GMT+3',
  '2030-05-04T14:00:00.000+02:00',
  '2030-05-04 12:00:00',
  String(NOW / 1000),
])('%j is noon UTC', text => {
  expect(parseGuideTime(text)).toBe(NOW);
});

test('a short date is its first moment, and nonsense is no time', () => {
  expect(parseGuideTime('203005')).toBe(Date.UTC(2030, 4));
  expect(['', 'soon', '20301399000000'].map(parseGuideTime)).toEqual([NaN, NaN, NaN]);
});

test('a title is in the interface language, else in none, else the first', () => {
  const [de, none, tr] = ['lang="de">De', 'lang="">None', "lang='TR-tr'>Tr"].map(
    text => `<title ${text}</title>`,
  );
  expect([
    titled(de + none + tr, 'tr'),
    titled(de + none + tr, 'en'),
    titled(de + tr, 'en'),
  ]).toEqual(['Tr', 'None', 'De']);
});

test.each([
  ['<title>\n  Two\n  Lines </title>', 'Two Lines'],
  ['<title>[COLOR yellow]Live[/COLOR] [HD]</title>', 'Live [HD]'],
  ['<title>R&B &copy 1 < 2</title>', 'R&B &copy 1 < 2'],
  ['<title/><sub-title>Spare</sub-title>', 'Spare'],
  ['<desc>No title</desc>', undefined],
])('%j is titled %j', (children, title) => {
  expect(titled(children, 'en')).toBe(title);
});

test('a stop that is not after the start counts as missing', () => {
  expect(readGuide(tv(programme('a&amp;b>c', 'A', 5, 5))).rows).toMatchObject([
    { channelId: 'a&b>c', stop: null },
  ]);
});

test('the shift is added before the window is applied', () => {
  const text = tv(...[-200, -70, 0, 100].map(from => programme('a', from, from, from + 30)));
  const { rows } = readGuide(text, { from: NOW, to: at(120), shift: 60 * 60_000 });
  expect(rows.map(row => row.start)).toEqual([at(-10), at(60)]);
});

test('a guide is whole only with its closing tag', () => {
  expect(
    ['<tv/>', tv(), tv(programme('a', 'A')).slice(0, -6)].map(t => readGuide(t).isWhole),
  ).toEqual([true, true, false]);
});
