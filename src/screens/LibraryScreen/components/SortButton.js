import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { SelectionMark } from '../../../components/SelectionMark';
import { useActionMenu } from '../../../hooks/useActionMenu';

const SORT_OPTIONS = [
  { sortOrder: 'newest', icon: 'sparkles-outline', tint: 'yellow' },
  { sortOrder: 'oldest', icon: 'time-outline', tint: 'blue' },
  { sortOrder: 'alphabetical', icon: 'text', tint: 'green' },
];

/** Opens the choice of sort order. The button is filled while the order is not the default. */
export function SortButton({ value, onChange }) {
  const { t } = useTranslation('library');
  const openActionMenu = useActionMenu();
  const actions = SORT_OPTIONS.map(({ sortOrder, ...iconProps }) => ({
    ...iconProps,
    title: t(`sort.${sortOrder}`),
    role: 'radio',
    'aria-checked': sortOrder === value,
    accessory: <SelectionMark isSelected={sortOrder === value} />,
    onSelect: () => onChange(sortOrder),
  }));
  return (
    <IconButton
      icon="swap-vertical"
      variant={value === 'newest' ? 'card' : 'primary'}
      label={t('sort.title')}
      onPress={() => openActionMenu(t('sort.title'), actions)}
    />
  );
}
