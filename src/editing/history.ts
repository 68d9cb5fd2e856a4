export interface History<State> {
  past: State[];
  present: State;
  future: State[];
  lastEdit: EditStamp | null;
}

/** Edits with the same `groupKey` that follow each other closely are one undo step. */
export interface EditStamp {
  groupKey: string;
  timeMs: number;
}

const MAX_UNDO_STEP_COUNT = 100;
const GROUPING_TIMEOUT_MS = 1500;

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [], lastEdit: null };
}

export function recordEdit<State>(
  { past, present, lastEdit }: History<State>,
  newState: State,
  edit: EditStamp | null,
): History<State> {
  const isGrouped =
    edit !== null &&
    edit.groupKey === lastEdit?.groupKey &&
    edit.timeMs - lastEdit.timeMs <= GROUPING_TIMEOUT_MS;
  return {
    past: isGrouped ? past : [...past, present].slice(-MAX_UNDO_STEP_COUNT),
    present: newState,
    future: [],
    lastEdit: edit,
  };
}

export function undoEdit<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return {
    past: past.slice(0, -1),
    present: past[past.length - 1],
    future: [present, ...future],
    lastEdit: null,
  };
}

export function redoEdit<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1), lastEdit: null };
}
