import { useRef } from 'react';

/** Wraps an async function so that a call during a previous one, such as a double tap, resolves to null and does nothing. */
export function useExclusiveCallback(callback) {
  const isRunning = useRef(false);
  return async (...callbackArguments) => {
    if (isRunning.current) return null;
    isRunning.current = true;
    try {
      return await callback(...callbackArguments);
    } finally {
      isRunning.current = false;
    }
  };
}
