import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

const NOTICE_STYLES = {
  offline: { icon: 'cloud-offline-outline', tint: 'blue' },
  code_expired: { icon: 'time-outline', tint: 'yellow' },
  rate_limited: { icon: 'time-outline', tint: 'yellow' },
  too_many_attempts: { icon: 'lock-closed-outline', tint: 'yellow' },
};

/** Explains why sending or checking a code failed. */
export function SignInError({ errorCode }) {
  const { t } = useTranslation('account');
  const message = t([`errors.${errorCode}`, 'errors.unknown']);
  return <Notice icon="alert-circle-outline" tint="coral" {...NOTICE_STYLES[errorCode]} message={message} />;
}
