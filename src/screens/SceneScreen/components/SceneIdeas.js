import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { formatList } from '../../../constants/formatting';
import { theme } from '../../../constants/theme';

const IDEAS = [
  { key: 'space', icon: 'rocket', tint: 'violet' },
  { key: 'sea', icon: 'boat', tint: 'blue' },
  { key: 'forest', icon: 'leaf', tint: 'green' },
  { key: 'party', icon: 'balloon', tint: 'coral' },
  { key: 'snow', icon: 'snow', tint: 'blue' },
  { key: 'bedtime', icon: 'moon', tint: 'yellow' },
];

/** Suggested sentences about `characters`. One replaces the previous suggestion and keeps the user's own words. */
export function SceneIdeas({ control, characters }) {
  const { t } = useTranslation('stories');
  const { value: caption, onChange } = useController({ control, name: 'caption' }).field;
  const [lastSuggestion, setLastSuggestion] = useState('');
  const subject = formatList(characters.map(({ name }) => name)) || t('scene.defaultSubject');

  function applySuggestion(key) {
    const suggestion = t(`scene.ideas.${key}.text`, { subject });
    setLastSuggestion(suggestion);
    onChange(`${caption.replace(lastSuggestion, '').trim()} ${suggestion}`.trim());
  }

  return (
    <ChipRow>
      {IDEAS.map(({ key, icon, tint }) => (
        <Chip
          key={key}
          label={t(`scene.ideas.${key}.label`)}
          icon={icon}
          onPress={() => applySuggestion(key)}
          style={{ backgroundColor: theme.tints[tint] }}
        />
      ))}
    </ChipRow>
  );
}
