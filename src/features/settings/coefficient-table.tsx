import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isDeepEqual } from 'remeda';

import { COEFFICIENT_NAMES, type CoefficientName, DEFAULT_COEFFICIENTS } from '@/domain/odds/coefficients';
import { OPPONENT_STATES, type OpponentState } from '@/domain/situation/opponents';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Choice } from '@/ui/controls/choice';
import { Card } from '@/ui/layout/card';
import { Column, Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { ConfirmationSheet } from '@/ui/sheet/confirmation-sheet';

import { CoefficientEditor } from './coefficient-editor';

const CELL_GAP = 6;

export function CoefficientTable() {
  const { t } = useTranslation();
  const { isStacked } = useWindowLayout();
  const [selectedCell, setSelectedCell] = useState<{ state: OpponentState; name: CoefficientName } | null>(
    null,
  );

  return (
    <Card isPadded>
      <Text size="label" color="textMuted">
        {t('settings.coefficientsCaption')}
      </Text>
      <Column gap={CELL_GAP}>
        {!isStacked && <HeaderRow />}
        {OPPONENT_STATES.map((state) => (
          <StateRow
            key={state}
            state={state}
            selectedName={selectedCell?.state === state ? selectedCell.name : null}
            onSelect={(name) => setSelectedCell(name && { state, name })}
          />
        ))}
      </Column>
      <RestoreButton onRestore={() => setSelectedCell(null)} />
    </Card>
  );
}

const RestoreButton = observer(function RestoreButton({ onRestore }: { onRestore: () => void }) {
  const { t } = useTranslation();
  const { settings } = useStores();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  function restoreDefaults() {
    settings.updateSettings({ coefficients: DEFAULT_COEFFICIENTS });
    onRestore();
  }

  return (
    <>
      <Button
        label={t('settings.restoreDefaults')}
        icon={RotateCcw}
        tone="secondary"
        isDisabled={isDeepEqual(settings.values.coefficients, DEFAULT_COEFFICIENTS)}
        onPress={() => setIsConfirmationOpen(true)}
      />
      {isConfirmationOpen && (
        <ConfirmationSheet
          title={t('settings.restoreTitle')}
          message={t('settings.restoreMessage')}
          confirmLabel={t('settings.restoreDefaults')}
          onConfirm={restoreDefaults}
          onDismiss={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
});

function HeaderRow() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap={CELL_GAP}>
      <Column style={styles.stateName} />
      {COEFFICIENT_NAMES.map((name) => (
        <Text key={name} size="footnote" weight="bold" color="textMuted" align="center" style={styles.cell}>
          {t(`coefficients.names.${name}`)}
        </Text>
      ))}
    </Row>
  );
}

type StateRowProps = {
  state: OpponentState;
  selectedName: CoefficientName | null;
  onSelect: (name: CoefficientName | null) => void;
};

/** The three coefficients of one state, and below them the editor of the selected one. */
const StateRow = observer(function StateRow({ state, selectedName, onSelect }: StateRowProps) {
  const { t } = useTranslation();
  const { isStacked } = useWindowLayout();
  const { settings } = useStores();
  // `computed` keeps a change in another state's row from rendering this one.
  const coefficients = computed(() => settings.values.coefficients[state]).get();
  const stateName = t(`opponents.states.${state}`);
  return (
    <>
      <Row gap={CELL_GAP} canWrap={isStacked}>
        <Text size="label" weight="bold" style={isStacked ? styles.stackedStateName : styles.stateName}>
          {stateName}
        </Text>
        {COEFFICIENT_NAMES.map((name) => {
          const isSelected = name === selectedName;
          const isDefault = coefficients[name] === DEFAULT_COEFFICIENTS[state][name];
          const unselectedColor = isDefault ? 'text' : 'primary';
          return (
            <Choice
              key={name}
              accessibilityLabel={`${stateName}, ${t(`coefficients.names.${name}`)}: ${formatPercent(coefficients[name])}`}
              isSelected={isSelected}
              style={isStacked ? styles.stackedCell : styles.cell}
              onPress={() => onSelect(isSelected ? null : name)}
            >
              {isStacked && (
                <Text size="label" color={isSelected ? 'onPrimary' : 'textMuted'}>
                  {t(`coefficients.names.${name}`)}
                </Text>
              )}
              <Text
                size="label"
                weight={isDefault ? 'semibold' : 'bold'}
                color={isSelected ? 'onPrimary' : unselectedColor}
                align="center"
              >
                {formatPercent(coefficients[name])}
              </Text>
            </Choice>
          );
        })}
      </Row>
      {selectedName !== null && <CoefficientEditor key={selectedName} state={state} name={selectedName} />}
    </>
  );
});

const styles = StyleSheet.create({
  stateName: { width: '29%' },
  stackedStateName: { width: '100%' },
  cell: { flex: 1 },
  stackedCell: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
  },
});
