import { Hono } from 'hono';

import { getFinishTime } from '../../src/domain/sync/recordEntry';
import type { LearnerRecord, RecordByKind } from '../../src/domain/sync/recordEntry';
import type { ChangePage, RecordKind, SheetNote, SheetNoteRequest } from '../../src/schemas/api';
import { RECORD_PATHS } from '../../src/services/api/recordApi';
import { createError, findRow, requireAccount, storeRow } from './state';
import type { FakeAccount, FakeApiState, RecordRow } from './state';

export function selectRecords<Kind extends RecordKind>(
  rows: readonly RecordRow[],
  kind: Kind,
): RecordByKind[Kind][] {
  const records = rows.filter((row) => row.kind === kind).flatMap((row) => row.record ?? []);
  return records as RecordByKind[Kind][];
}

function replacesStored(incoming: LearnerRecord, stored: LearnerRecord): boolean {
  if (getFinishTime(stored)) return false;
  return getFinishTime(incoming) !== null || incoming.updatedAt > stored.updatedAt;
}

function abandonSupersededAttempts(account: FakeAccount): void {
  const inProgressAttempts = selectRecords(account.rows, 'attempts')
    .filter(({ status }) => status === 'in_progress')
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  for (const attempt of inProgressAttempts) {
    if (attempt === inProgressAttempts.find(({ caseId }) => caseId === attempt.caseId)) continue;
    const record = { ...attempt, status: 'abandoned' } as const;
    storeRow(account, { kind: 'attempts', id: attempt.id, record });
  }
}

function mergeNote(stored: SheetNote, request: SheetNoteRequest): SheetNote {
  const [newer, older] =
    request.updatedAt > stored.updatedAt ? [request, stored] : [stored, request];
  const merged = { ...stored, bookmarked: newer.bookmarked, updatedAt: newer.updatedAt };
  const baseNote = request.baseNote ?? '';
  if (request.dismissedNote === stored.conflictingNote) merged.conflictingNote = null;
  if (request.note === baseNote) return merged;
  if (stored.note === baseNote) return { ...merged, note: request.note };
  const conflictingNote = newer.note.includes(older.note) ? merged.conflictingNote : older.note;
  return { ...merged, note: newer.note, conflictingNote };
}

export function createRecordRoutes(state: FakeApiState): Hono {
  const routes = new Hono();

  for (const kind of ['attempts', 'flashSessions', 'quizAttempts'] as const) {
    routes.put(`${RECORD_PATHS[kind]}/:id`, async (context) => {
      const account = requireAccount(state, context);
      const id = context.req.param('id');
      const record = { ...(await context.req.json<LearnerRecord>()), id };
      const stored = findRow(account, kind, id)?.record;
      if (stored === null) throw createError(410, 'record_deleted');
      if (!stored || replacesStored(record, stored)) storeRow(account, { kind, id, record });
      abandonSupersededAttempts(account);
      return context.json(findRow(account, kind, id)?.record);
    });

    routes.delete(`${RECORD_PATHS[kind]}/:id`, (context) => {
      storeRow(requireAccount(state, context), { kind, id: context.req.param('id'), record: null });
      return context.body(null, 204);
    });
  }

  routes.put('/notes/:id', async (context) => {
    const account = requireAccount(state, context);
    const id = context.req.param('id');
    const request = await context.req.json<SheetNoteRequest>();
    const emptyNote = { id, bookmarked: false, note: '', conflictingNote: null, updatedAt: '' };
    const stored = selectRecords(account.rows, 'notes').find((note) => note.id === id);
    const record = mergeNote(stored ?? emptyNote, request);
    storeRow(account, { kind: 'notes', id, record });
    return context.json(record);
  });

  routes.get('/changes', (context) => {
    const account = requireAccount(state, context);
    const cursor = Number(context.req.query('cursor') ?? 0);
    const latestRevision = account.rows.at(-1)?.revision ?? 0;
    // Only a restored database is behind a cursor that it issued.
    if (cursor > latestRevision) throw createError(409, 'cursor_expired');
    const rows = account.rows.filter(({ revision }) => revision > cursor);
    return context.json<ChangePage>({
      attempts: selectRecords(rows, 'attempts'),
      flashSessions: selectRecords(rows, 'flashSessions'),
      quizAttempts: selectRecords(rows, 'quizAttempts'),
      notes: selectRecords(rows, 'notes'),
      deletions: rows.filter(({ record }) => !record).map(({ kind, id }) => ({ kind, id })),
      cursor: String(latestRevision),
      hasMore: false,
    });
  });

  return routes;
}
