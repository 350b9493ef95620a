import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ScreenFrame } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { theme } from '../../constants/theme';
import { selectAccount } from '../../store/accountSlice';
import { AboutSection } from './components/AboutSection';
import { AccountActions } from './components/AccountActions';
import { AccountCard } from './components/AccountCard';
import { PermissionsSection } from './components/PermissionsSection';
import { PrivacySection } from './components/PrivacySection';
import { SignInCard } from './components/SignInCard';
import { SubscriptionSection } from './components/SubscriptionSection';

const TWO_COLUMN_MIN_WIDTH = 700;

/** The last tab: account, subscription, permissions, consents and legal pages. */
export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { email, isSessionExpired } = useSelector(selectAccount);
  const isWide = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <ScreenFrame>
      <TabHeader title={t('title')} />
      <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, styles.column]}>
        {email && !isSessionExpired ? (
          <AccountCard email={email} />
        ) : (
          <SignInCard expiredEmail={email} isWide={isWide} />
        )}
        <View style={[styles.column, isWide && styles.wideColumns]}>
          <View style={columnStyle}>
            <SubscriptionSection />
            <PermissionsSection />
          </View>
          <View style={columnStyle}>
            <PrivacySection />
            <AboutSection />
            <AccountActions canSignOut={email !== null} />
          </View>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: theme.gutter, paddingTop: 4, gap: 20 },
  wideColumns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { gap: 20 },
  wideColumn: { flex: 1 },
});
