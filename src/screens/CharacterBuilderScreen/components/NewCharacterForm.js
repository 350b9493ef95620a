import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TintBackground } from '../../../components/TintBackground';
import { UsageLabel } from '../../../components/UsageLabel';
import { theme } from '../../../constants/theme';
import { STEPS, useBuilderForm } from '../useBuilderForm';
import { AppearanceStep } from './AppearanceStep';
import { AvatarPreview } from './AvatarPreview';
import { NameStep } from './NameStep';
import { SpeciesStep } from './SpeciesStep';
import { TraitPicker } from './TraitPicker';

const STEP_COMPONENTS = { species: SpeciesStep, appearance: AppearanceStep, traits: TraitPicker, name: NameStep };

function StepIndicator({ stepIndex }) {
  const { t } = useTranslation('characters');
  const label = t('builder.position', { stepNumber: stepIndex + 1, stepCount: STEPS.length });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {STEPS.map(({ key }, index) => (
        <View key={key} style={[styles.dot, index > stepIndex && styles.futureDot]} />
      ))}
    </View>
  );
}

/** The four steps that make a character: species, appearance, traits and name. */
export function NewCharacterForm({ storyId }) {
  const { t } = useTranslation('characters');
  const form = useBuilderForm(storyId);
  const { control, draft, stepIndex } = form;
  const step = STEPS[stepIndex];
  const StepComponent = STEP_COMPONENTS[step.key];
  const usesPhoto = draft.species === 'photo';

  const footer =
    stepIndex < STEPS.length - 1 ? (
      <Button label={t('builder.next')} onPress={form.showNextStep} />
    ) : (
      <View>
        <UsageLabel style={styles.usage} />
        <Button
          label={t(usesPhoto ? 'builder.choosePhoto' : 'builder.draw')}
          icon={usesPhoto ? 'camera' : 'sparkles'}
          onPress={form.drawCharacter}
        />
        <Button label={t('builder.saveWithoutSheet')} variant="plain" onPress={form.saveWithoutSheet} />
      </View>
    );

  return (
    // The key scrolls each step to its top.
    <Screen
      key={step.key}
      background={<TintBackground color={theme.tints[step.tint]} />}
      header={
        <ScreenHeader
          title={t('builder.title')}
          accessory={<StepIndicator stepIndex={stepIndex} />}
          onBack={form.showPreviousStep}
        />
      }
      footer={footer}
      contentStyle={styles.content}
    >
      <AvatarPreview draft={draft} stepKey={step.key} />
      <AppText variant="subtitle">{t(`builder.steps.${step.key}.title`)}</AppText>
      <StepComponent control={control} species={draft.species} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  usage: { paddingBottom: 8 },
  dots: { flexDirection: 'row', gap: 4 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: theme.colors.text },
  futureDot: { opacity: 0.18 },
});
