const PLAN_ORDER = ['yearly', 'monthly', 'weekly'];
const MONTHS_PER_YEAR = 12;

/** Orders the store's plans for display, and adds `savingsPercent`: what the yearly plan saves over twelve months. */
export function arrangePlans(plans) {
  const monthlyPlan = plans.find((plan) => plan.id === 'monthly');
  const getSavingsPercent = ({ id, price }) =>
    id === 'yearly' && monthlyPlan
      ? Math.max(0, Math.floor(100 - (100 * price) / (monthlyPlan.price * MONTHS_PER_YEAR)))
      : 0;

  return plans
    .map((plan) => ({ ...plan, savingsPercent: getSavingsPercent(plan) }))
    .sort((first, second) => PLAN_ORDER.indexOf(first.id) - PLAN_ORDER.indexOf(second.id));
}
