import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useGenerationNavigation } from '../useGenerationNavigation';
import { useGenerationProgress } from '../useGenerationProgress';
import { GenerationError } from './GenerationError';
import { GenerationHeading } from './GenerationHeading';
import { TracingAnimation } from './TracingAnimation';

/** A generation that has not succeeded yet: its progress, or the error that stopped it. */
export function GenerationProgress({ generation }) {
  const { t } = useTranslation('generation');
  const { errorCode, uploadProgress, retryGeneration } = useGenerationProgress(generation);
  const { closeGeneration } = useGenerationNavigation(generation);
  if (errorCode) return <GenerationError generation={generation} errorCode={errorCode} onRetry={retryGeneration} />;

  const isUploading = generation.status === 'unsent' && generation.inputImagePath !== null;
  const waitingStage = generation.status === 'running' ? 'running' : 'queued';
  const title = t(`progress.${isUploading ? 'uploading' : waitingStage}`);
  return (
    <Screen
      header={<ScreenHeader isModal onBack={closeGeneration} />}
      contentStyle={styles.content}
      footer={
        <>
          <AppText variant="caption" color="textSecondary" align="center">
            {t('progress.hint')}
          </AppText>
          <Button label={t('progress.leave')} variant="secondary" onPress={closeGeneration} />
        </>
      }
    >
      <TracingAnimation />
      <GenerationHeading title={title} prompt={generation.request.prompt} />
      {isUploading && <ProgressBar progress={uploadProgress} label={title} style={styles.progressBar} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 28 },
  progressBar: { width: 220 },
});
