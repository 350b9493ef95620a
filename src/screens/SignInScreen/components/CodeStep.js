import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useBackButton } from '../../../hooks/useBackButton';
import { CODE_LENGTH } from '../useSignInState';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';

/** Asks for the mailed code. */
export function CodeStep({ sentCode, code, errorCode, needsNewCode, isSending, isVerifying, ...actions }) {
  const { t } = useTranslation('account');
  useBackButton(true, actions.editEmail);
  const footer = needsNewCode ? (
    <Button label={t('code.resend')} isBusy={isSending} onPress={actions.resendCode} />
  ) : (
    <Button
      label={t('code.submit')}
      isBusy={isVerifying}
      isDisabled={code.length < CODE_LENGTH}
      onPress={actions.submitCode}
    />
  );

  return (
    <SignInLayout state={errorCode ?? 'code'} email={sentCode.email} footer={footer} onBack={actions.editEmail}>
      <CodeField
        code={code}
        isInvalid={errorCode === 'invalid_code'}
        isDisabled={needsNewCode}
        onChange={actions.changeCode}
      />
      {!needsNewCode && (
        <ResendButton resendTime={sentCode.resendTime} isDisabled={isSending} onPress={actions.resendCode} />
      )}
    </SignInLayout>
  );
}
