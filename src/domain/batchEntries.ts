import { CERTIFICATE_STATUSES, type Certificate, type CertificateStatus } from './records';

/** A certificate as the lists of its batch show it. */
export interface BatchEntry extends Pick<Certificate, 'id' | 'name' | 'group' | 'serial' | 'status'> {
  rowIndex: number;
}

export type StatusFilter = 'all' | 'unsent' | 'sent' | 'delivered' | 'undelivered';

export interface EntryFilter {
  status: StatusFilter;
  /** Part of a name, a group or a serial. The empty string matches every entry. */
  query: string;
}

export const STATUSES_BY_FILTER: Record<StatusFilter, readonly CertificateStatus[]> = {
  all: CERTIFICATE_STATUSES,
  unsent: ['saved', 'skipped'],
  sent: ['sent'],
  delivered: ['delivered'],
  undelivered: ['saved', 'skipped', 'sent'],
};

export const ALL_ENTRIES: EntryFilter = { status: 'all', query: '' };
export const UNDELIVERED_ENTRIES: EntryFilter = { status: 'undelivered', query: '' };
