import dayjs from 'dayjs';

import { receiveSubscription } from '../src/store/subscriptionSlice';

/** Gives the user of a test runtime a freshly verified Pro subscription. */
export const grantPro = ({ store }) =>
  store.dispatch(receiveSubscription({ isPro: true, proExpiresAt: dayjs().add(1, 'month').toISOString() }));
