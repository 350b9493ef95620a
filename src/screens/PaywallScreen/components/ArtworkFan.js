import { StyleSheet, View } from 'react-native';

import { PictureFrame } from '../../../components/PictureFrame';
import { PHOTO_MODE_EXAMPLES, SAMPLE_ART } from '../../../constants/illustrations';

const SIDE_SCALE = 0.8;
const DEFAULT_PICTURES = [SAMPLE_ART.fox.colored, SAMPLE_ART.rocket.colored, SAMPLE_ART.mandala.colored];
const { illustrate, trace } = PHOTO_MODE_EXAMPLES;
const PHOTO_PICTURES = [trace.after, illustrate.before, illustrate.after];

/** Three overlapping pictures that show `feature`. `size` is the edge of the middle one. */
export function ArtworkFan({ feature, size }) {
  const [leftSource, middleSource, rightSource] = feature === 'photo' ? PHOTO_PICTURES : DEFAULT_PICTURES;
  const sideProps = { size: size * SIDE_SCALE, style: { marginHorizontal: -size * 0.14, marginTop: size * 0.2 } };

  return (
    <View style={styles.fan}>
      <PictureFrame source={leftSource} rotationDegrees={-11} {...sideProps} />
      <PictureFrame source={middleSource} size={size} style={styles.front} />
      <PictureFrame source={rightSource} rotationDegrees={11} {...sideProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { paddingBottom: 8, flexDirection: 'row', justifyContent: 'center' },
  front: { zIndex: 1 },
});
