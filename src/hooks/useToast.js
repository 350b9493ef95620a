import { use } from 'react';

import { ToastContext } from '../components/ToastProvider';

/** Returns `showToast(message, {isError})`. */
export const useToast = () => use(ToastContext);
