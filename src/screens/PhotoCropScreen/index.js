import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter, ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { theme } from '../../constants/theme';
import { selectDraftPhoto } from '../../store/photoDraftSlice';
import { CropControls } from './components/CropControls';
import { CropStage } from './components/CropStage';
import { usePhotoCropState } from './usePhotoCropState';

function CropEditor({ photo }) {
  const { t } = useTranslation('photo');
  const crop = usePhotoCropState(photo);
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const measureStage = ({ nativeEvent: { layout } }) => setStageSize({ width: layout.width, height: layout.height });

  return (
    <ScreenFrame>
      <ScreenHeader
        title={t('crop.title')}
        accessory={<IconButton icon="arrow-undo" label={t('crop.reset')} onPress={crop.resetCrop} />}
      />
      <View testID="crop-area" onLayout={measureStage} style={styles.area}>
        {stageSize.height > 0 && (
          <CropStage
            photo={photo}
            viewport={crop.viewport}
            aspectRatio={crop.aspectRatio}
            rotationDegrees={crop.rotationDegrees}
            stageSize={stageSize}
          />
        )}
      </View>
      <ScreenFooter>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('crop.hint')}
        </AppText>
        <CropControls crop={crop} />
        <Button label={t('crop.confirm')} icon="checkmark" isBusy={crop.isSaving} onPress={crop.saveCrop} />
      </ScreenFooter>
    </ScreenFrame>
  );
}

/** The second step of photo to art: frames the draft's photo as a square or A4 page. */
export function PhotoCropScreen() {
  const photo = useSelector(selectDraftPhoto);
  // Picking a variant ends the draft while this screen is still in the stack.
  return photo ? <CropEditor key={photo.path} photo={photo} /> : <ScreenFrame />;
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    marginHorizontal: 8,
    overflow: 'hidden',
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.text,
  },
});
