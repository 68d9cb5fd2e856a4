import type { ColumnRole } from '../domain/records';
import type { RosterMapping } from './types';

const SINGLE_COLUMN_ROLES: ColumnRole[] = ['name', 'group', 'organization', 'phone'];

export function isNameRole(role: ColumnRole): boolean {
  return role === 'name' || role === 'firstName' || role === 'lastName';
}

export function hasColumnRole({ columns }: RosterMapping, role: ColumnRole): boolean {
  return columns.some((column) => column.role === role);
}

function areRolesExclusive(first: ColumnRole, second: ColumnRole): boolean {
  if (first === second) return SINGLE_COLUMN_ROLES.includes(first);
  return isNameRole(first) && isNameRole(second) && (first === 'name' || second === 'name');
}

/** Gives `role` to one column. A column whose role conflicts with it becomes an extra column. */
export function setColumnRole(mapping: RosterMapping, columnIndex: number, role: ColumnRole): RosterMapping {
  const columns = mapping.columns.map((column, index): RosterMapping['columns'][number] => {
    if (index === columnIndex) return { ...column, role };
    // Beside a new "Last name" column, the name column holds the first name, and the other way round.
    if (column.role === 'name' && role === 'lastName') return { ...column, role: 'firstName' };
    if (column.role === 'name' && role === 'firstName') return { ...column, role: 'lastName' };
    return areRolesExclusive(column.role, role) ? { ...column, role: 'extra' } : column;
  });
  return { ...mapping, columns };
}
