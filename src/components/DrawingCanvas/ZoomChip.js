import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

/** Shows the zoom, and refits the page when pressed. */
export function ZoomChip({ zoom, insets: { right, bottom }, onPress }) {
  const { t } = useTranslation('studio');
  return (
    <PressableScale label={t('fitPage')} onPress={onPress} style={[styles.chip, { right, bottom }]}>
      <Icon name="scan" size={16} color="textInverse" />
      <AppText variant="label" color="textInverse">
        {t('zoomLevel', { zoom: Number(zoom.toFixed(1)) })}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    minHeight: theme.minTouchSize,
    marginRight: 6,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: theme.colors.card,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
