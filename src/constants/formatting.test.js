import dayjs from 'dayjs';

import '../locales';
import { formatCopyTitle, formatList, formatRelativeDate } from './formatting';

test.each([
  [[], ''],
  [['Pip'], 'Pip'],
  [['Pip', 'Luna', 'Bo & Co'], 'Pip, Luna and Bo & Co'],
])('formatList joins %j', (texts, expectedText) => {
  expect(formatList(texts)).toBe(expectedText);
});

test.each([
  ['2026-03-12T10:05', 'Just now'],
  ['2026-03-12T09:55', '5 min ago'],
  ['2026-03-12T00:10', 'Today'],
  ['2026-03-11T23:50', 'Yesterday'],
  ['2026-03-09T12:00', 'Monday'],
  ['2026-01-02T12:00', 'Jan 2'],
  ['2025-12-24T12:00', 'Dec 24, 2025'],
])('formatRelativeDate shows %s as "%s"', (dateTime, expectedText) => {
  expect(formatRelativeDate(dateTime, dayjs('2026-03-12T10:00'))).toBe(expectedText);
});

test('the copy of a copy gets the next unused number', () => {
  expect(formatCopyTitle('Fox (2)', ['Fox', 'Fox (2)', 'Fox (3)'], 60)).toBe('Fox (4)');
});

test('a copy title is shortened without splitting an emoji', () => {
  expect(formatCopyTitle('🦊'.repeat(30), [], 30)).toBe(`${'🦊'.repeat(26)} (2)`);
});
