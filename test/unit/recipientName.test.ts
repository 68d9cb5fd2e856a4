import { findNameProblem } from '../../src/domain/recipientName';

test.each([
  [0, 'nameEmpty'],
  [80, null],
  [81, 'nameTooLong'],
])('a name of %i supplementary-plane characters has the problem %s', (codePointCount, expectedProblem) => {
  expect(findNameProblem('𠮷'.repeat(codePointCount))).toBe(expectedProblem);
});
