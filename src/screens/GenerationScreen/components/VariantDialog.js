import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { StoredImage } from '../../../components/StoredImage';
import { theme } from '../../../constants/theme';

/** Shows one variant at full width, with arrows to the others. Resolves to the index of the chosen one. */
export function VariantDialog({ variants, initialIndex, aspectRatio, onResolve }) {
  const { t } = useTranslation('generation');
  const [index, setIndex] = useState(initialIndex);
  const maxWidth = useWindowDimensions().height * 0.62 * aspectRatio;
  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          variant="control"
          label={t('variants.previous')}
          isDisabled={!variants[index - 1]}
          onPress={() => setIndex(index - 1)}
        />
        <AppText variant="heading">
          {t('variants.position', { number: index + 1, variantCount: variants.length })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          variant="control"
          label={t('variants.next')}
          isDisabled={!variants[index + 1]}
          onPress={() => setIndex(index + 1)}
        />
      </View>
      <StoredImage
        path={variants[index].previewPath}
        contentFit="contain"
        style={[styles.image, { aspectRatio, maxWidth }]}
      />
      <Button label={t('variants.choose')} onPress={() => onResolve(index)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  image: {
    width: '100%',
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.card,
  },
});
