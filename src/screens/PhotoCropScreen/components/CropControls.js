import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { theme } from '../../../constants/theme';

const MAX_TILT_DEGREES = 20;
/** Below this window width, divided by the font scale, the layout names fit only without their icons. */
const MIN_WIDTH_FOR_ICONS = 310;
const LAYOUT_ICONS = { square: 'square-outline', portrait: 'document-outline', landscape: 'tablet-landscape-outline' };

/** The straighten slider, the rotate button and the page layouts. `crop` comes from `usePhotoCropState`. */
export function CropControls({ crop }) {
  const { t } = useTranslation('photo');
  const { width, fontScale } = useWindowDimensions();
  const layoutOptions = Object.entries(LAYOUT_ICONS).map(([value, icon]) => ({
    value,
    icon: width / fontScale >= MIN_WIDTH_FOR_ICONS ? icon : null,
    label: t(`prompt:pageLayout.${value}`),
  }));

  return (
    <>
      <View style={styles.row}>
        <View aria-hidden style={styles.tiltLabel}>
          <AppText variant="captionBold">{t('crop.straighten')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('crop.degrees', { degrees: crop.tiltDegrees })}
          </AppText>
        </View>
        {/* The slider ignores a value of 0, so its range is shifted to keep "Reset" working. */}
        <Slider
          accessibilityLabel={t('crop.straighten')}
          maximumValue={2 * MAX_TILT_DEGREES}
          step={1}
          value={crop.tiltDegrees + MAX_TILT_DEGREES}
          onValueChange={(value) => crop.setTiltDegrees(value - MAX_TILT_DEGREES)}
          minimumTrackTintColor={theme.colors.borderStrong}
          maximumTrackTintColor={theme.colors.borderStrong}
          thumbTintColor={theme.colors.text}
          style={styles.slider}
        />
        <IconButton icon="refresh" variant="control" label={t('crop.rotate')} onPress={crop.rotatePhoto} />
      </View>
      <SegmentedControl
        options={layoutOptions}
        value={crop.pageLayout}
        onChange={crop.setPageLayout}
        style={styles.layouts}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tiltLabel: { alignItems: 'center' },
  slider: { flex: 1, height: theme.minTouchSize },
  layouts: { marginBottom: 4 },
});
