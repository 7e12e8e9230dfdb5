import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FOLD_THRESHOLD_RANGE, LANGUAGE_SETTINGS, THEME_SETTINGS } from '@/domain/settings/settings';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useStores } from '@/stores/stores-context';
import { Icon } from '@/ui/content/icon';
import { LabelWithCaption } from '@/ui/content/label-with-caption';
import { Text } from '@/ui/content/text';
import { Choice } from '@/ui/controls/choice';
import { Pressable } from '@/ui/controls/pressable';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { StepperRow } from '@/ui/controls/stepper';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Card, Divider } from '@/ui/layout/card';
import { FormScrollView } from '@/ui/layout/form-scroll-view';
import { Grid } from '@/ui/layout/grid';
import { TabHeader } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { usePreferences } from '@/ui/theme/preferences';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { CoefficientTable } from './coefficient-table';

export const SettingsScreen = observer(function SettingsScreen() {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { showTileLabels } = usePreferences();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.settings')} />
      <FormScrollView>
        <Card isPadded>
          <StepperRow
            label={t('settings.foldThreshold')}
            caption={t('settings.foldThresholdCaption')}
            value={settings.values.foldThreshold}
            range={FOLD_THRESHOLD_RANGE}
            unit="%"
            onChange={(foldThreshold) => settings.updateSettings({ foldThreshold })}
          />
        </Card>
        <Section title={t('settings.coefficients')}>
          <CoefficientTable />
        </Section>
        <Section title={t('settings.language')}>
          <LanguageGrid />
        </Section>
        <Section title={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            values={THEME_SETTINGS}
            selectedValue={settings.values.theme}
            getValueLabel={(theme) => t(`settings.themes.${theme}`)}
            onChange={(theme) => settings.updateSettings({ theme })}
          />
        </Section>
        <Section title={t('settings.general')}>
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
          <Card>
            <Pressable
              accessibilityLabel={t('about.title')}
              style={styles.aboutLink}
              onPress={() => router.navigate('/about')}
            >
              <Row isSpread>
                <LabelWithCaption label={t('about.title')} caption={t('settings.aboutCaption')} />
                <Icon icon={ChevronRight} color="textMuted" />
              </Row>
            </Pressable>
          </Card>
        </Section>
      </FormScrollView>
    </Screen>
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

const styles = StyleSheet.create({ aboutLink: { padding: SCREEN_PADDING } });
