import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useParentalGate } from '../../../hooks/useParentalGate';
import { useServices } from '../../../hooks/useServices';
import { selectSubscription } from '../../../store/subscriptionSlice';
import { BenefitList } from './BenefitList';
import { PaywallBackground } from './PaywallBackground';
import { SubscriptionTerms } from './SubscriptionTerms';

/** The Paywall for a user who already has Pro. */
export function ActiveSubscription({ onClose }) {
  const { t } = useTranslation('paywall');
  const { billing } = useServices();
  const passParentalGate = useParentalGate();
  const { proExpiresAt } = useSelector(selectSubscription);

  async function manageSubscription() {
    if (await passParentalGate()) await billing.openSubscriptionManagement();
  }

  return (
    <Screen
      background={<PaywallBackground />}
      header={<ScreenHeader isModal />}
      contentStyle={styles.content}
      footer={
        <>
          <Button label={t('keepColoring')} onPress={onClose} />
          <Button label={t('subscribed.manage')} variant="plain" onPress={manageSubscription} />
          <SubscriptionTerms />
        </>
      }
    >
      <EmptyState
        illustration="pro"
        illustrationHeightRatio={0.18}
        title={t('subscribed.title')}
        message={t('subscribed.message', { date: dayjs(proExpiresAt).format('MMM D, YYYY') })}
        style={styles.summary}
      />
      <BenefitList />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' }, summary: { flexGrow: 0 } });
