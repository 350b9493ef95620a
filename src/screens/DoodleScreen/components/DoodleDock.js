import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ColoredSwitch } from '../../../components/ColoredSwitch';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { StylePicker } from '../../../components/StylePicker';
import { TextField } from '../../../components/TextField';
import { UsageLabel } from '../../../components/UsageLabel';
import { MAX_PROMPT_LENGTH } from '../../../constants/limits';
import { theme } from '../../../constants/theme';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { ToolPicker } from '../../../components/ToolPicker';

const TOOL_NAMES = ['pen', 'eraser'];

function SubmitButtons({ form: { submittingMode, submitSketch }, hasLines }) {
  const { t } = useTranslation('doodle');
  const getButtonProps = (conversionMode) => ({
    isBusy: submittingMode === conversionMode,
    isDisabled: !hasLines,
    onPress: () => submitSketch(conversionMode),
    style: styles.button,
  });
  return (
    <View style={styles.buttons}>
      <View style={styles.buttonColumn}>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('keepLinesCaption')}
        </AppText>
        <Button label={t('keepLines')} variant="secondary" {...getButtonProps('scan')} />
      </View>
      <View style={styles.buttonColumn}>
        <UsageLabel />
        <Button label={t('refine')} icon="sparkles" {...getButtonProps('illustrate')} />
      </View>
    </View>
  );
}

/** The tools, the hint, the options and both ways to send the sketch. */
export function DoodleDock({ form, hasLines, toolName, onSelectTool, onClear }) {
  const { t } = useTranslation('doodle');
  const isCompact = useIsCompactWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const styleName = t(`prompt:style.${form.style}`);
  // A short window needs its height for the pad, so the switch moves into the sheet.
  const coloredSwitch = (
    <ColoredSwitch value={form.isColored} onChange={(isColored) => form.updateDraft({ isColored })} />
  );

  return (
    <>
      <View style={styles.tools}>
        <ToolPicker
          toolNames={TOOL_NAMES}
          selectedName={toolName}
          color={theme.colors.progress}
          height={isCompact ? 44 : 56}
          onSelect={onSelectTool}
          style={styles.toolPicker}
        />
        <IconButton
          icon="trash-outline"
          variant="control"
          label={t('clear')}
          isDisabled={!hasLines}
          onPress={onClear}
        />
        <Chip
          label={styleName}
          accessibilityLabel={t('options', { style: styleName })}
          icon="options-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <TextField
        control={form.control}
        name="hint"
        label={t('hint')}
        isLabelHidden
        placeholder={t('hintPlaceholder')}
        maxLength={MAX_PROMPT_LENGTH}
        returnKeyType="done"
      />
      {!isCompact && coloredSwitch}
      <SubmitButtons form={form} hasLines={hasLines} />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <StylePicker value={form.style} onChange={(style) => form.updateDraft({ style })} />
        {isCompact && coloredSwitch}
        <Button label={t('common:done')} onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  toolPicker: { width: 112, marginRight: 'auto' },
  buttons: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  buttonColumn: { flex: 1, gap: 4 },
  button: { paddingHorizontal: 8 },
});
