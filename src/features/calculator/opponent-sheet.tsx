import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COEFFICIENT_NAMES } from '@/domain/odds/coefficients';
import type { OpponentPosition } from '@/domain/rules/seats';
import { isOpponentDealer, SEAT_BY_DEALER_POSITION } from '@/domain/rules/seats';
import { getOpponentState, OPPONENT_STATES } from '@/domain/situation/opponents';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { Tag } from '@/ui/content/tag';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Choice } from '@/ui/controls/choice';
import { Card } from '@/ui/layout/card';
import { Grid } from '@/ui/layout/grid';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { Sheet } from '@/ui/sheet/sheet';

import { OPPONENT_STATE_ICONS } from './opponent-states';

type OpponentSheetProps = { position: OpponentPosition; onDismiss: () => void };

export const OpponentSheet = observer(function OpponentSheet({ position, onDismiss }: OpponentSheetProps) {
  const { t } = useTranslation();
  const { calculator, settings } = useStores();
  const { isStacked } = useWindowLayout();
  const selectedState = getOpponentState(calculator.fields.opponents, position);
  const coefficients = settings.values.coefficients[selectedState];
  const isDealer = isOpponentDealer(calculator.fields.seat, position);

  return (
    <Sheet
      title={t(`opponents.titles.${position}`)}
      titleAccessory={isDealer && <Tag label={t('calculator.dealer')} tone="warning" isLarge />}
      onDismiss={onDismiss}
    >
      <Card isPadded>
        {COEFFICIENT_NAMES.map((name) => (
          <Row key={name} accessible isSpread>
            <LabelWithCaption
              label={t(`coefficients.names.${name}`)}
              caption={t(`coefficients.descriptions.${name}`)}
            />
            <Text size="subtitle" weight="bold" style={styles.coefficient}>
              {formatPercent(coefficients[name])}
            </Text>
          </Row>
        ))}
      </Card>
      <Grid
        items={OPPONENT_STATES}
        columnCount={isStacked ? 1 : 2}
        renderItem={(state) => {
          const color = state === selectedState ? 'onPrimary' : 'text';
          return (
            <Choice
              accessibilityLabel={t(`opponents.states.${state}`)}
              isSelected={state === selectedState}
              style={styles.state}
              onPress={() => calculator.setOpponentState(position, state)}
            >
              <Row>
                <Icon icon={OPPONENT_STATE_ICONS[state]} size={18} color={color} />
                <Text size="label" weight="bold" color={color}>
                  {t(`opponents.states.${state}`)}
                </Text>
              </Row>
            </Choice>
          );
        }}
      />
      <Button
        label={t(isDealer ? 'opponents.isDealer' : 'opponents.markDealer')}
        tone="secondary"
        isDisabled={isDealer}
        onPress={() => calculator.updateInputs({ seat: SEAT_BY_DEALER_POSITION[position] })}
      />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  coefficient: { flexShrink: 0 },
  state: { minHeight: 56, paddingHorizontal: 14 },
});
