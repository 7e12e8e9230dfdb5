import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatWind } from '@/components/format-round';
import { OPPONENT_STATE_ICONS } from '@/components/opponent-chip';
import { joinFacts } from '@/components/plans/format-plan';
import { COEFFICIENT_NAMES } from '@/domain/odds/coefficients';
import { type OpponentPosition, SEAT_BY_DEALER_POSITION } from '@/domain/rules/seats';
import { setSeat } from '@/domain/situation/commands/calculator';
import { setOpponentState } from '@/domain/situation/commands/opponents';
import { OPPONENT_STATES } from '@/domain/situation/opponents';
import { countRemainingDraws } from '@/domain/situation/wall';
import { formatPercent } from '@/i18n/format';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { Text } from '@/ui/content/text';
import { Choice } from '@/ui/controls/choice';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Card } from '@/ui/layout/card';
import { Grid } from '@/ui/layout/grid';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { Sheet } from '@/ui/sheet/sheet';
import { SCREEN_PADDING } from '@/ui/theme/theme';

type OpponentSheetProps = { position: OpponentPosition; onDismiss: () => void };

export const OpponentSheet = observer(function OpponentSheet({ position, onDismiss }: OpponentSheetProps) {
  const { t } = useTranslation();
  const { calculator, draft, settings } = useStores();
  const { isStacked } = useWindowLayout();
  const selectedState = draft.fields.opponents[position].state;
  const coefficients = settings.values.coefficients[selectedState];

  return (
    <Sheet
      title={t(`opponents.titles.${position}`)}
      titleAccessory={<Text weight="semibold">{t('counts.drawsLeft', { count: calculator.drawCount })}</Text>}
      onDismiss={onDismiss}
    >
      <Card isPadded>
        {COEFFICIENT_NAMES.map((name) => (
          <Row key={name} accessible justify="space-between">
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
              onPress={() => draft.applyCommand(setOpponentState, position, state)}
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
      <DealerSwitch position={position} />
    </Sheet>
  );
});

/** The dealer's position decides the player's seat, and with it the draws. */
const DealerSwitch = observer(function DealerSwitch({ position }: { position: OpponentPosition }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const { situation } = draft;
  const seat = SEAT_BY_DEALER_POSITION[position];
  const isDealer = situation.seat === seat;
  const drawChange =
    countRemainingDraws(setSeat(situation, seat)) -
    countRemainingDraws(isDealer ? setSeat(situation, null) : situation);

  return (
    <Card style={styles.dealerCard}>
      <SwitchRow
        label={t('opponents.isDealer')}
        caption={joinFacts([
          t('opponents.resultingSeat', { seat: formatWind(t, seat) }),
          drawChange > 0 && t('opponents.gainedDraw'),
          drawChange < 0 && t('opponents.lostDraw'),
        ])}
        isOn={isDealer}
        onChange={(isOn) => draft.applyCommand(setSeat, isOn ? seat : null)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  dealerCard: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 },
  coefficient: { flexShrink: 0 },
  state: { minHeight: 56, paddingHorizontal: 14 },
});
