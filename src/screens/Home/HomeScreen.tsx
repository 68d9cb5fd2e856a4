import type { ReactElement } from 'react';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusBadge } from '../../components/StatusBadge';
import { TextButton } from '../../components/TextButton';
import type { Database } from '../../db/database';
import { getPrefilledOrganization } from '../../domain/settings';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import type { TranslationKey } from '../../i18n/translator';
import { useStackNavigation, type TemplatePurpose } from '../../navigation/routes';
import { listEditorDrafts } from '../../services/editor/editorDrafts';
import { listRecentWork, type WorkSummary } from '../../services/recentWork';
import { QuickActions } from './QuickActions';
import { WelcomeView } from './WelcomeView';
import { WorkCard } from './WorkCard';
import { WorkSummaryCard } from './WorkSummaryCard';

const RECENT_WORK_COUNT = 6;

function listHomeWork(database: Database): WorkSummary[] {
  return listRecentWork(database, RECENT_WORK_COUNT);
}

function getGreetingKey(hour: number): TranslationKey {
  if (hour >= 5 && hour < 12) return 'home.morning';
  return hour >= 12 && hour < 18 ? 'home.afternoon' : 'home.evening';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServiceContext();
  const navigation = useStackNavigation();
  const organization = getPrefilledOrganization(useSettings());
  const drafts = useDatabaseQuery(listEditorDrafts);
  const recentWork = useDatabaseQuery(listHomeWork);

  function openTemplatePicker(purpose: TemplatePurpose): void {
    navigation.navigate('TemplatePicker', { purpose });
  }

  if (drafts.length === 0 && recentWork.length === 0) {
    return (
      <ScrollLayout title={t('common.appName')}>
        <WelcomeView onCreate={openTemplatePicker} />
      </ScrollLayout>
    );
  }

  return (
    <ScrollLayout
      overline={t(getGreetingKey(clock.getTime().getHours()))}
      title={organization || t('common.appName')}
    >
      <QuickActions onCreate={openTemplatePicker} />
      <SectionTitle
        title={t('home.recent')}
        trailing={
          recentWork.length > 0 && (
            <TextButton label={t('home.seeAll')} onPress={() => navigation.navigate('AllWork')} />
          )
        }
      />
      {drafts.map(({ id, title, design, values }) => (
        <WorkCard
          key={id}
          design={design}
          values={values}
          title={title}
          subtitle={t('home.notSaved')}
          badge={<StatusBadge tone="warning" label={t('home.draft')} />}
          onPress={() => navigation.navigate('Editor', { mode: 'resumeDraft', draftId: id })}
        />
      ))}
      {recentWork.map((summary) => (
        <WorkSummaryCard key={summary.id} summary={summary} />
      ))}
    </ScrollLayout>
  );
}
