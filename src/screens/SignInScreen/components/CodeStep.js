import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CODE_LENGTH } from '../useSignInState';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { SignInError } from './SignInError';
import { SignInLayout } from './SignInLayout';

const ERROR_ILLUSTRATIONS = { offline: 'offline', code_expired: 'timeout', too_many_attempts: 'permissionDenied' };

/** Asks for the mailed code. */
export function CodeStep(state) {
  const { sentCode, code, errorCode, needsNewCode, isSending, isVerifying } = state;
  const { t } = useTranslation('account');
  const footer = needsNewCode ? (
    <Button label={t('code.resend')} isBusy={isSending} onPress={state.resendCode} />
  ) : (
    <Button
      label={t('code.submit')}
      isBusy={isVerifying}
      isDisabled={code.length < CODE_LENGTH}
      onPress={state.submitCode}
    />
  );
  const message = (
    <>
      {`${t('code.message')}\n`}
      <AppText variant="bodyBold">{sentCode.email}</AppText>
    </>
  );

  return (
    <SignInLayout
      illustration={ERROR_ILLUSTRATIONS[errorCode] ?? 'signIn'}
      title={t('code.title')}
      message={message}
      footer={footer}
      onBack={state.editEmail}
    >
      <CodeField
        code={code}
        isInvalid={errorCode === 'invalid_code'}
        isDisabled={needsNewCode}
        onChange={state.changeCode}
      />
      {errorCode && <SignInError errorCode={errorCode} />}
      {!needsNewCode && (
        <ResendButton resendTime={sentCode.resendTime} isDisabled={isSending} onPress={state.resendCode} />
      )}
    </SignInLayout>
  );
}
