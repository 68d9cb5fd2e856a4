import { useState } from 'react';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { showToast } from '../../components/ToastHost';
import { getEffectiveSerialFormat, isFeatureAllowed } from '../../domain/pro';
import { formatSerial, type SerialFormat } from '../../domain/serial';
import { findSerialProblems, parseSeqNo, type SerialProblems } from '../../domain/serialForm';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProErrorHandler } from '../../hooks/useProErrorHandler';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { getSerialSettings, saveSerialSettings } from '../../services/serialSettings';

export interface SerialForm {
  year: number;
  format: SerialFormat;
  seqNoText: string;
  minSeqNo: number;
  /** The serial that the next certificate would get. */
  example: string;
  problems: SerialProblems;
  isTextAllowed: boolean;
  canSave: boolean;
  changeFormat: (changes: Partial<SerialFormat>) => void;
  setSeqNoText: (text: string) => void;
  saveChanges: () => void;
}

export function useSerialForm(): SerialForm {
  const navigation = useStackNavigation();
  const { database, clock } = useServiceContext();
  const { t } = useTranslation();
  const settings = useSettings();
  const requestConfirmation = useConfirmation();
  const [openedAt] = useState(() => clock.getTime());
  const [saved] = useState(() => getSerialSettings(database, openedAt));
  const [format, setFormat] = useState(saved.format);
  const [seqNoText, setSeqNoText] = useState(String(saved.nextSeqNo));

  const year = openedAt.getFullYear();
  const draft = { format, nextSeqNo: parseSeqNo(seqNoText) };
  const problems = findSerialProblems(draft, saved.nextSeqNo);
  const isChanged = JSON.stringify(draft) !== JSON.stringify(saved);
  const allowLeaving = useLeaveGuard(isChanged, t('serialFormat.discardMessage'));

  function confirmRaise(): Promise<boolean> {
    return requestConfirmation({
      title: t('serialFormat.raiseTitle', { number: draft.nextSeqNo }),
      message: t('serialFormat.raiseMessage'),
      confirmLabel: t('serialFormat.raiseConfirm'),
      isDestructive: true,
    });
  }

  const save = useAction(async () => {
    if (draft.nextSeqNo > saved.nextSeqNo && !(await confirmRaise())) return;
    saveSerialSettings(database, draft, openedAt);
    showToast('success', t('serialFormat.saved'));
    allowLeaving();
    navigation.goBack();
  }, useProErrorHandler('customSerialText'));

  return {
    year,
    format,
    seqNoText,
    minSeqNo: saved.nextSeqNo,
    example: formatSerial(
      { year, seqNo: problems.nextSeqNo ? saved.nextSeqNo : draft.nextSeqNo },
      getEffectiveSerialFormat({ ...settings, serialFormat: format }, openedAt),
    ),
    problems,
    isTextAllowed: isFeatureAllowed('customSerialText', settings, openedAt),
    canSave: isChanged && Object.values(problems).every((problem) => problem === null),
    changeFormat: (changes) => setFormat((current) => ({ ...current, ...changes })),
    setSeqNoText,
    saveChanges: save.run,
  };
}
