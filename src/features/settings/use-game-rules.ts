import type { GameRules } from '@/domain/rules/game-rules';
import { useStores } from '@/stores/stores-context';

/** The stored game rules, and a function that stores changes to them. Call it in an observer. */
export function useGameRules(): [GameRules, (changes: Partial<GameRules>) => void] {
  const { settings } = useStores();
  return [
    settings.values.gameRules,
    (changes) => settings.updateSettings({ gameRules: { ...settings.values.gameRules, ...changes } }),
  ];
}
