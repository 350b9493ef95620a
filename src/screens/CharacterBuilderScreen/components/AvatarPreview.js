import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { formatList } from '../../../constants/formatting';
import { theme } from '../../../constants/theme';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { Avatar } from './Avatar';

const BOUNCE_SPRING = { damping: 8, stiffness: 240, mass: 0.7 };

function getSpeech(t, stepKey, { name, traits }) {
  if (stepKey === 'name' && name.trim() !== '') return t('builder.greeting', { name: name.trim() });
  if (stepKey === 'traits' && traits.length > 0) {
    return t('builder.traitsSentence', { traits: formatList(traits).toLowerCase() });
  }
  return t(`builder.steps.${stepKey}.speech`);
}

/** The character so far, with a speech bubble. It bounces at each choice. */
export function AvatarPreview({ draft, stepKey }) {
  const { t } = useTranslation('characters');
  const isCompact = useIsCompactWindow();
  const size = useWindowDimensions().height * (isCompact ? 0.19 : 0.225);
  const bounce = useSharedValue(0);
  const bounceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - 0.1 * bounce.get() }, { rotate: `${-4 * bounce.get()}deg` }],
  }));
  const choiceKey = [stepKey, draft.species, ...draft.accessories, ...draft.traits].join();

  useEffect(() => {
    bounce.set(withSequence(withTiming(1, { duration: 110 }), withSpring(0, BOUNCE_SPRING)));
  }, [bounce, choiceKey]);

  return (
    <View style={styles.preview}>
      <View style={{ width: size, height: size }}>
        <View style={styles.backdrop} />
        <Animated.View style={[StyleSheet.absoluteFill, bounceStyle]}>
          <Avatar species={draft.species} accessories={draft.accessories} />
        </Animated.View>
      </View>
      <View style={styles.speech}>
        <View style={styles.bubble}>
          <AppText variant="bodyBold" aria-live="polite" numberOfLines={isCompact ? 4 : 7}>
            {getSpeech(t, stepKey, draft)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  backdrop: { flex: 1, borderRadius: theme.radii.pill, backgroundColor: theme.colors.card, opacity: 0.65 },
  speech: { flex: 1, maxWidth: 200, alignItems: 'flex-start' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: theme.radii.card,
    borderBottomLeftRadius: 3,
    backgroundColor: theme.colors.card,
    ...theme.shadows.card,
  },
});
