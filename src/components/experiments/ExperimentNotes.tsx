import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Experiment } from '../../types/content';
import { SectionCard } from '../common/SectionCard';
import { SegmentedControl } from '../common/SegmentedControl';
import { AdultRoleTag } from './AdultRoleTag';
import { SafetyRules } from './SafetyRules';
import { SummaryNote } from './SummaryNote';

const TABS = ['safety', 'summary'] as const;

interface ExperimentNotesProps {
  experiment: Experiment;
}

/** Memoized, because its screen renders four times a second during playback. */
export const ExperimentNotes = memo(function ExperimentNotesView({
  experiment,
}: ExperimentNotesProps) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('safety');
  return (
    <>
      <SegmentedControl
        options={TABS.map(tab => ({ value: tab, label: t(`experiments.tabs.${tab}`) }))}
        selectedValue={selectedTab}
        onSelect={setSelectedTab}
      />
      {selectedTab === 'safety' ? (
        <SectionCard
          title={t(`experiments.safetyTitles.${experiment.adultRole}`)}
          image="characters/owl-safety"
          spokenText={experiment.safetyNote}
        >
          <AdultRoleTag adultRole={experiment.adultRole} />
          <SafetyRules experiment={experiment} />
        </SectionCard>
      ) : (
        <SummaryNote experiment={experiment} />
      )}
    </>
  );
});
