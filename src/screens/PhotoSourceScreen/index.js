import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DraftCard } from './components/DraftCard';
import { PhotoIntroduction } from './components/PhotoIntroduction';
import { PhotoTips } from './components/PhotoTips';
import { usePhotoSourceState } from './usePhotoSourceState';

const SOURCE_BUTTONS = [
  { source: 'photos', icon: 'images', variant: 'primary' },
  { source: 'camera', icon: 'camera', variant: 'secondary' },
];

/**
 * The first step of photo to art: tips, then the library or the camera. The optional `route.params.generation` overrides
 * options of `startGeneration`, and is passed on through the later steps.
 */
export function PhotoSourceScreen({ route }) {
  const { t } = useTranslation('photo');
  const { busySource, draftPath, pickPhoto, resumeDraft, discardDraft } = usePhotoSourceState();

  const buttons = SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
    <Button
      key={source}
      label={t(source === busySource ? 'source.importing' : `source.${source}`)}
      isBusy={source === busySource}
      isDisabled={busySource !== null && source !== busySource}
      onPress={() => pickPhoto(source)}
      {...buttonProps}
    />
  ));

  return (
    <Screen header={<ScreenHeader title={t('source.title')} />} footer={buttons} contentStyle={styles.content}>
      <PhotoIntroduction kind={route.params?.generation?.request?.kind} isSmall={Boolean(draftPath)} />
      {draftPath && <DraftCard path={draftPath} onResume={resumeDraft} onDiscard={discardDraft} />}
      <PhotoTips />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
