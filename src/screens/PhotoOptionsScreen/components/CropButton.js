import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { StoredImage } from '../../../components/StoredImage';
import { theme } from '../../../constants/theme';

/** A thumbnail of the cropped photo at `path` that returns to the crop screen. */
export function CropButton({ path, onPress }) {
  const { t } = useTranslation('photo');

  return (
    <PressableScale label={t('options.editCrop')} onPress={onPress}>
      <StoredImage path={path} style={styles.thumbnail} />
      <View style={styles.badge}>
        <Icon name="crop" size={13} color="textInverse" />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 50, height: 50, borderRadius: theme.radii.tile },
  badge: {
    position: 'absolute',
    bottom: -4,
    left: -8,
    width: 26,
    height: 26,
    borderWidth: 2,
    borderColor: theme.colors.background,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
