import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { StoredImage } from '../../../components/StoredImage';
import { clampCrop, fitAspectRatio, getCropSize } from '../../../engine/photo/cropGeometry';
import { useCropGesture } from '../useCropGesture';
import { CropFrame } from './CropFrame';

const FRAME_MARGIN = 18;
const TRANSITION = { duration: 200 };
const ZOOM_ACTION_FACTORS = { increment: 1.25, decrement: 0.8 };
const PAN_ACTION_OFFSETS = {
  moveLeft: { x: -0.1, y: 0 },
  moveRight: { x: 0.1, y: 0 },
  moveUp: { x: 0, y: -0.1 },
  moveDown: { x: 0, y: 0.1 },
};
const ACTION_NAMES = Object.keys({ ...ZOOM_ACTION_FACTORS, ...PAN_ACTION_OFFSETS });

/** The photo behind the crop frame, filling a parent of `stageSize`. A screen reader moves it through actions. */
export function CropStage({ photo, viewport, aspectRatio, rotationDegrees, stageSize }) {
  const { t } = useTranslation('photo');
  const frameArea = { width: stageSize.width - 2 * FRAME_MARGIN, height: stageSize.height - 2 * FRAME_MARGIN };
  const frameWidth = fitAspectRatio(frameArea, aspectRatio).width;
  const { gesture, panPhoto, zoomPhoto } = useCropGesture({
    photo,
    viewport,
    aspectRatio,
    rotationDegrees,
    stageSize,
    frameWidth,
  });

  const imageSize = fitAspectRatio(stageSize, photo.width / photo.height);
  const layoutScale = imageSize.width / photo.width;
  const animatedAspectRatio = useDerivedValue(() => withTiming(aspectRatio, TRANSITION));
  const animatedRotation = useDerivedValue(() => withTiming(rotationDegrees, TRANSITION));

  const frameStyle = useAnimatedStyle(() => fitAspectRatio(frameArea, animatedAspectRatio.get()));
  const imageStyle = useAnimatedStyle(() => {
    const crop = clampCrop(photo, {
      ...viewport.get(),
      aspectRatio: animatedAspectRatio.get(),
      rotationDegrees: animatedRotation.get(),
    });
    const displayScale = fitAspectRatio(frameArea, crop.aspectRatio).width / getCropSize(photo, crop).width;
    return {
      transform: [
        { scale: displayScale / layoutScale },
        { rotate: `${crop.rotationDegrees}deg` },
        { translateX: -crop.centerX * layoutScale },
        { translateY: -crop.centerY * layoutScale },
      ],
    };
  });

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName in PAN_ACTION_OFFSETS) panPhoto(PAN_ACTION_OFFSETS[actionName]);
    else zoomPhoto(ZOOM_ACTION_FACTORS[actionName], { x: 0, y: 0 });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('crop.stage')}
        accessibilityActions={ACTION_NAMES.map((name) => ({ name, label: t(`crop.actions.${name}`) }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.stage}
      >
        <Animated.View style={[imageSize, imageStyle]}>
          <StoredImage path={photo.path} allowDownscaling={false} cachePolicy="none" style={styles.image} />
        </Animated.View>
        <CropFrame sizeStyle={frameStyle} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  image: { flex: 1 },
});
