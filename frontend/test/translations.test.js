import { de } from '@/i18n/de';
import { en } from '@/i18n/en';

const placeholdersOf = (texts) =>
  typeof texts === 'string'
    ? [...new Set(texts.match(/{{.*?}}/g))].sort()
    : Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholdersOf(value)]));

test('English and German have the same texts, with the same placeholders', () => {
  expect(placeholdersOf(de)).toEqual(placeholdersOf(en));
});

test.each(Object.entries({ en, de }))('%s names seven days and twelve months', (_, { time }) => {
  expect([time.weekdays, time.shortWeekdays, time.months].map((names) => names.split(' ').length)).toEqual([7, 7, 12]);
});
