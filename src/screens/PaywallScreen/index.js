import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { theme } from '../../constants/theme';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { ActiveSubscription } from './components/ActiveSubscription';
import { ArtworkFan } from './components/ArtworkFan';
import { BenefitList } from './components/BenefitList';
import { PaywallBackground } from './components/PaywallBackground';
import { PaywallFooter } from './components/PaywallFooter';
import { PlanList, PlanListSkeleton } from './components/PlanList';
import { StoreProblem } from './components/StoreProblem';
import { usePaywallState } from './usePaywallState';

/** Returns the artwork's share of the window height. It gives way to a message so that every plan stays in view. */
function getArtworkHeightRatio({ isCompact, hasMessage }) {
  if (isCompact && hasMessage) return 0;
  return isCompact || hasMessage ? 0.11 : 0.15;
}

function RestoreButton({ pendingAction, onPress }) {
  const { t } = useTranslation('paywall');
  const label = t(pendingAction === 'restore' ? 'restoring' : 'restore');

  return (
    <PressableScale label={label} isDisabled={pendingAction !== null} onPress={onPress} style={styles.restore}>
      <AppText variant="bodyBold" color={pendingAction ? 'textSecondary' : 'text'}>
        {label}
      </AppText>
    </PressableScale>
  );
}

/** Sells Pro, leading with `route.params.feature`. `useProGate` opens it. */
export function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation('paywall');
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const paywall = usePaywallState();
  const { status, pendingAction } = paywall;
  const feature = route.params?.feature;
  const hasMessage = paywall.failure !== null || feature === 'dailyLimit';
  const artworkSize = height * getArtworkHeightRatio({ isCompact, hasMessage });

  if (status === 'subscribed') return <ActiveSubscription onClose={navigation.goBack} />;

  const restoreButton = <RestoreButton pendingAction={pendingAction} onPress={paywall.startRestore} />;
  return (
    <Screen
      background={<PaywallBackground />}
      header={<ScreenHeader isModal title={isCompact ? t('title') : null} accessory={restoreButton} />}
      footer={<PaywallFooter paywall={paywall} onClose={navigation.goBack} />}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    >
      {artworkSize > 0 && <ArtworkFan feature={feature} size={artworkSize} />}
      <View style={styles.summary}>
        {!isCompact && (
          <AppText variant="title" align="center">
            {t('title')}
          </AppText>
        )}
        {feature === 'dailyLimit' && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('limitReached')}
          </AppText>
        )}
        <BenefitList feature={feature} />
      </View>
      {status === 'loading' && <PlanListSkeleton />}
      {status === 'ready' && (
        <PlanList
          plans={paywall.plans}
          selectedPlan={paywall.selectedPlan}
          isDisabled={pendingAction !== null}
          onSelect={paywall.selectPlan}
        />
      )}
      {(status === 'offline' || status === 'unavailable') && <StoreProblem status={status} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, justifyContent: 'center' },
  compactContent: { paddingBottom: 4, gap: 6 },
  summary: { gap: 8 },
  restore: { minHeight: theme.minTouchSize, justifyContent: 'center' },
});
