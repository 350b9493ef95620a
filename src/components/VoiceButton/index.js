import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';
import { useDialog } from '../../hooks/useDialog';
import { useErrorDialog } from '../../hooks/useErrorDialog';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { VoiceDialog } from './VoiceDialog';

/** Asks for the microphone and speech consent, records, and calls `onTranscript`. `startsRecording` does so on mount. */
export function VoiceButton({ startsRecording = false, onTranscript }) {
  const { t } = useTranslation('voice');
  const isOnline = useIsOnline();
  const openDialog = useDialog();
  const showError = useErrorDialog();
  const requestPermission = usePermissionRequest();

  const recordPrompt = useExclusiveCallback(async () => {
    if (!isOnline) {
      showError('offline');
      return;
    }
    for (const permissionName of ['microphone', 'speech']) {
      if ((await requestPermission(permissionName)) !== 'granted') return;
    }
    const transcript = await openDialog(VoiceDialog);
    if (transcript) onTranscript(transcript);
  });

  const recordOnMount = useEffectEvent(recordPrompt);
  useEffect(() => {
    if (startsRecording) recordOnMount();
  }, [startsRecording]);

  return (
    <PressableScale label={t('record')} onPress={recordPrompt} style={styles.button}>
      <Icon name="mic" size={24} color="accent" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 52,
    height: 52,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.tints.coral,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
