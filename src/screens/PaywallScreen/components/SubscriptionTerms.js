import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { PRO_DAILY_LIMIT } from '../../../constants/limits';
import { theme } from '../../../constants/theme';

const LEGAL_DOCUMENTS = ['terms', 'privacy'];
/** The links' touch targets extend this far above and below their row. */
const LINK_OVERHANG = 11;

/** The renewal terms of `plan`, if one is given, the fair-use limit and the links to the legal pages. */
export function SubscriptionTerms({ plan }) {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();

  return (
    <View>
      {plan && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('renewal', { price: t(`plans.${plan.id}.price`, plan) })}
        </AppText>
      )}
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.fairUse}>
          {t('fairUse', { dailyLimit: PRO_DAILY_LIMIT })}
        </AppText>
        {LEGAL_DOCUMENTS.map((name) => (
          <PressableScale
            key={name}
            role="link"
            label={t(name)}
            onPress={() => navigation.navigate('Legal', { document: name })}
            style={styles.link}
          >
            <AppText variant="caption" color="textSecondary" style={styles.linkText}>
              {t(name)}
            </AppText>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -LINK_OVERHANG, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  fairUse: { flexShrink: 1, paddingHorizontal: 6, paddingVertical: LINK_OVERHANG },
  link: { minHeight: theme.minTouchSize, paddingHorizontal: 6, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
