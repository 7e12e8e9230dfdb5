import { StyleSheet } from 'react-native';
import { range as createRange } from 'remeda';

import { Choice } from './choice';
import { Grid } from './grid';
import { Sheet } from './sheet';
import { useCloseSheet } from './sheet-context';
import { Text } from './text';
import { useWindowLayout } from './use-window-layout';

type NumberGridProps = {
  value: number;
  range: { min: number; max: number };
  onSelect: (value: number) => void;
};

export function NumberGridSheet({
  title,
  onDismiss,
  ...gridProps
}: NumberGridProps & { title: string; onDismiss: () => void }) {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <NumberGrid {...gridProps} />
    </Sheet>
  );
}

function NumberGrid({ value, range, onSelect }: NumberGridProps) {
  const closeSheet = useCloseSheet();
  const { isStacked } = useWindowLayout();
  return (
    <Grid
      items={createRange(range.min, range.max + 1)}
      columnCount={isStacked ? 3 : 6}
      gap={5}
      renderItem={(cellValue) => (
        <Choice
          accessibilityLabel={String(cellValue)}
          isSelected={cellValue === value}
          style={styles.cell}
          onPress={() => {
            onSelect(cellValue);
            closeSheet();
          }}
        >
          <Text
            size="subtitle"
            weight="bold"
            color={cellValue === value ? 'onPrimary' : 'text'}
            align="center"
          >
            {cellValue}
          </Text>
        </Choice>
      )}
    />
  );
}

const styles = StyleSheet.create({ cell: { minHeight: 50 } });
