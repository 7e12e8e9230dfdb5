import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TileRow } from '@/components/tile-row';
import { OPPONENT_POSITIONS, type OpponentPosition } from '@/domain/rules/seats';
import { type Call, type LegalCall, listCallTiles } from '@/domain/situation/legal-calls';
import type { Tile } from '@/domain/tiles/tile';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Card, Divider } from '@/ui/layout/card';
import { Grid } from '@/ui/layout/grid';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { SheetButton } from '@/ui/sheet/sheet-button';
import { GAP } from '@/ui/theme/theme';

const TILE_WIDTH = 48;

type CallOptionsProps = {
  call: LegalCall;
  /** The red five that the called tile may be. */
  redFive: Tile | undefined;
  onConfirm: (call: Call, position: OpponentPosition) => void;
};

/** Asks what a row leaves open: who discarded the tile, and whether it was a red five. */
export function CallOptions({ call, redFive, onConfirm }: CallOptionsProps) {
  const { t } = useTranslation();
  const { isStacked } = useWindowLayout();
  const [calledTile, setCalledTile] = useState(call.calledTile);
  const selectedCall = { ...call, calledTile };
  return (
    <>
      <Card isPadded>
        <Row justify="center" style={styles.meld}>
          <TileRow tiles={listCallTiles(selectedCall)} tileWidth={TILE_WIDTH} />
        </Row>
        {redFive && (
          <>
            <Divider />
            <SwitchRow
              label={t('callOrPass.calledRedFive')}
              isOn={calledTile === redFive}
              onChange={(isOn) => setCalledTile(isOn ? redFive : call.calledTile)}
            />
          </>
        )}
      </Card>
      {call.kind === 'chi' ? (
        <SheetButton label={t('callOrPass.kinds.chi')} onPress={() => onConfirm(selectedCall, 'left')} />
      ) : (
        <Section title={t('callOrPass.discarderQuestion')}>
          <Grid
            items={OPPONENT_POSITIONS}
            columnCount={isStacked ? 1 : OPPONENT_POSITIONS.length}
            renderItem={(position) => (
              <SheetButton
                label={t(`opponents.positions.${position}`)}
                isDisabled={!call.positions.includes(position)}
                onPress={() => onConfirm(selectedCall, position)}
              />
            )}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ meld: { paddingVertical: GAP } });
