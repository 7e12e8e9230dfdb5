import type { ComponentProps } from 'react';

import { Button } from './button';
import { useCloseSheet } from './sheet-context';

/** Closes the enclosing sheet and then runs `onPress`, which may navigate or open another sheet. */
export function SheetButton({ onPress, ...props }: ComponentProps<typeof Button>) {
  const closeSheet = useCloseSheet();
  return <Button {...props} onPress={() => closeSheet(onPress)} />;
}
