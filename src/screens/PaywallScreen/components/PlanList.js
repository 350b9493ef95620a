import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { SelectionMark } from '../../../components/SelectionMark';
import { Skeleton } from '../../../components/Skeleton';
import { theme } from '../../../constants/theme';

function PlanOption({ plan, isSelected, ...pressableProps }) {
  const { t } = useTranslation('paywall');
  const name = t(`plans.${plan.id}.name`);
  const price = t(`plans.${plan.id}.price`, plan);
  const savings = plan.savingsPercent > 0 ? t('savings', plan) : null;

  return (
    <PressableScale
      role="radio"
      label={[name, price, savings].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      style={[styles.plan, isSelected && styles.selectedPlan]}
      {...pressableProps}
    >
      <SelectionMark isSelected={isSelected} />
      <AppText variant="bodyBold">{name}</AppText>
      <AppText variant="bodyBold" align="right" style={styles.price}>
        {price}
      </AppText>
      {savings && (
        <View style={styles.savings}>
          <AppText variant="captionBold">{savings}</AppText>
        </View>
      )}
    </PressableScale>
  );
}

/** The plans as radio options. */
export function PlanList({ plans, selectedPlan, isDisabled, onSelect }) {
  return (
    <View role="radiogroup" style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

/** The loading state of `PlanList`. */
export function PlanListSkeleton() {
  const { t } = useTranslation('paywall');

  return (
    <View accessible role="progressbar" aria-label={t('loadingPlans')} style={styles.list}>
      <Skeleton style={styles.skeleton} />
      <Skeleton style={styles.skeleton} />
      <Skeleton style={styles.skeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 6, gap: 8 },
  plan: {
    minHeight: theme.buttonHeight,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 2,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  selectedPlan: { borderColor: theme.colors.text },
  price: { flex: 1 },
  savings: {
    position: 'absolute',
    top: -12,
    right: 14,
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.pro,
  },
  skeleton: { height: theme.buttonHeight },
});
