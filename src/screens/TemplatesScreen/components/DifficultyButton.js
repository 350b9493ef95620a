import { useTranslation } from 'react-i18next';

import { MenuDialog } from '../../../components/dialogs/MenuDialog';
import { IconButton } from '../../../components/IconButton';
import { SelectionMark } from '../../../components/SelectionMark';
import { useDialog } from '../../../hooks/useDialog';

const OPTION_ICONS = {
  any: { icon: 'apps-outline', tint: 'blue' },
  easy: { icon: 'happy-outline', tint: 'green' },
  medium: { icon: 'shapes-outline', tint: 'yellow' },
  detailed: { icon: 'flower-outline', tint: 'violet' },
};

/** Opens the difficulty filter. The button is filled while a filter is active. */
export function DifficultyButton({ value, onChange }) {
  const { t } = useTranslation('templates');
  const openDialog = useDialog();

  async function chooseDifficulty() {
    const options = Object.entries(OPTION_ICONS).map(([difficulty, iconProps]) => ({
      ...iconProps,
      value: difficulty,
      title: t(`difficulty.${difficulty}`),
      description: t(`difficultyHint.${difficulty}`),
      role: 'radio',
      'aria-checked': difficulty === value,
      accessory: <SelectionMark isSelected={difficulty === value} />,
    }));
    onChange((await openDialog(MenuDialog, { title: t('difficulty.title'), options })) ?? value);
  }

  return (
    <IconButton
      icon="options-outline"
      variant={value === 'any' ? 'card' : 'primary'}
      label={t('difficulty.title')}
      onPress={chooseDifficulty}
    />
  );
}
