import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP } from '@/ui/theme/theme';

const COMPACT_GAP = 6;

export function useSectionGap(): number {
  return useWindowLayout().isCompact ? COMPACT_GAP : GAP;
}
