import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { ColoredSwitch } from '../../components/ColoredSwitch';
import { PageLayoutPicker } from '../../components/PageLayoutPicker';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StylePicker } from '../../components/StylePicker';
import { TextField } from '../../components/TextField';
import { UsageLabel } from '../../components/UsageLabel';
import { VoiceButton } from '../../components/VoiceButton';
import { MAX_PROMPT_LENGTH } from '../../constants/limits';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { IdeaChips } from './components/IdeaChips';
import { usePromptForm } from './usePromptForm';

/** Takes a typed or spoken idea, with its style and page layout. */
export function PromptScreen({ route }) {
  const { t } = useTranslation('prompt');
  const { control, prompt, options, setPrompt, appendTranscript, updateOptions, submitPrompt } = usePromptForm();
  const { width, height } = useWindowDimensions();
  const isPortraitTablet = useIsWideWindow() && height > width;

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      contentStyle={isPortraitTablet && styles.tallContent}
      footer={
        <>
          <UsageLabel />
          <Button label={t('generate')} icon="sparkles" onPress={submitPrompt} />
        </>
      }
    >
      <View style={styles.idea}>
        <TextField
          control={control}
          name="prompt"
          label={t('label')}
          isLabelHidden
          placeholder={t('placeholder')}
          maxLength={MAX_PROMPT_LENGTH}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          inputStyle={[styles.input, isPortraitTablet && styles.tallInput]}
          accessory={<VoiceButton startsRecording={route.params?.startsRecording} onTranscript={appendTranscript} />}
        />
        <IdeaChips prompt={prompt} onChange={setPrompt} />
      </View>
      <StylePicker value={options.style} onChange={(style) => updateOptions({ style })} />
      <PageLayoutPicker value={options.pageLayout} onChange={(pageLayout) => updateOptions({ pageLayout })} />
      <ColoredSwitch value={options.isColored} onChange={(isColored) => updateOptions({ isColored })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  idea: { gap: 10 },
  input: { minHeight: 88, fontSize: 22 },
  tallContent: { justifyContent: 'center', gap: 32 },
  tallInput: { minHeight: 160, fontSize: 28 },
});
