import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** Returns whether the phone has a connection. */
export const useIsOnline = () => useSyncExternalStore(subscribe, getIsOnline);
