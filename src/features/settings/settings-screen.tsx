import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { findRankPointPreset } from '@/domain/placement/rank-point-presets';
import { FOLD_THRESHOLD_RANGE, LANGUAGE_SETTINGS, THEME_SETTINGS } from '@/domain/settings/settings';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { Choice } from '@/ui/controls/choice';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { StepperRow } from '@/ui/controls/stepper';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Card, Divider } from '@/ui/layout/card';
import { FormScrollView } from '@/ui/layout/form-scroll-view';
import { Grid } from '@/ui/layout/grid';
import { TabHeader } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { usePreferences } from '@/ui/theme/preferences';

import { CoefficientTable } from './coefficient-table';
import { LinkRow } from './link-row';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.settings')} />
      <FormScrollView>
        <Card>
          <GameLink />
        </Card>
        <Card isPadded>
          <FoldThresholdStepper />
        </Card>
        <Section title={t('settings.coefficients')}>
          <CoefficientTable />
        </Section>
        <Section title={t('settings.language')}>
          <LanguageGrid />
        </Section>
        <Section title={t('settings.theme')}>
          <ThemeControl />
        </Section>
        <Section title={t('settings.general')}>
          <GeneralSwitches />
          <Card>
            <LinkRow label={t('about.title')} caption={t('settings.aboutCaption')} href="/about" />
          </Card>
        </Section>
      </FormScrollView>
    </Screen>
  );
}

const GameLink = observer(function GameLink() {
  const { t } = useTranslation();
  const rules = useStores().settings.values.gameRules;
  const preset = findRankPointPreset(rules);
  const summary = [
    t(`gameSettings.lengths.${rules.length}`),
    t(rules.hasRedFives ? 'gameSettings.withRedFives' : 'gameSettings.withoutRedFives'),
    preset === null ? t('gameSettings.customRankPoints') : t(`gameSettings.presets.${preset.id}.name`),
  ];
  return <LinkRow label={t('gameSettings.title')} caption={summary.join(' · ')} href="/game-settings" />;
});

const FoldThresholdStepper = observer(function FoldThresholdStepper() {
  const { t } = useTranslation();
  const { settings } = useStores();
  return (
    <StepperRow
      label={t('settings.foldThreshold')}
      caption={t('settings.foldThresholdCaption')}
      value={settings.values.foldThreshold}
      range={FOLD_THRESHOLD_RANGE}
      unit="%"
      onChange={(foldThreshold) => settings.updateSettings({ foldThreshold })}
    />
  );
});

const ThemeControl = observer(function ThemeControl() {
  const { t } = useTranslation();
  const { settings } = useStores();
  return (
    <SegmentedControl
      label={t('settings.theme')}
      values={THEME_SETTINGS}
      selectedValue={settings.values.theme}
      getValueLabel={(theme) => t(`settings.themes.${theme}`)}
      onChange={(theme) => settings.updateSettings({ theme })}
    />
  );
});

const GeneralSwitches = observer(function GeneralSwitches() {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { showTileLabels } = usePreferences();
  return (
    <Card isPadded>
      <SwitchRow
        label={t('settings.haptics')}
        caption={t('settings.hapticsCaption')}
        isOn={settings.values.haptics}
        onChange={(haptics) => settings.updateSettings({ haptics })}
      />
      <Divider />
      <SwitchRow
        label={t('settings.tileLabels')}
        caption={t('settings.tileLabelsCaption')}
        isOn={showTileLabels}
        onChange={(isOn) => settings.updateSettings({ showTileLabels: isOn })}
      />
    </Card>
  );
});

const LanguageGrid = observer(function LanguageGrid() {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { isStacked } = useWindowLayout();
  const selectedLanguage = settings.values.language;
  return (
    <Grid
      items={LANGUAGE_SETTINGS}
      columnCount={isStacked ? 2 : 3}
      gap={6}
      renderItem={(language) => {
        const label = language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language];
        const isSelected = language === selectedLanguage;
        return (
          <Choice
            accessibilityLabel={label}
            isSelected={isSelected}
            onPress={() => settings.updateSettings({ language })}
          >
            <Text
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
            >
              {label}
            </Text>
          </Choice>
        );
      }}
    />
  );
});
