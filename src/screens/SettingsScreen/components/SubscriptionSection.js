import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { FREE_DAILY_LIMIT } from '../../../constants/limits';
import { theme } from '../../../constants/theme';
import { useParentalGate } from '../../../hooks/useParentalGate';
import { usePurchases } from '../../../hooks/usePurchases';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { selectSubscription } from '../../../store/subscriptionSlice';
import { LinkRow, SettingsSection, StatusPill } from './SettingsSection';

function PlanRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'subscription' });
  const navigation = useNavigation();
  const { isPro, proExpiresAt } = useSelector(selectSubscription);
  return isPro ? (
    <ListRow
      icon="star"
      tint="yellow"
      title={t('pro')}
      description={t('proDescription', { date: dayjs(proExpiresAt).format('MMM D, YYYY') })}
      accessory={<StatusPill label={t('active')} tint="green" />}
    />
  ) : (
    <ListRow
      icon="star-outline"
      tint="yellow"
      title={t('free')}
      description={t('freeDescription', { dailyLimit: FREE_DAILY_LIMIT })}
      accessory={<Chip label={t('getPro')} onPress={() => navigation.navigate('Paywall')} style={styles.proChip} />}
    />
  );
}

/** The current plan, with Manage and Restore. */
export function SubscriptionSection() {
  const { t } = useTranslation('settings');
  const { billing } = useServices();
  const passParentalGate = useParentalGate();
  const showToast = useToast();
  const restoration = useMutation({
    mutationFn: usePurchases().restorePurchases,
    onSuccess: (outcome) => showToast(t(`paywall:outcomes.${outcome}`), { isError: outcome !== 'restored' }),
  });

  async function manageSubscription() {
    if (await passParentalGate()) await billing.openSubscriptionManagement();
  }

  return (
    <SettingsSection title={t('subscription.title')}>
      <PlanRow />
      <LinkRow icon="card-outline" tint="violet" title={t('subscription.manage')} onPress={manageSubscription} />
      <ListRow
        icon="bag-check-outline"
        tint="green"
        title={t('subscription.restore')}
        description={restoration.isPending ? t('working') : undefined}
        isDisabled={restoration.isPending}
        onPress={restoration.mutate}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ proChip: { backgroundColor: theme.colors.pro } });
