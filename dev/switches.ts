import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { OWNED_PLANS, STORE_RESPONSES } from './fakes/fakeBilling';

const flagSchema = z.union([z.boolean(), z.stringbool()]).default(false);

/** docs/development.md describes each switch. */
export const switchesSchema = z.object({
  sampleData: z.enum(['none', 'small', 'large']).default('none'),
  photoPermissionDenied: flagSchema,
  scanResult: z.enum(['scanned', 'cancelled', 'denied', 'unavailable']).default('scanned'),
  smsUnavailable: flagSchema,
  composeResult: z.enum(['sent', 'cancelled', 'unknown']).default('sent'),
  ownedPlan: z.enum(OWNED_PLANS).default('none'),
  storeResponse: z.enum(STORE_RESPONSES).default('normal'),
  diskFull: flagSchema,
  databaseFailsToOpen: flagSchema,
  databaseNewerVersion: flagSchema,
  locale: z.string().default(''),
  time: z.string().default(''),
});

export type Switches = z.output<typeof switchesSchema>;

export const switchStore = createStore<Switches>(() => switchesSchema.parse({}));
