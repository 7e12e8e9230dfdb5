import type { ComponentProps } from 'react';

import { useCloseSheet } from './sheet-context';
import { Button } from '../controls/button';

/** Closes the enclosing sheet and then runs `onPress`, which may navigate or open another sheet. */
export function SheetButton({ onPress, ...props }: ComponentProps<typeof Button>) {
  const closeSheet = useCloseSheet();
  return <Button {...props} onPress={() => closeSheet(onPress)} />;
}
