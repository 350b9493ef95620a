import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { grantPro } from '../../../test/grantPro';
import { passParentalGate } from '../../../test/passParentalGate';
import { pressControl } from '../../../test/pressControl';
import { renderScreens, waitForPendingWork } from '../../../test/renderScreens';
import { Button } from '../../components/Button';
import { useProGate } from '../../hooks/useProGate';
import { createBilling } from '../../services/billing';
import { selectIsPro } from '../../store/subscriptionSlice';
import { LegalScreen } from '../LegalScreen';
import { PaywallScreen } from '.';

const createPendingPromise = () => new Promise(() => {});

let runtime;
let billing;

function acceptReceipts() {
  runtime.server.onPost('/billing/verify').reply(({ data }) => {
    const transaction = JSON.parse(JSON.parse(data).receipt);
    return [200, { isPro: transaction !== null, proExpiresAt: transaction?.expiresAt ?? null }];
  });
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  ({ billing } = runtime.services);
  acceptReceipts();
});

/** Opens the Paywall through the gate of `feature`. Resolves to the list that receives the gate's result. */
async function openPaywall(feature = 'general') {
  const gateResults = [];
  function FeatureScreen() {
    const requirePro = useProGate();
    return <Button label="Start" onPress={async () => gateResults.push(await requirePro(feature))} />;
  }
  await renderScreens(runtime, { Prompt: FeatureScreen, Paywall: PaywallScreen, Legal: LegalScreen });
  await pressControl('Start');
  await waitForPendingWork();
  return gateResults;
}

async function purchaseSelectedPlan() {
  await pressControl('Subscribe');
  await passParentalGate();
  await waitForPendingWork();
}

test('the plans show localized prices, with the yearly saving first', async () => {
  await openPaywall();

  expect(screen.getAllByRole('radio').map((plan) => plan.props.accessibilityLabel)).toEqual([
    'Yearly, $39.99 a year, Save 58%',
    'Monthly, $7.99 a month',
    'Weekly, $2.99 a week',
  ]);
});

test.each([
  ['dailyLimit', 'No daily limit on AI pages*'],
  ['photo', 'Turn photos into coloring pages'],
  ['template', 'Every template unlocked'],
  ['sticker', 'Stickers, cards and books'],
  ['card', 'Cards, stickers and books'],
  ['book', 'Books, stickers and cards'],
  ['highResolution', 'Sharp 2K pictures'],
])('the benefits are led by the tapped feature %s', async (feature, expectedBenefit) => {
  await openPaywall(feature);

  expect(screen.getAllByTestId('benefit')[0]).toHaveTextContent(expectedBenefit);
});

test('the renewal terms name the selected plan', async () => {
  await openPaywall();

  await pressControl(/^Weekly/);

  expect(screen.getByText('Renews at $2.99 a week until you cancel.')).toBeOnTheScreen();
});

test('the selected plan is the one purchased', async () => {
  await openPaywall();
  await pressControl(/^Monthly/);

  await purchaseSelectedPlan();

  expect(billing.transaction.planId).toBe('monthly');
});

test('after a purchase the tapped feature continues', async () => {
  const gateResults = await openPaywall('photo');

  await purchaseSelectedPlan();

  expect(gateResults).toEqual([true]);
});

test('closing the Paywall keeps the feature locked', async () => {
  const gateResults = await openPaywall('photo');

  await pressControl('Close');

  expect(gateResults).toEqual([false]);
});

test('nothing is purchased without the parental gate', async () => {
  await openPaywall();
  await pressControl('Subscribe');

  await pressControl('Cancel');

  expect(billing.transaction).toBeNull();
});

test.each([
  ['cancelled', /You haven't been charged/],
  ['failed', /didn't go through/],
  ['unavailable', /store isn't available/],
])('a purchase that ends as %s is explained', async (scenario, expectedMessage) => {
  await openPaywall();
  billing.setScenario(scenario);

  await purchaseSelectedPlan();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a second purchase cannot start while the store is busy', async () => {
  jest.spyOn(billing, 'purchase').mockImplementation(createPendingPromise);
  await openPaywall();

  await purchaseSelectedPlan();

  expect(screen.getByLabelText('Waiting for the store…')).toBeDisabled();
});

test('a receipt that the server rejects grants nothing', async () => {
  runtime.server.onPost('/billing/verify').reply(422, { code: 'invalid_receipt' });
  await openPaywall();

  await purchaseSelectedPlan();

  expect(selectIsPro(runtime.store.getState())).toBe(false);
});

test('a paid purchase that cannot be verified is not offered again', async () => {
  runtime.server.onPost('/billing/verify').networkError();
  await openPaywall();

  await purchaseSelectedPlan();

  expect(screen.queryByLabelText('Subscribe')).toBeNull();
});

test('a paid purchase can be confirmed once the server answers again', async () => {
  runtime.server.onPost('/billing/verify').networkError();
  const gateResults = await openPaywall();
  await purchaseSelectedPlan();
  acceptReceipts();

  await pressControl('Confirm my purchase');

  expect(gateResults).toEqual([true]);
});

test('Restore unlocks an earlier purchase', async () => {
  await billing.purchase('yearly');
  const gateResults = await openPaywall();

  await pressControl('Restore');

  expect(gateResults).toEqual([true]);
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall();

  await pressControl('Restore');

  expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
});

test('a skeleton shows while the plans load', async () => {
  jest.spyOn(billing, 'getPlans').mockImplementation(createPendingPromise);

  await openPaywall();

  expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
});

test('the offline state gives way to the plans on reconnection', async () => {
  runtime.services.network.setOnline(false);
  await openPaywall();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await act(async () => runtime.services.network.setOnline(true));

  expect(await screen.findByLabelText(/^Yearly/)).toBeOnTheScreen();
});

test('the production billing service shows the store as unavailable', async () => {
  runtime.services.billing = createBilling();

  await openPaywall();

  expect(screen.getByText('The store is closed for now')).toBeOnTheScreen();
});

test('a Pro user sees when the plan ends', async () => {
  grantPro(runtime);

  await renderScreens(runtime, { Paywall: PaywallScreen });
  await waitForPendingWork();

  expect(screen.getByText(dayjs().add(1, 'month').format('MMM D, YYYY'), { exact: false })).toBeOnTheScreen();
});

test.each([
  ['Terms', /fair-use cap of 100 a day/],
  ['Privacy', /Trace and Scan .* skips the outside safety check/],
])('%s opens in the app', async (label, expectedText) => {
  await openPaywall();

  await pressControl(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
