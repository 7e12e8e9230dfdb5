import Shield from 'lucide-react-native/icons/shield';
import { StyleSheet, View } from 'react-native';

import type { PlanKey } from '@/domain/situation/situation';
import { Icon } from '@/ui/content/icon';
import type { ColorName } from '@/ui/theme/theme';

import { Tile } from '../tile';

type PlanTileProps = { plan: PlanKey; width: number; iconColor: ColorName };

/** The tile that `plan` discards, or an icon for a Fold that names none. */
export function PlanTile({ plan, width, iconColor }: PlanTileProps) {
  if (plan.discardTile !== null) return <Tile tile={plan.discardTile} width={width} />;
  if (plan.action !== 'fold') return null;
  return (
    <View style={[styles.icon, { width }]}>
      <Icon icon={Shield} size={width * 0.8} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({ icon: { alignItems: 'center' } });
