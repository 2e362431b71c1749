import type { AxiosInstance } from 'axios';

import type { LearnerRecord } from '../../domain/sync/recordEntry';
import type { ChangePage, RecordKind, SheetNoteRequest } from '../../schemas/api';

export const RECORD_PATHS: Record<RecordKind, string> = {
  attempts: '/attempts',
  flashSessions: '/flash-sessions',
  quizAttempts: '/quiz-attempts',
  notes: '/notes',
};

export interface RecordApi {
  /** Returns the record that the server holds after merging. */
  putRecord(
    kind: RecordKind,
    id: string,
    body: LearnerRecord | SheetNoteRequest,
  ): Promise<LearnerRecord>;
  deleteRecord(kind: RecordKind, id: string): Promise<void>;
  fetchChanges(cursor: string | null): Promise<ChangePage>;
}

export function createRecordApi(client: AxiosInstance): RecordApi {
  return {
    async putRecord(kind, id, body) {
      return (await client.put<LearnerRecord>(`${RECORD_PATHS[kind]}/${id}`, body)).data;
    },
    async deleteRecord(kind, id) {
      await client.delete(`${RECORD_PATHS[kind]}/${id}`);
    },
    async fetchChanges(cursor) {
      return (await client.get<ChangePage>('/changes', { params: { cursor } })).data;
    },
  };
}
