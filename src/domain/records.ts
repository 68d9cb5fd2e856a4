// Timestamps in these records are ISO 8601 strings in UTC.
import type { CertificateDesign, FieldValues } from './design';
import type { SerialNumber } from './serial';

/** A template in My forms. Built-in templates are in the catalog, not in the database. */
export interface CustomTemplate {
  id: string;
  name: string;
  design: CertificateDesign;
  /** The content hash of the template file, or null for a template made on this device. */
  importHash: string | null;
  createdAt: string;
}

export const CERTIFICATE_STATUSES = ['saved', 'sent', 'delivered', 'skipped'] as const;
export type CertificateStatus = (typeof CERTIFICATE_STATUSES)[number];

export interface Certificate extends FieldValues, SerialNumber {
  id: string;
  batchId: string | null;
  recipientId: string | null;
  /** The built-in or custom template that it started from, which may have been deleted since. */
  templateId: string;
  /** The immutable design snapshot. */
  designId: string;
  docTitle: string;
  phone: string | null;
  status: CertificateStatus;
  issuedAt: string;
  sentAt: string | null;
  deliveredAt: string | null;
  correctedAt: string | null;
}

/** The record of an issued serial. It outlives its certificate as a voided entry. */
export interface LogEntry extends SerialNumber {
  id: string;
  certificateId: string;
  serial: string;
  recipientName: string;
  docTitle: string;
  /** Empty for a single certificate. */
  batchTitle: string;
  issuedAt: string;
  deliveredAt: string | null;
  correctedAt: string | null;
  voided: boolean;
}

export const BATCH_STATUSES = ['draft', 'generating', 'ready', 'cancelled'] as const;
export type BatchStatus = (typeof BATCH_STATUSES)[number];

export const COLUMN_ROLES = [
  'name',
  'firstName',
  'lastName',
  'group',
  'organization',
  'phone',
  'extra',
  'ignored',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** How the columns of a roster were matched, in column order. */
export interface FieldMap {
  columns: { header: string; role: ColumnRole }[];
  isLastNameFirst: boolean;
}

/** Values that every certificate of a batch has, unless its roster row supplies one. */
export type BatchValues = Pick<FieldValues, 'group' | 'organization' | 'date' | 'signerName'>;

export interface Batch {
  id: string;
  title: string;
  templateId: string;
  /** The snapshot that new and unsent certificates of the batch use. */
  designId: string;
  sharedValues: BatchValues;
  fieldMap: FieldMap | null;
  parentBatchId: string | null;
  status: BatchStatus;
  createdAt: string;
}

export interface RecipientFields {
  name: string;
  group: string | null;
  organization: string | null;
  phone: string | null;
  extra: Record<string, string>;
}

export interface Recipient extends RecipientFields {
  id: string;
  batchId: string;
  rowIndex: number;
}
