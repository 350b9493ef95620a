import dayjs from 'dayjs';
import { t } from 'i18next';

import { countCharacters } from './validation';

/** Joins `texts` as "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(texts) {
  if (texts.length < 2) return texts.join('');
  return t('library:list.format', { first: texts.slice(0, -1).join(t('library:list.separator')), last: texts.at(-1) });
}

/** Formats a past time as "Just now", "5 min ago", "Today", "Yesterday", a weekday or a date. */
export function formatRelativeDate(dateTime, now = dayjs()) {
  const date = dayjs(dateTime);
  const minuteCount = now.diff(date, 'minute');
  const dayCount = now.startOf('day').diff(date.startOf('day'), 'day');
  if (minuteCount < 1) return t('library:date.now');
  if (minuteCount < 60) return t('library:date.minutes', { minuteCount });
  if (dayCount === 0) return t('library:date.today');
  if (dayCount === 1) return t('library:date.yesterday');
  if (dayCount < 7) return date.format('dddd');
  return date.format(date.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** Returns the first of "Title (2)", "Title (3)"... that is not in `usedTitles`, shortening `title` to fit `maxLength`. */
export function formatCopyTitle(title, usedTitles, maxLength) {
  const baseCharacters = Array.from(title.replace(/ \(\d{1,3}\)$/, ''));
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const baseTitle = baseCharacters.slice(0, maxLength - countCharacters(suffix)).join('');
    const copyTitle = `${baseTitle.trimEnd()}${suffix}`;
    if (!usedTitles.includes(copyTitle)) return copyTitle;
  }
}
