import fc from 'fast-check';
import { expect, test } from 'vitest';
import { guardFormula, guardLiteral, guardNumber, readCount, readRef, readText, tidy } from '../src/sheets/cells';

test.each([
  '50',
  '50,0',
  '50.00',
  '50x',
  '50 ×',
  '50-mal die Woche',
  '50x/Wo.',
  '50 ÜE',
  '50 Einheiten',
  '5.0E+01',
  '5,00E+01',
])('%s counts 50', (text) => expect(readCount(text)).toBe(50));

test.each(['1.000', '1,5', '1-2', '2x45', '18 Monate', '2x pro Monat', '1.25E+01', '-3'])('%s is no count', (text) =>
  expect(() => readCount(text)).toThrow('whole number'),
);

test.each(['00417', '="00417"', "'00417", ' 00417\u00a0'])('%s is 00417', (text) =>
  expect(readRef(text)).toBe('00417'),
);

test.each([
  ['1,23E+11', 'digits are lost'],
  ['1.23457e+15', 'digits are lost'],
  ['1,23457E11', 'digits are lost'],
  ['123,5E+09', 'digits are lost'],
  ['#BEZUG!', "spreadsheet's error"],
  ['#####', "spreadsheet's error"],
  ['"', 'the cell above'],
  ['-', 'names nothing'],
])('%s is no ref: %s', (text, cause) => expect(() => readRef(text)).toThrow(cause));

test.each(['-', '–', './.', 'k.A.', 'keine'])('%s is blank', (text) => expect(readText(text)).toBeUndefined());

test('an apostrophe that belongs to a name stays', () => expect(readText("'t Hart")).toBe("'t Hart"));

test('any text that is written with its guards is read back as it was', () => {
  const pieces = ["'", '"', '=', '-', '0', '17', 'E+', ',', ' ', '\u00a0', '\u200b', 'u\u0308', 'keine', '#NV', 'K'];
  const texts = fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 5 })
    .map((chosen) => chosen.join('').trim())
    .filter(Boolean);
  fc.assert(
    fc.property(texts, (text) => {
      expect(readRef(tidy(guardLiteral(text)))).toBe(text);
      expect(readRef(tidy(guardFormula(guardNumber(guardLiteral(text)))))).toBe(text);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
