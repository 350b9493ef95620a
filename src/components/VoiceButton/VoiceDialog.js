import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../constants/errorStates';
import { MAX_RECORDING_DURATION_MS } from '../../constants/limits';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LevelMeter } from './LevelMeter';
import { useSpeechCapture } from './useSpeechCapture';

function Recorder({ onResult }) {
  const { t } = useTranslation('voice');
  const { samples, isTranscribing, stopRecording } = useSpeechCapture(onResult);
  const remainingSeconds = Math.ceil((MAX_RECORDING_DURATION_MS - (samples.at(-1)?.elapsedMs ?? 0)) / 1000);
  const stage = isTranscribing ? 'transcribing' : 'recording';
  return (
    <>
      <EmptyState
        illustration={isTranscribing ? 'speech' : 'microphone'}
        illustrationHeightRatio={0.17}
        title={t(`${stage}.title`)}
        message={t(`${stage}.message`)}
      />
      <LevelMeter samples={samples} isActive={!isTranscribing} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`${stage}.caption`, { count: remainingSeconds })}
      </AppText>
      <Button label={t('stop')} icon="stop" isBusy={isTranscribing} onPress={stopRecording} />
    </>
  );
}

/** Records an idea and resolves to its transcript. */
export function VoiceDialog({ onResolve }) {
  const { t } = useTranslation('voice');
  const [errorCode, setErrorCode] = useState(null);
  const handleResult = (result) => (result.transcript ? onResolve(result.transcript) : setErrorCode(result.errorCode));
  return (
    <>
      {errorCode ? (
        <>
          <EmptyState {...describeError(t, errorCode)} />
          <Button label={t('recordAgain')} icon="mic" onPress={() => setErrorCode(null)} />
        </>
      ) : (
        <Recorder onResult={handleResult} />
      )}
      <Button label={t('typeInstead')} variant="plain" onPress={() => onResolve(null)} />
    </>
  );
}
