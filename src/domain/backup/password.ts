export type PasswordProblem = 'empty' | 'mismatch';

export function findPasswordProblem(password: string, repeatedPassword: string): PasswordProblem | null {
  if (password === '') return 'empty';
  return password === repeatedPassword ? null : 'mismatch';
}
