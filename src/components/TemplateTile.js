import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { useIsPro } from '../hooks/useIsPro';
import { PressableScale } from './PressableScale';
import { ProBadge } from './ProBadge';
import { Skeleton } from './Skeleton';
import { TemplateImage } from './TemplateImage';

/** A template's preview with its lock badge, above `children`. It pulses until the promise of `onPress` settles. */
export function TemplateTile({ template, width, onPress, children, ...pressableProps }) {
  const { t } = useTranslation('templates');
  const isLocked = !useIsPro() && template.isPro;
  const [isBusy, setIsBusy] = useState(false);
  const name = t('cardLabel', { title: template.title, difficulty: t(`difficulty.${template.difficulty}`) });

  async function handlePress() {
    setIsBusy(true);
    await onPress(template);
    setIsBusy(false);
  }

  return (
    <PressableScale
      label={isLocked ? t('common:proFeature', { name }) : name}
      onPress={handlePress}
      style={[styles.tile, { width }]}
      {...pressableProps}
    >
      <View style={styles.content}>
        <TemplateImage template={template} style={[styles.image, { height: width }]} />
        {children}
      </View>
      {isLocked && <ProBadge style={styles.badge} />}
      {isBusy && <Skeleton style={styles.busyOverlay} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: theme.radii.card, backgroundColor: theme.colors.card, ...theme.shadows.card },
  content: { borderRadius: theme.radii.card, overflow: 'hidden' },
  image: { backgroundColor: theme.colors.control },
  badge: { position: 'absolute', top: 8, right: 8 },
  busyOverlay: { position: 'absolute', inset: 0, backgroundColor: `${theme.colors.card}99` },
});
