import { countCharacters, createTitle, promptSchema } from './validation';

test('a title is the prompt on one line, capitalized', () => {
  expect(createTitle('  a dragon\n reading ')).toBe('A dragon reading');
});

test('a long prompt is shortened at a word boundary', () => {
  expect(createTitle('a very friendly dragon reading an enormous book about other friendly dragons')).toBe(
    'A very friendly dragon reading an enormous book about other…',
  );
});

test('shortening a title does not split an emoji', () => {
  expect(createTitle('🐉'.repeat(70))).toBe(`${'🐉'.repeat(59)}…`);
});

test('an emoji counts as one character', () => {
  expect(countCharacters('🐉é')).toBe(2);
});

test.each([
  [2, false],
  [3, true],
  [400, true],
  [401, false],
])('a prompt of %i characters between spaces has validity %s', (length, expectedValidity) => {
  expect(promptSchema.safeParse(`  ${'a'.repeat(length)} `).success).toBe(expectedValidity);
});
