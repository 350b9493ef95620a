import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ColoredSwitch } from '../../components/ColoredSwitch';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StylePicker } from '../../components/StylePicker';
import { UsageLabel } from '../../components/UsageLabel';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CropButton } from './components/CropButton';
import { ModePicker } from './components/ModePicker';
import { usePhotoOptionsState } from './usePhotoOptionsState';

const MIN_RECOMMENDED_EDGE_PX = 320;

/** The last step of photo to art: the conversion mode, the style and Generate. */
export function PhotoOptionsScreen({ navigation, route }) {
  const { t } = useTranslation('photo');
  const isOnline = useIsOnline();
  const options = usePhotoOptionsState(route.params?.generation);
  const { croppedPhoto, updateDraft } = options;

  // Picking a variant ends the draft while this screen is still in the stack.
  if (!croppedPhoto) return <ScreenFrame />;

  const { path, width, height } = croppedPhoto;
  const editCrop = () => navigation.popTo('PhotoCrop', route.params);
  return (
    <Screen
      header={<ScreenHeader title={t('options.title')} accessory={<CropButton path={path} onPress={editCrop} />} />}
      footer={
        <>
          {isOnline ? <UsageLabel /> : <Notice icon="cloud-offline-outline" message={t('options.offline')} />}
          <Button label={t('options.generate')} icon="sparkles" onPress={options.generatePages} />
        </>
      }
    >
      {Math.min(width, height) < MIN_RECOMMENDED_EDGE_PX && (
        <Notice icon="alert-circle-outline" message={t('options.lowResolution')} />
      )}
      {options.canChooseMode && (
        <ModePicker value={options.conversionMode} onChange={(conversionMode) => updateDraft({ conversionMode })} />
      )}
      {options.conversionMode === 'illustrate' && (
        <StylePicker value={options.style} onChange={(style) => updateDraft({ style })} />
      )}
      <ColoredSwitch value={options.isColored} onChange={(isColored) => updateDraft({ isColored })} />
    </Screen>
  );
}
