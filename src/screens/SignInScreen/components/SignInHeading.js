import { useEffect } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/EmptyState';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { DevicesIllustration } from './DevicesIllustration';

const STATE_ILLUSTRATIONS = {
  code: 'signIn',
  invalid_code: 'emptySearch',
  code_expired: 'timeout',
  too_many_attempts: 'permissionDenied',
  rate_limited: 'timeout',
  offline: 'offline',
};

/**
 * The picture, title and message of a `state`: `email`, `code` or an error code. An error appears here, above the field,
 * because the keyboard covers what is below it.
 */
export function SignInHeading({ state, email }) {
  const { t, i18n } = useTranslation('account');
  const isCompact = useIsCompactWindow();
  const heightRatio = isCompact ? 0.19 : 0.23;
  const { height } = useWindowDimensions();
  const textKey = i18n.exists(`account:states.${state}.title`) ? `states.${state}` : 'states.unknown';
  const title = t(`${textKey}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.heading}>
      {state === 'email' ? (
        <DevicesIllustration height={height * heightRatio} />
      ) : (
        <Illustration name={STATE_ILLUSTRATIONS[state] ?? 'error'} heightRatio={heightRatio} />
      )}
      <AppText variant={isCompact ? 'subtitle' : 'title'} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        <Trans t={t} i18nKey={`${textKey}.message`} components={{ email: <EmailAddress email={email} /> }} />
      </AppText>
    </View>
  );
}

function EmailAddress({ email }) {
  return <AppText variant="bodyBold">{email}</AppText>;
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
