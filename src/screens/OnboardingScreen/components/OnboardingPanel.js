import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PictureFrame } from '../../../components/PictureFrame';
import { theme } from '../../../constants/theme';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';

function PanelIllustration({ panel: { key, icon, pictures, swatches }, size }) {
  const { t } = useTranslation('onboarding');
  return (
    <View style={[styles.illustration, { width: size, height: size }]}>
      {pictures.map((picture, index) => (
        <PictureFrame
          key={index}
          source={picture.source}
          size={picture.size * size}
          rotationDegrees={picture.rotationDegrees}
          style={[styles.picture, { left: picture.left * size, top: picture.top * size }]}
        />
      ))}
      <View style={[styles.pill, styles.bubble]}>
        <Icon name={icon} size={18} color="accent" />
        <AppText variant={size < 300 ? 'captionBold' : 'bodyBold'} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {t(`${key}.bubble`)}
        </AppText>
      </View>
      {swatches && (
        <View style={[styles.pill, styles.palette]}>
          {swatches.map((color) => (
            <View key={color} style={[styles.swatch, { width: size * 0.1, backgroundColor: color }]} />
          ))}
        </View>
      )}
    </View>
  );
}

/** One onboarding page: an illustration, a title and a sentence. It scrolls when large text overflows it. */
export function OnboardingPanel({ panel }) {
  const { t } = useTranslation('onboarding');
  const { width, height } = useWindowDimensions();
  const illustrationSize = Math.min(width - theme.gutter, height * (useIsCompactWindow() ? 0.41 : 0.48));
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <PanelIllustration panel={panel} size={illustrationSize} />
      <View style={styles.text}>
        <AppText variant="title" align="center">
          {t(`${panel.key}.title`)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`${panel.key}.message`)}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', height: '100%' },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  illustration: { alignItems: 'center' },
  picture: { position: 'absolute' },
  pill: {
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    ...theme.shadows.card,
  },
  bubble: { paddingHorizontal: 16, paddingVertical: 10 },
  palette: { position: 'absolute', right: '4%', bottom: '4%', padding: 9, ...theme.shadows.raised },
  swatch: { aspectRatio: 1, borderRadius: theme.radii.pill },
  text: { maxWidth: 420, paddingHorizontal: theme.gutter, gap: 10 },
});
