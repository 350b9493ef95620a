import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PressableScale } from '../../../components/PressableScale';
import { TextField } from '../../../components/TextField';
import { theme } from '../../../constants/theme';
import { SignInLayout } from './SignInLayout';

function LegalLink({ documentName }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const label = t(`email.${documentName}`);
  const openDocument = () => navigation.navigate('Legal', { document: documentName });
  return (
    <PressableScale role="link" label={label} onPress={openDocument} style={styles.link}>
      <AppText variant="caption" color="textSecondary" style={styles.linkText}>
        {label}
      </AppText>
    </PressableScale>
  );
}

/** Asks for the email address. */
export function EmailStep({ control, errorCode, isSending, submitEmail }) {
  const { t } = useTranslation('account');
  return (
    <SignInLayout
      state={errorCode ?? 'email'}
      footer={
        <>
          <Button label={t('email.submit')} isBusy={isSending} onPress={submitEmail} />
          <View style={styles.links}>
            <LegalLink documentName="terms" />
            <LegalLink documentName="privacy" />
          </View>
        </>
      }
    >
      <TextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />

      <AppText variant="caption" color="textSecondary">
        {t('email.hint')}
      </AppText>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', marginBottom: -10 },
  link: { minHeight: theme.minTouchSize, paddingHorizontal: 10, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
