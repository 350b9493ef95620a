import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { theme } from '../../../constants/theme';

/** A countdown to `resendTime`, and then the button. It reads the clock, since timers stop while the user reads mail. */
export function ResendButton({ resendTime, isDisabled, onPress }) {
  const { t } = useTranslation('account');
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((resendTime - now) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <View style={styles.container}>
      {isWaiting ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('code.resendTimer', { seconds })}
        </AppText>
      ) : (
        <Chip label={t('code.resend')} icon="refresh" isDisabled={isDisabled} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: theme.minTouchSize, alignItems: 'center', justifyContent: 'center' },
});
