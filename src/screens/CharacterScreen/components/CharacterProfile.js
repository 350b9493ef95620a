import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CharacterPortrait } from '../../../components/CharacterPortrait';
import { PressableScale } from '../../../components/PressableScale';
import { TraitChip } from '../../../components/TraitChip';
import { theme } from '../../../constants/theme';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useIsWideWindow } from '../../../hooks/useIsWideWindow';

const PORTRAIT_HEIGHT_RATIOS = { compact: 0.22, regular: 0.27, wide: 0.36 };

function usePortraitSize() {
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const isWide = useIsWideWindow();
  if (isCompact) return height * PORTRAIT_HEIGHT_RATIOS.compact;
  return height * (isWide ? PORTRAIT_HEIGHT_RATIOS.wide : PORTRAIT_HEIGHT_RATIOS.regular);
}

/** A character's framed sheet and name, then `children` as its actions, then its traits and description. */
export function CharacterProfile({ character, onPressPortrait, children }) {
  const { t } = useTranslation('characters');
  const size = usePortraitSize();
  const { name, traits, description } = character;
  return (
    <View style={styles.profile}>
      <View style={styles.rotation}>
        <PressableScale label={t('profile.portrait', { name })} onPress={onPressPortrait} style={styles.frame}>
          <CharacterPortrait character={character} size={size} style={styles.portrait} />
        </PressableScale>
      </View>
      <AppText variant="title" align="center" style={styles.name}>
        {name}
      </AppText>
      {children}
      {traits.length > 0 && (
        <View style={styles.traits}>
          {traits.map((trait) => (
            <TraitChip key={trait} trait={trait} />
          ))}
        </View>
      )}
      {description !== '' && (
        <AppText color="textSecondary" align="center">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: 12 },
  rotation: { alignSelf: 'center', transform: [{ rotate: '-3deg' }] },
  frame: {
    padding: 7,
    borderRadius: theme.radii.sheet + 2,
    backgroundColor: theme.colors.card,
    ...theme.shadows.raised,
  },
  portrait: { borderRadius: theme.radii.card + 2 },
  name: { marginTop: 12 },
  traits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
