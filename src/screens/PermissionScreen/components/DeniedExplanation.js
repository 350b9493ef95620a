import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { theme } from '../../../constants/theme';
import { PermissionLayout } from './PermissionLayout';

/** Explains a denied permission, with the steps in Settings and the nearest alternative. `onAskAgain` is optional. */
export function DeniedExplanation({ name, onOpenSettings, onAskAgain, onChooseAlternative }) {
  const { t } = useTranslation('permissions');
  const stepKeys = ['steps.open', `${name}.denied.step`, 'steps.return'];

  return (
    <PermissionLayout
      illustration="permissionDenied"
      title={t(`${name}.denied.title`)}
      message={t(`${name}.denied.message`)}
      header={
        <ScreenHeader
          isModal
          accessory={onAskAgain && <Chip label={t('askAgain')} icon="refresh" onPress={onAskAgain} />}
        />
      }
      footer={
        <>
          <Button label={t('openSettings')} icon="settings-outline" onPress={onOpenSettings} />
          <Button label={t(`${name}.denied.alternative`)} variant="secondary" onPress={onChooseAlternative} />
        </>
      }
    >
      <Card>
        {stepKeys.map((stepKey, stepIndex) => (
          <View key={stepKey} accessible style={styles.step}>
            <View style={styles.number}>
              <AppText variant="captionBold">{stepIndex + 1}</AppText>
            </View>
            <AppText style={styles.instruction}>{t(stepKey, { context: Platform.OS })}</AppText>
          </View>
        ))}
      </Card>
    </PermissionLayout>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
  number: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.tints.yellow,
    alignItems: 'center',
    justifyContent: 'center',
  },
  instruction: { flex: 1 },
});
