import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TintBackground } from '../../../components/TintBackground';
import { theme } from '../../../constants/theme';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { SignInHeading } from './SignInHeading';

const FORM_WIDTH = 420;

/** The frame of both steps. After onboarding it offers Skip, and the first step has nothing to go back to. */
export function SignInLayout({ state, email, footer, onBack, children }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isOnboarding = useRoute().params?.isOnboarding;
  const isCompact = useIsCompactWindow();
  const skipButton = isOnboarding && (
    <Button label={t('skip')} variant="plain" onPress={navigation.goBack} style={styles.skipButton} />
  );
  const header =
    isOnboarding && !onBack ? (
      <View style={styles.skipHeader}>{skipButton}</View>
    ) : (
      <ScreenHeader onBack={onBack} accessory={skipButton} />
    );

  return (
    <Screen
      background={<TintBackground color={theme.tints.yellow} />}
      header={header}
      footer={<View style={styles.footer}>{footer}</View>}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <SignInHeading state={state} email={email} />
      <View style={styles.form}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skipHeader: { minHeight: 60, paddingHorizontal: theme.gutter, alignItems: 'flex-end', justifyContent: 'center' },
  skipButton: { paddingHorizontal: 6 },
  content: { maxWidth: FORM_WIDTH + 2 * theme.gutter, justifyContent: 'center', gap: 24, paddingBottom: 48 },
  compactContent: { gap: 12, paddingTop: 0, paddingBottom: 4 },
  form: { gap: 10 },
  footer: { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' },
});
