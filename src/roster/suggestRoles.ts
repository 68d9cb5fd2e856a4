import type { ColumnRole } from '../domain/records';
import { getNameScore, holdsDataValues, holdsGroups, holdsNameParts, holdsPhones } from './columnContent';
import { isNameRole } from './columnRoles';
import { EXACT_SCORE, isMobileHeader, matchHeader, type HeaderMatch } from './matchHeader';

export interface ColumnSample {
  /** Empty if the column has no header. */
  header: string;
  /** The first filled cells. */
  cells: string[];
}

interface Candidate extends ColumnSample {
  match: HeaderMatch | null;
  role: ColumnRole;
}

/** Drops a match that the cells contradict, as those of "Student ID", "Class rank" and "Phone type" do. */
function matchColumn({ header, cells }: ColumnSample): HeaderMatch | null {
  const match = matchHeader(header);
  if (!match) return null;
  if (isNameRole(match.role) && holdsDataValues(cells)) return null;
  if (match.score >= EXACT_SCORE || cells.length === 0) return match;
  if (match.role === 'phone') return cells.some((cell) => /\p{Nd}/u.test(cell)) ? match : null;
  if (isNameRole(match.role)) return getNameScore(cells) > 0 ? match : null;
  return holdsDataValues(cells) ? null : match;
}

function getScore(columns: Candidate[]): number {
  return Math.max(0, ...columns.map(({ match }) => match?.score ?? 0));
}

/** Returns the columns whose headers match `role` best. Of equal headers, only the first counts. */
function listBestMatches(columns: Candidate[], role: ColumnRole): Candidate[] {
  const matches = columns.filter(({ match }) => match?.role === role);
  return matches.filter(
    (column) =>
      column.match?.score === getScore(matches) &&
      column === matches.find(({ header }) => header === column.header),
  );
}

function assignRole(columns: Candidate[], role: ColumnRole): void {
  for (const column of columns) column.role = role;
}

function includesPart(name: Candidate, part: Candidate): boolean {
  return part.cells.every((partCell) => name.cells.some((cell) => cell.includes(partCell)));
}

function assignNameByHeader(columns: Candidate[]): void {
  const names = listBestMatches(columns, 'name')
    .sort((first, second) => getNameScore(second.cells) - getNameScore(first.cells))
    .slice(0, 1);
  const [firstNames, lastNames] = (['firstName', 'lastName'] as const)
    .map((role) => listBestMatches(columns, role))
    .map((matches) => (getScore(matches) >= getScore(names) ? matches : []));
  const parts = [...firstNames, ...lastNames];
  const hasName = names.length > 0 && getScore(names) >= getScore(parts);
  if (
    hasName &&
    (parts.length === 0 || parts.some((part) => part.cells.length > 0 && includesPart(names[0], part)))
  ) {
    assignRole(names, 'name');
    return;
  }
  assignRole(firstNames, 'firstName');
  assignRole(lastNames, 'lastName');
  // "Nombre" beside "Apellidos" is the first name, and "Nom" beside "Prénom" is the last name.
  if (hasName) assignRole(names, lastNames.length > 0 ? 'firstName' : 'lastName');
}

function listUnassigned(columns: Candidate[]): Candidate[] {
  return columns.filter(({ role }) => role === 'extra');
}

function assignNameByContent(columns: Candidate[]): void {
  const candidates = listUnassigned(columns);
  const bestScore = Math.max(...candidates.map(({ cells }) => getNameScore(cells)));
  // Names usually come first, so an earlier column wins unless a later one is clearly better.
  const name = candidates.find(
    ({ cells }) => !holdsDataValues(cells) && getNameScore(cells) >= bestScore * 0.75,
  );
  if (!name) return;
  const next = candidates.find((column) => column === columns[columns.indexOf(name) + 1]);
  if (next?.header === '' && holdsNameParts(name.cells) && holdsNameParts(next.cells)) {
    name.role = 'firstName';
    next.role = 'lastName';
  } else {
    name.role = 'name';
  }
}

/** A mobile number is preferred, because certificates are sent by text. */
function findPhoneColumn(columns: Candidate[]): Candidate | undefined {
  return (
    columns.find(
      ({ match, header, cells }) => match?.role === 'phone' && cells.length > 0 && isMobileHeader(header),
    ) ??
    listBestMatches(columns, 'phone').at(0) ??
    listUnassigned(columns).find(({ header, cells }) => !/\bid\b/i.test(header) && holdsPhones(cells))
  );
}

/** Returns a role for each column, from its header or otherwise from its cells. */
export function suggestRoles(samples: ColumnSample[]): ColumnRole[] {
  const columns = samples.map((sample): Candidate => ({
    ...sample,
    match: matchColumn(sample),
    role: 'extra',
  }));
  assignNameByHeader(columns);
  assignRole(listBestMatches(columns, 'group').slice(0, 1), 'group');
  assignRole(listBestMatches(columns, 'organization').slice(0, 1), 'organization');
  const phone = findPhoneColumn(columns);
  if (phone) phone.role = 'phone';
  if (!columns.some(({ role }) => isNameRole(role))) assignNameByContent(columns);
  if (columns.every(({ header }) => header === '')) {
    const groups = listUnassigned(columns).filter(({ cells }) => holdsGroups(cells));
    assignRole(groups.slice(0, 1), 'group');
  }
  return columns.map(({ role }) => role);
}
