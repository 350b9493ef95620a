import { useNavigation, useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Illustration } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { theme } from '../../../constants/theme';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';

const GRADIENT_COLORS = [theme.tints.coral, theme.colors.background];

/** The frame of both steps. After onboarding it offers Skip, and the first step has nothing to go back to. */
export function SignInLayout({ illustration, title, message, footer, onBack, children }) {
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
      background={<LinearGradient colors={GRADIENT_COLORS} style={styles.gradient} />}
      header={header}
      footer={<View style={styles.footer}>{footer}</View>}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <View style={styles.heading}>
        <Illustration name={illustration} heightRatio={isCompact ? 0.16 : 0.24} />
        <AppText variant={isCompact ? 'subtitle' : 'title'} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.form}>{children}</View>
    </Screen>
  );
}

const FORM_WIDTH = 420;

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
  skipHeader: { minHeight: 60, paddingHorizontal: theme.gutter, alignItems: 'flex-end', justifyContent: 'center' },
  skipButton: { paddingHorizontal: 6 },
  content: { maxWidth: FORM_WIDTH + 2 * theme.gutter, justifyContent: 'center', gap: 24, paddingBottom: 48 },
  compactContent: { gap: 12, paddingTop: 0, paddingBottom: 4 },
  heading: { gap: 6 },
  form: { gap: 10 },
  footer: { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' },
});
