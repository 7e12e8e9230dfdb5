import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';

import { TileRow } from '@/components/tile-row';
import type { Tile } from '@/domain/tiles/tile';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/layout/stack';
import { Sheet } from '@/ui/sheet/sheet';

/** `opponentDiscards` put `classTiles` into the named class. */
const CLASS_EXAMPLES = [
  { name: 'safe', opponentDiscards: ['3p'], classTiles: ['3p'] },
  { name: 'honor', opponentDiscards: [], classTiles: ['1z', '4z', '7z'] },
  { name: 'suji', opponentDiscards: ['4m'], classTiles: ['1m', '7m'] },
  { name: 'doubleSuji', opponentDiscards: ['2s', '8s'], classTiles: ['5s'] },
  { name: 'halfSuji', opponentDiscards: ['2s'], classTiles: ['5s'] },
  { name: 'nonSuji', opponentDiscards: [], classTiles: ['9p', '7p', '5p'] },
] as const satisfies { name: string; opponentDiscards: Tile[]; classTiles: Tile[] }[];

const NOTE_NAMES = ['plans', 'rates', 'points'] as const;
const TILE_WIDTH = 30;

export function InfoSheet({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('pushFoldInfo.title')} onDismiss={onDismiss}>
      <Text size="label" color="textMuted">
        {t('pushFoldInfo.intro')}
      </Text>
      {CLASS_EXAMPLES.map(({ name, opponentDiscards, classTiles }) => (
        <Card key={name} isPadded>
          <Row justify="space-between" canWrap>
            <Text weight="bold">{t(`pushFoldInfo.classes.${name}.title`)}</Text>
            <Row gap={6}>
              {opponentDiscards.length > 0 && (
                <>
                  <TileRow tiles={opponentDiscards} tileWidth={TILE_WIDTH} />
                  <Icon icon={ArrowRight} size={16} color="textMuted" />
                </>
              )}
              <TileRow tiles={classTiles} tileWidth={TILE_WIDTH} />
            </Row>
          </Row>
          <Text size="label" color="textMuted">
            {t(`pushFoldInfo.classes.${name}.text`)}
          </Text>
        </Card>
      ))}
      {NOTE_NAMES.map((name) => (
        <Section key={name} title={t(`pushFoldInfo.notes.${name}.title`)}>
          <Card isPadded>
            <Text size="label">{t(`pushFoldInfo.notes.${name}.text`)}</Text>
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
