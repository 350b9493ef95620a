import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ILLUSTRATIONS } from '../../../constants/illustrations';
import { theme } from '../../../constants/theme';

const GRADIENT = { colors: [theme.tints.coral, theme.tints.yellow], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Invites an anonymous user to sign in. `expiredEmail` is the address of an expired session. */
export function SignInCard({ expiredEmail, isWide }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const textKey = expiredEmail ? 'account.expired' : 'account.anonymous';
  return (
    <LinearGradient {...GRADIENT} style={[styles.card, isWide && styles.wideCard]}>
      <View style={[styles.row, isWide && styles.wideRow]}>
        <View style={styles.text}>
          <AppText variant="heading">{t(`${textKey}.title`)}</AppText>
          <AppText variant="caption">{t(`${textKey}.message`, { email: expiredEmail })}</AppText>
        </View>
        <Image source={ILLUSTRATIONS.signIn} alt="" style={styles.illustration} />
      </View>
      <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} style={styles.button} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, paddingTop: 12, gap: 10, borderRadius: theme.radii.sheet },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wideCard: { paddingRight: 24, paddingBottom: 12, flexDirection: 'row', alignItems: 'center' },
  wideRow: { flex: 1, flexDirection: 'row-reverse', gap: 16 },
  button: { minWidth: 180 },
  text: { flex: 1, gap: 4 },
  illustration: { width: 96, height: 96 },
});
