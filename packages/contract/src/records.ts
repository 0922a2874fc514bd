import { ITEM_KINDS } from '@iptv-player/sources';
import type { Connection, SourceOptions } from '@iptv-player/sources';
import { z } from 'zod';
import {
  MAX_LENGTH,
  addressRule,
  idSchema,
  keySchema,
  loginRule,
  secondsSchema,
  timeSchema,
  userAgentRule,
} from './inputs';

export const MAX_RECORDS_PER_CALL = 200;
export const PROGRESS_SYNC_MS = 10_000;

export const sourceTypeSchema = z.enum(['xtream', 'm3u']);

export const connectionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('xtream'),
    serverUrl: addressRule,
    username: loginRule,
    password: loginRule,
  }),
  z.object({ type: z.literal('m3u'), playlistUrl: addressRule, guideUrl: addressRule.nullable() }),
]) satisfies z.ZodType<Connection>;

export const sourceOptionsSchema = z.object({
  userAgent: userAgentRule.nullable(),
  liveFormat: z.enum(['auto', 'hls', 'ts']),
  guideShiftMinutes: z.number().min(-10_080).max(10_080),
  encoding: z.string().max(64).nullable(),
}) satisfies z.ZodType<SourceOptions>;

const title = z.string().max(MAX_LENGTH.title);
const itemKind = z.enum(ITEM_KINDS);
const ofSource = { sourceId: idSchema, updatedAt: timeSchema };
const ofItem = { ...ofSource, itemKey: keySchema };
const ofPlayable = { ...ofItem, episodeKey: keySchema.nullable() };

const source = z.object({
  type: z.literal('source'),
  ...ofSource,
  value: z
    .object({
      type: sourceTypeSchema,
      name: title,
      options: sourceOptionsSchema,
      createdAt: timeSchema,
      /** Null from a device that has lost the secrets; the account's copy then stays. */
      connection: connectionSchema.nullable(),
    })
    .nullable(),
});

const listEntry = z.object({
  type: z.literal('listEntry'),
  ...ofItem,
  list: z.enum(['favourite', 'watchLater']),
  value: z.object({ itemKind, title }).nullable(),
});

const progress = z.object({
  type: z.literal('progress'),
  ...ofPlayable,
  value: z.object({ title, positionSec: secondsSchema, durationSec: secondsSchema }),
});

const hiddenCategory = z.object({
  type: z.literal('hiddenCategory'),
  ...ofSource,
  itemKind,
  categoryId: keySchema,
  value: z.boolean(),
});

const subtitleChoice = z.object({
  type: z.literal('subtitleChoice'),
  ...ofPlayable,
  value: z
    .object({
      label: title,
      onlineId: idSchema.nullable(),
      delayMs: z.number().min(-10_000).max(10_000),
    })
    .nullable(),
});

// One record for each preference, so that changes to two of them never conflict.
const ofPreference = { type: z.literal('preference'), updatedAt: timeSchema };
const preference = z.discriminatedUnion('name', [
  z.object({
    ...ofPreference,
    name: z.literal('uiLanguage'),
    value: z.enum(['system', 'en', 'tr']),
  }),
  z.object({
    ...ofPreference,
    name: z.enum(['audioLanguage', 'subtitleLanguage']),
    value: z.string().max(64).nullable(),
  }),
  z.object({
    ...ofPreference,
    name: z.enum(['analyticsOn', 'crashReportsOn']),
    value: z.boolean(),
  }),
]);

/** One version of one thing that syncs. Deleting it leaves a record with a null value. */
export const syncRecordSchema = z.discriminatedUnion('type', [
  source,
  listEntry,
  progress,
  hiddenCategory,
  subtitleChoice,
  preference,
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;
type RecordType = SyncRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<SyncRecord, { type: Type }>;

export const changesSchema = z.object({
  records: z.array(syncRecordSchema),
  /** The next call's `since`. */
  cursor: z.int().min(0),
  more: z.boolean(),
  serverTime: timeSchema,
});

export const pushSchema = z.object({
  records: z.array(syncRecordSchema).min(1).max(MAX_RECORDS_PER_CALL),
});

export const pushResultSchema = z.object({
  /** The account's version of each record that lost, or the tombstone of its source. */
  winners: z.array(syncRecordSchema),
  serverTime: timeSchema,
});
