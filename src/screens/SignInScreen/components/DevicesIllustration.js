import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { SAMPLE_ART } from '../../../constants/illustrations';
import { theme } from '../../../constants/theme';

function DeviceFrame({ pictures, style }) {
  return (
    <View style={[styles.device, style]}>
      {pictures.map((picture, index) => (
        <Image key={index} source={picture.colored} alt="" style={styles.picture} />
      ))}
    </View>
  );
}

/** A tablet and a phone with colored pages, `height` points tall. */
export function DevicesIllustration({ height }) {
  const frameStyle = { borderWidth: height * 0.025, borderRadius: height * 0.1, padding: height * 0.025 };
  return (
    <View aria-hidden style={[styles.container, { height, width: height * 1.4 }]}>
      <DeviceFrame pictures={[SAMPLE_ART.dragon]} style={[frameStyle, styles.tablet]} />
      <DeviceFrame pictures={[SAMPLE_ART.dragon, SAMPLE_ART.whale]} style={[frameStyle, styles.phone]} />
      <View style={[styles.badge, { borderWidth: height * 0.02 }]}>
        <Icon name="cloud-done" size={height * 0.14} color="textInverse" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  device: {
    position: 'absolute',
    gap: 4,
    borderColor: theme.colors.text,
    backgroundColor: theme.colors.card,
    ...theme.shadows.raised,
  },
  tablet: { left: '4%', top: '4%', width: '60%', height: '84%', transform: [{ rotate: '-5deg' }] },
  phone: { right: '5%', top: '19%', width: '29%', height: '70%', transform: [{ rotate: '7deg' }] },
  picture: { flex: 1, borderRadius: 8 },
  badge: {
    position: 'absolute',
    left: '55%',
    top: 0,
    height: '27%',
    aspectRatio: 1,
    borderRadius: theme.radii.pill,
    borderColor: theme.colors.card,
    backgroundColor: theme.colors.success,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
