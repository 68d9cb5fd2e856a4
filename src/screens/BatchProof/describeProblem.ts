import type { Translate } from '../../i18n/translator';
import type { ProofProblem } from '../../services/batch/proofBatch';

export function describeProblem(problem: ProofProblem, t: Translate): string {
  if (problem.kind === 'overflow') return t('roster.proof.overflow');
  return t(`roster.proof.${problem.kind}`, { placeholder: `{${problem.placeholderName}}` });
}
