import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { requestEmailCode } from '../../api/accountApi';
import { useApiClient } from '../../api/useApiClient';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { signIn } from '../../store/accountThunks';

export const CODE_LENGTH = 6;

const RESEND_DELAY_MS = 30_000;
const SPENT_CODE_ERRORS = ['code_expired', 'too_many_attempts'];
const EMAIL_FORM_SCHEMA = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email('account:email.invalid')),
});

/** The state of both sign-in steps. `sentCode` is `{email, resendTime}` in the code step, and null before it. */
export function useSignInState() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [sentCode, setSentCode] = useState(null);
  const [code, setCode] = useState('');
  const { control, handleSubmit } = useForm({ resolver: zodResolver(EMAIL_FORM_SCHEMA), defaultValues: { email: '' } });

  const verification = useMutation({
    mutationFn: (enteredCode) => dispatch(signIn({ email: sentCode.email, code: enteredCode })),
    onError: (error) => error.code === 'invalid_code' && setCode(''),
  });

  const codeRequest = useMutation({
    mutationFn: (email) => requestEmailCode(apiClient, email),
    onSuccess(response, email) {
      if (sentCode) showToast(t('code.resent'));
      setSentCode({ email, resendTime: Date.now() + RESEND_DELAY_MS });
      setCode('');
      verification.reset();
    },
  });

  const needsNewCode = SPENT_CODE_ERRORS.includes(verification.error?.code);

  function clearErrors() {
    codeRequest.reset();
    verification.reset();
  }

  /** Keeps the digits of typed, pasted or autofilled text, and submits a complete code. */
  function changeCode(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (verification.isPending || needsNewCode || digits === code) return;
    setCode(digits);
    clearErrors();
    if (digits.length === CODE_LENGTH) verification.mutate(digits);
  }

  function editEmail() {
    setSentCode(null);
    clearErrors();
  }

  const error = codeRequest.error ?? verification.error;
  return {
    control,
    sentCode,
    code,
    needsNewCode,
    errorCode: isOnline ? error && (error.code ?? 'unknown') : 'offline',
    isSending: codeRequest.isPending,
    isVerifying: verification.isPending,
    submitEmail: handleSubmit(({ email }) => codeRequest.isPending || codeRequest.mutate(email)),
    submitCode: () => verification.mutate(code),
    resendCode: () => codeRequest.mutate(sentCode.email),
    changeCode,
    editEmail,
  };
}
