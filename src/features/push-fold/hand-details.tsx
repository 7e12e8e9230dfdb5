import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/plans/format-plan';
import { setAssumptions } from '@/domain/situation/commands/calculator';
import {
  FU_VALUES,
  type HandAssumptions,
  hasAssumedYaku,
  WAIT_KINDS,
} from '@/domain/situation/hand-assumptions';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Choice } from '@/ui/controls/choice';
import { Pressable } from '@/ui/controls/pressable';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Grid } from '@/ui/layout/grid';
import { Column } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { GAP } from '@/ui/theme/theme';

type Details = Pick<HandAssumptions, 'fu' | 'hasYaku' | 'isFuriten' | 'waitKind'>;

/** The less used assumptions: a one-line summary that expands to their controls. */
export const HandDetails = observer(function HandDetails() {
  const { assumptions } = useStores().draft.fields;
  const { fu, isFuriten, waitKind } = assumptions;
  return (
    <ExpandableDetails
      fu={fu}
      hasYaku={hasAssumedYaku(assumptions)}
      isFuriten={isFuriten}
      waitKind={waitKind}
    />
  );
});

const ExpandableDetails = memo(function ExpandableDetails(details: Details) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = joinFacts([
    t('counts.fu', { fu: details.fu }),
    t(details.hasYaku ? 'pushFold.summary.hasYaku' : 'pushFold.summary.noYaku'),
    details.isFuriten && t('pushFold.summary.furiten'),
    t(`pushFold.summary.${details.waitKind}`),
  ]);
  return (
    <>
      <Pressable
        accessibilityLabel={`${t('pushFold.details')}: ${summary}`}
        accessibilityState={{ expanded: isExpanded }}
        style={styles.summary}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text weight="semibold">{summary}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Pressable>
      {isExpanded && <DetailControls {...details} />}
    </>
  );
});

function DetailControls(details: Details) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const { isStacked } = useWindowLayout();

  function changeAssumptions(changes: Partial<HandAssumptions>) {
    draft.applyCommand(setAssumptions, changes);
  }

  function changeHasYaku(hasYaku: boolean) {
    // A yaku is worth at least 1 han.
    changeAssumptions({ hasYaku, han: Math.max(draft.fields.assumptions.han, Number(hasYaku)) });
  }

  return (
    <Column style={styles.controls}>
      <SegmentedControl
        label={t('pushFold.fu')}
        values={FU_VALUES}
        selectedValue={details.fu}
        getValueLabel={(fu) => t('counts.fu', { fu })}
        onChange={(fu) => changeAssumptions({ fu })}
      />
      <SwitchRow
        label={t('pushFold.hasYaku')}
        caption={t('pushFold.hasYakuCaption')}
        isOn={details.hasYaku}
        onChange={changeHasYaku}
      />
      <SwitchRow
        label={t('plans.tags.furiten')}
        caption={t('pushFold.furitenCaption')}
        isOn={details.isFuriten}
        onChange={(isFuriten) => changeAssumptions({ isFuriten })}
      />
      <Text accessibilityRole="header" weight="semibold">
        {t('pushFold.waitKind')}
      </Text>
      <Grid
        items={WAIT_KINDS}
        columnCount={isStacked ? 1 : 3}
        gap={6}
        renderItem={(waitKind) => (
          <Choice
            accessibilityLabel={t(`pushFold.waitKinds.${waitKind}`)}
            isSelected={waitKind === details.waitKind}
            onPress={() => changeAssumptions({ waitKind })}
          >
            <Text
              size="label"
              weight="bold"
              color={waitKind === details.waitKind ? 'onPrimary' : 'text'}
              align="center"
            >
              {t(`pushFold.waitKinds.${waitKind}`)}
            </Text>
          </Choice>
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
    paddingRight: 10,
  },
  controls: { paddingRight: 10, paddingBottom: 10 },
});
