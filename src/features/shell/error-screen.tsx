import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { DEFAULT_SITUATION } from '@/domain/situation/situation';
import { useStores } from '@/stores/stores-context';
import { Button } from '@/ui/controls/button';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';

export function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { draft } = useStores();

  function resetAndRetry() {
    draft.replaceSituation(DEFAULT_SITUATION, 'reset');
    // Undo would restore the inputs that may have caused the error.
    draft.dismissReplacement();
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
