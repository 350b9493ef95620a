import { useSelector } from 'react-redux';

import { selectIsPro } from '../store/subscriptionSlice';

/** Returns whether the user has Pro. */
export const useIsPro = () => useSelector(selectIsPro);
