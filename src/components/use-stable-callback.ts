import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function of constant identity that calls the latest `callback`, as a prop for memoized children. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callbackArguments: Arguments) => void,
): (...callbackArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments: Arguments) => callbackRef.current(...callbackArguments), []);
}
