import { createContext, use, useMemo } from 'react';

import type { Situation } from '@/domain/situation/situation';

import type { Stores } from './create-stores';
import { ResultsStore } from './results-store';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (stores === null) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

/** The results of a situation other than the draft's. */
export function useResults(situation: Situation): ResultsStore {
  const { settings, evaluations } = useStores();
  return useMemo(
    () => new ResultsStore({ situation }, settings, evaluations),
    [situation, settings, evaluations],
  );
}
