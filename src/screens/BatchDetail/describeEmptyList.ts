import type { EmptyViewProps } from '../../components/states/EmptyView';
import type { Translate } from '../../i18n/translator';
import type { RecipientList } from './useRecipientList';

export function describeEmptyBatch(t: Translate, onAddRecipient: () => void): EmptyViewProps {
  return {
    icon: 'people-outline',
    title: t('batch.emptyTitle'),
    actions: [{ label: t('batch.addRecipient'), variant: 'secondary', onPress: onAddRecipient }],
  };
}

export function describeNoMatch(t: Translate, list: RecipientList): EmptyViewProps {
  function clearFilter(): void {
    list.setQueryText('');
    list.setStatus('all');
  }

  const actions = [{ label: t('batch.showEveryone'), variant: 'secondary' as const, onPress: clearFilter }];
  return list.filter.query === ''
    ? { icon: 'funnel-outline', title: t('batch.noStatusMatch'), actions }
    : { icon: 'search-outline', title: t('batch.noMatch'), message: t('batch.noMatchHint'), actions };
}
