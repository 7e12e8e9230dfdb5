import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function with a constant identity that calls the latest `callback`, for event props of memoized children. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callArguments: Arguments) => void,
): (...callArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments) => callbackRef.current(...callArguments), []);
}
