import { MAX_NAME_LENGTH } from './limits';
import { normalizeLine } from './text';

export type NameProblem = 'nameEmpty' | 'nameTooLong';

export function findNameProblem(name: string): NameProblem | null {
  const codePointCount = Array.from(normalizeLine(name)).length;
  if (codePointCount === 0) return 'nameEmpty';
  return codePointCount > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}
