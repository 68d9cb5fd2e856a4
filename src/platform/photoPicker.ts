export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(): Promise<PhotoPickResult>;
}
