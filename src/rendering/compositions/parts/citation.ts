import { limitWidth } from '../../layout/containers';
import { createField } from '../../layout/field';
import { createOrnament } from '../../layout/graphics';
import type { StackItem } from '../../layout/stack';
import { buildBar, buildDiamondRule } from '../ornaments/rules';

/** About 70 characters: longer lines are hard to read. */
const MAX_BODY_WIDTH = 500;

/** The lead-in, the recipient and the body, which read as one sentence. */
export const CENTERED_CITATION: StackItem[] = [
  limitWidth(createField('leadIn'), MAX_BODY_WIDTH),
  4,
  createField('name'),
  2,
  createOrnament(buildDiamondRule, { width: 340, height: 10 }),
  4,
  limitWidth(createField('group'), MAX_BODY_WIDTH),
  6,
  limitWidth(createField('body'), MAX_BODY_WIDTH),
];

export const START_CITATION: StackItem[] = [
  createField('leadIn', { align: 'start', fontSize: 19 }),
  3,
  createField('name', { align: 'start' }),
  createField('group', { align: 'start' }),
  7,
  createOrnament(buildBar, { width: 64, height: 3 }, 'start'),
  12,
  limitWidth(createField('body', { align: 'start', fontSize: 19, lineCount: 6 }), MAX_BODY_WIDTH, 'start'),
];
