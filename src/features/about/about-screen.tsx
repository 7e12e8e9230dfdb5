import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sigma from 'lucide-react-native/icons/sigma';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { ResultFooterMessage, ResultPanel } from '@/components/result-panel';
import { Tile } from '@/components/tile';
import { Text } from '@/ui/content/text';
import { StackHeader } from '@/ui/layout/header';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';
import { Column, Row } from '@/ui/layout/stack';

import { ExpandableSection } from './expandable-section';
import { FormulaExplainer } from './formula-explainer';
import { WinRateComparison } from './win-rate-comparison';

const TEXT_SECTIONS = [
  { name: 'roundModel', icon: Scale },
  { name: 'hands', icon: ScanSearch },
  { name: 'surprises', icon: Lightbulb },
  { name: 'accuracy', icon: Target },
  { name: 'limits', icon: CircleSlash },
  { name: 'glossary', icon: BookOpen },
  { name: 'privacy', icon: ShieldCheck },
  { name: 'credits', icon: Heart },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScreenScrollView>
        <ResultPanel footer={<ResultFooterMessage message={t('about.tagline')} />}>
          <Row gap={14}>
            <Tile tile="7z" width={44} isDecorative />
            <Column gap={0} isFlexible>
              <Text size="subtitle" weight="bold" color="resultText">
                {t('about.appName')}
              </Text>
              <Text size="label" color="resultMuted">
                {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
              </Text>
            </Column>
          </Row>
        </ResultPanel>
        <ExpandableSection icon={Percent} title={t('about.winRate.title')}>
          <WinRateComparison />
          <SectionEntries name="winRate" />
        </ExpandableSection>
        <ExpandableSection icon={Sigma} title={t('about.formulas.title')}>
          <FormulaExplainer />
        </ExpandableSection>
        {TEXT_SECTIONS.map(({ name, icon }) => (
          <ExpandableSection key={name} icon={icon} title={t(`about.${name}.title`)}>
            <SectionEntries name={name} />
          </ExpandableSection>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

function SectionEntries({ name }: { name: 'winRate' | (typeof TEXT_SECTIONS)[number]['name'] }) {
  const { t } = useTranslation();
  return t(`about.${name}.entries`, { returnObjects: true }).map(({ title, text }) => (
    <Column key={title} accessible gap={0}>
      <Text weight="bold">{title}</Text>
      <Text color="textMuted">{text}</Text>
    </Column>
  ));
}
