import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PictureFrame } from '../../../components/PictureFrame';
import { PHOTO_MODE_EXAMPLES } from '../../../constants/illustrations';
import { theme } from '../../../constants/theme';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';

const ARROW_SIZE = 40;

/** A photo beside its page, with a headline for the generation `kind`. `isSmall` leaves room for a draft. */
export function PhotoIntroduction({ kind, isSmall }) {
  const { t } = useTranslation('photo');
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const size = Math.min(width * 0.41, height * (isCompact || isSmall ? 0.13 : 0.22));
  const { before, after } = PHOTO_MODE_EXAMPLES.illustrate;

  return (
    <View style={styles.introduction}>
      <View style={[styles.pictures, { marginBottom: size * 0.12 }]}>
        <PictureFrame source={before} size={size} rotationDegrees={-6} />
        <View style={styles.arrow}>
          <Icon name="arrow-forward" />
        </View>
        <PictureFrame source={after} size={size} rotationDegrees={5} />
      </View>
      <AppText variant={isCompact ? 'heading' : 'subtitle'} align="center">
        {t('source.headline', { context: kind })}
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary" align="center">
        {t('source.message', { context: kind })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2 },
  pictures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  arrow: {
    zIndex: 1,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    marginHorizontal: -14,
    borderWidth: 3,
    borderColor: theme.colors.card,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.pro,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
