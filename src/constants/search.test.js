import { filterByQuery } from './search';

const searchTitles = (query) => filterByQuery(['Zoë at the café', 'Moon rocket'], query, (title) => title);

test('search ignores case and accents', () => {
  expect(searchTitles('CAFE')).toEqual(['Zoë at the café']);
});

test('search matches words in any order', () => {
  expect(searchTitles(' rocket  moon ')).toEqual(['Moon rocket']);
});

test('a blank query matches everything', () => {
  expect(searchTitles('  ')).toHaveLength(2);
});
