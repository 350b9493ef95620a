import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';

/** A title above the user's prompt, if there is one. */
export function GenerationHeading({ title, prompt }) {
  const { t } = useTranslation('generation');
  return (
    <View style={styles.heading}>
      <AppText variant="title" align="center" aria-live="polite">
        {title}
      </AppText>
      {prompt ? (
        <AppText color="textSecondary" align="center" numberOfLines={2}>
          {t('quotedPrompt', { prompt })}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignSelf: 'stretch', gap: 2 } });
