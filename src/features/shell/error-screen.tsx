import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';

export function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { calculator } = useStores();

  function resetAndRetry() {
    calculator.resetInputs();
    // Undo would restore the inputs that may have caused the error.
    calculator.clearUndoEntry();
    onRetry();
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          tiles={['1m', '9p', '1s']}
          title={t('errorScreen.title')}
          message={t('errorScreen.message')}
        >
          <Button label={t('errorScreen.retry')} onPress={onRetry} />
          <Button label={t('errorScreen.reset')} tone="secondary" onPress={resetAndRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
