import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { useIsWideWindow } from '../../../hooks/useIsWideWindow';

const pickRandomItem = (items) => items[Math.floor(Math.random() * items.length)];

const WrappingChips = ({ children }) => <View style={styles.wrappingChips}>{children}</View>;

/** Suggested prompts. When one replaces the user's own text, a further chip restores that text. */
export function IdeaChips({ prompt, onChange }) {
  const { t } = useTranslation('prompt');
  const [lastSuggestion, setLastSuggestion] = useState(null);
  const [replacedText, setReplacedText] = useState('');
  const Container = useIsWideWindow() ? WrappingChips : ChipRow;
  const getList = (key) => t(key, { returnObjects: true });

  function applySuggestion(suggestion) {
    if (prompt !== lastSuggestion) setReplacedText(prompt.trim());
    setLastSuggestion(suggestion);
    onChange(suggestion);
  }

  function applyRandomSuggestion() {
    const subject = pickRandomItem(getList('randomIdea.subjects'));
    const activity = pickRandomItem(getList('randomIdea.activities'));
    applySuggestion(t('randomIdea.format', { subject, activity }));
  }

  return (
    <Container>
      <Chip label={t('surpriseMe')} icon="dice" onPress={applyRandomSuggestion} />
      {replacedText !== '' && prompt === lastSuggestion && (
        <Chip label={t('restorePrompt')} icon="arrow-undo" onPress={() => onChange(replacedText)} />
      )}
      {getList('ideas').map((idea) => (
        <Chip key={idea} label={idea} onPress={() => applySuggestion(idea)} />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({ wrappingChips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
