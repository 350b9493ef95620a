import { createSlice } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

const OFFLINE_VALIDITY_HOURS = 24;

/** The server's last word on the Pro status. Without a newer one, `isPro` lasts until `validUntil`. */
export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: { isPro: false, proExpiresAt: null, validUntil: null },
  reducers: {
    receiveSubscription: {
      prepare({ isPro, proExpiresAt }) {
        const cacheExpiry = dayjs().add(OFFLINE_VALIDITY_HOURS, 'hour');
        const validUntil = cacheExpiry.isAfter(proExpiresAt) ? proExpiresAt : cacheExpiry.toISOString();
        return { payload: { isPro, proExpiresAt, validUntil: isPro ? validUntil : null } };
      },
      reducer: (state, { payload: subscription }) => subscription,
    },
    expireStaleSubscription: {
      prepare: () => ({ payload: dayjs().toISOString() }),
      reducer(state, { payload: now }) {
        const remainingHours = dayjs(state.validUntil).diff(now, 'hour', true);
        // More than the whole validity remains only after the phone's clock was set back.
        if (remainingHours <= 0 || Math.floor(remainingHours) > OFFLINE_VALIDITY_HOURS) {
          state.isPro = false;
          state.validUntil = null;
        }
      },
    },
  },
});

export const { receiveSubscription, expireStaleSubscription } = subscriptionSlice.actions;

export const selectSubscription = (state) => state.subscription;
export const selectIsPro = (state) => state.subscription.isPro;
