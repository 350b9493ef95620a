import { hashKey } from '@tanstack/react-query';
import { t } from 'i18next';

import { MAX_CHARACTER_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';

// A page never changes, so it needs no comparison.
const IGNORED_KEYS = ['createdAt', 'updatedAt', 'page'];

/** Returns whether two versions of a record hold the same work, whenever each was saved. */
export const isSameContent = (first, second) =>
  Object.keys(first)
    .filter((key) => !IGNORED_KEYS.includes(key))
    .every((key) => hashKey([first[key]]) === hashKey([second[key]]));

function appendCopySuffix(text, maxLength) {
  const suffix = t('account:sync.copySuffix');
  return [...Array.from(text).slice(0, maxLength - suffix.length), suffix].join('');
}

/** Returns `content` under a title or name that tells it from the version that it conflicts with. */
export const labelAsCopy = (content) =>
  'title' in content
    ? { ...content, title: appendCopySuffix(content.title, MAX_TITLE_LENGTH) }
    : { ...content, name: appendCopySuffix(content.name, MAX_CHARACTER_NAME_LENGTH) };
