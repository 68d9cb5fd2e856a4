import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { EmptyView } from '../../components/states/EmptyView';
import type { Database } from '../../db/database';
import { ALL_ENTRIES } from '../../domain/batchEntries';
import { CEREMONY_ORDERS, orderEntries, type CeremonyOrder } from '../../domain/ceremonyOrder';
import { clamp } from '../../domain/clamp';
import { useBatchDesign } from '../../hooks/useBatchDesign';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { listBatchEntries } from '../../services/batch/batchQueries';
import { CeremonyBackground } from './CeremonyBackground';
import { CeremonyFooter, CeremonyHeader } from './CeremonyBars';
import { JumpList } from './JumpList';
import { NameDisplay } from './NameDisplay';
import { StepGestureArea } from './StepGestureArea';
import { useFullScreen } from './useFullScreen';

export function CeremonyScreen({ route, navigation }: ScreenProps<'Ceremony'>): ReactElement {
  const { batchId } = route.params;
  const { t, language } = useTranslation();
  const title = useBatchDesign(batchId)?.batch.title ?? '';
  const [order, setOrder] = useState<CeremonyOrder>('list');
  const [index, setIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState<'order' | 'jump' | null>(null);
  const listedEntries = useDatabaseQuery(
    useCallback((database: Database) => listBatchEntries(database, batchId, ALL_ENTRIES), [batchId]),
  );
  const entries = useMemo(
    () => orderEntries(listedEntries, order, language),
    [listedEntries, order, language],
  );
  const entry = entries.at(index);
  useFullScreen();

  useEffect(() => {
    if (entry) AccessibilityInfo.announceForAccessibility(entry.name);
  }, [entry]);

  function moveIndex(step: number): void {
    setIndex((current) => clamp(current + step, 0, entries.length - 1));
  }

  function closeSheet(): void {
    Keyboard.dismiss();
    setOpenSheet(null);
  }

  function jumpToIndex(chosenIndex: number): void {
    setIndex(chosenIndex);
    closeSheet();
  }

  function changeOrder(chosenOrder: CeremonyOrder): void {
    if (chosenOrder !== order) setIndex(0);
    setOrder(chosenOrder);
  }

  if (!entry) {
    return (
      <CeremonyBackground>
        <EmptyView
          icon="people-outline"
          title={t('batch.emptyTitle')}
          actions={[{ label: t('common.close'), onPress: navigation.goBack }]}
        />
      </CeremonyBackground>
    );
  }
  return (
    <CeremonyBackground>
      <CeremonyHeader
        title={title}
        position={index + 1}
        totalCount={entries.length}
        onClose={navigation.goBack}
        onChooseOrder={() => setOpenSheet('order')}
        onJump={() => setOpenSheet('jump')}
      />
      <StepGestureArea onStep={moveIndex}>
        <NameDisplay entry={entry} />
      </StepGestureArea>
      <CeremonyFooter isFirst={index === 0} nextName={entries.at(index + 1)?.name} onStep={moveIndex} />
      <OptionSheet
        isOpen={openSheet === 'order'}
        title={t('ceremony.order')}
        options={CEREMONY_ORDERS.map((value) => ({ value, title: t(`ceremony.orders.${value}`) }))}
        value={order}
        onChange={changeOrder}
        onClose={closeSheet}
      />
      <Sheet isOpen={openSheet === 'jump'} title={t('ceremony.jump')} hasList onClose={closeSheet}>
        <JumpList batchId={batchId} entries={entries} currentIndex={index} onChoose={jumpToIndex} />
      </Sheet>
    </CeremonyBackground>
  );
}
