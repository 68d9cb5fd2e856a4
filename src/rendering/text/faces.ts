import type { FontId } from '../../domain/designOptions';

export type FaceId = FontId | 'system';
