import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DoraIndicatorPicker, DoraPair, formatDoraPair } from '@/components/dora-indicators';
import { addDoraIndicator, removeDoraIndicator } from '@/domain/situation/commands/round';
import { MAX_DORA_INDICATOR_COUNT } from '@/domain/situation/input-ranges';
import type { Situation } from '@/domain/situation/situation';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Pressable } from '@/ui/controls/pressable';
import { Sheet } from '@/ui/sheet/sheet';
import { RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { useSituationValue } from './use-situation-value';

const selectIndicators = ({ round }: Situation) => round.doraIndicators;

/** Each indicator with its dora. The whole row opens the tile keyboard. */
export const DoraRow = observer(function DoraRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft } = useStores();
  const indicators = useSituationValue(selectIndicators);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pairLabels = indicators.map((indicator) => formatDoraPair(t, indicator));
  return (
    <>
      <Pressable
        accessibilityLabel={[t('round.dora.edit'), ...pairLabels].join('. ')}
        style={styles.row}
        onPress={() => setIsSheetOpen(true)}
      >
        <View style={styles.content}>
          <Text weight="semibold">{t('round.dora.title')}</Text>
          <View style={styles.pairs}>
            {indicators.map((indicator, index) => (
              <DoraPair key={index} indicator={indicator} />
            ))}
          </View>
        </View>
        <View style={styles.icon}>
          <Icon
            icon={indicators.length < MAX_DORA_INDICATOR_COUNT ? Plus : Pencil}
            size={22}
            color="primary"
          />
        </View>
      </Pressable>
      {isSheetOpen && (
        <Sheet title={t('round.dora.title')} onDismiss={() => setIsSheetOpen(false)}>
          <DoraIndicatorPicker
            situation={draft.situation}
            onAdd={(tile) => draft.applyCommand(addDoraIndicator, tile)}
            onRemove={(index) => draft.applyCommand(removeDoraIndicator, index)}
          />
        </Sheet>
      )}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingVertical: 4,
  },
  pairs: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  icon: {
    width: 54,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
}));
