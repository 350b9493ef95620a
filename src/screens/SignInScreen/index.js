import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useToast } from '../../hooks/useToast';
import { selectSignedInUserId } from '../../store/accountSlice';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { useSignInState } from './useSignInState';

/** Signs in with an email address and a mailed code, then closes. `params.isOnboarding` adds Skip. */
export function SignInScreen({ navigation }) {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const state = useSignInState();
  const isSignedIn = useSelector(selectSignedInUserId) !== null;

  useEffect(() => {
    if (!isSignedIn) return;
    showToast(t('signedIn'));
    navigation.goBack();
  }, [isSignedIn, navigation, showToast, t]);

  // The key restarts the countdown and focuses the field for each new code.
  return state.sentCode ? <CodeStep key={state.sentCode.resendTime} {...state} /> : <EmailStep {...state} />;
}
