import type { Sheet, SheetNote } from '../../src/schemas/api';

const SHEET_ID = '00000000-0000-4000-8000-0000000000b1';

export function buildSheet(overrides: Partial<Sheet> = {}): Sheet {
  return {
    id: SHEET_ID,
    specialty: 'respiratory',
    premium: false,
    locked: false,
    title: 'Pulmonary embolism',
    pathophysiology: 'A clot blocks a lung artery.',
    keyPoints: '- Estimate **clinical probability** first.',
    redFlags: '- Syncope',
    courseOfAction: '1. Look for shock.',
    sourceCitation: 'Embolism guideline, 2019',
    reviewedAt: null,
    updatedAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildSheetNote(overrides: Partial<SheetNote> = {}): SheetNote {
  return {
    id: SHEET_ID,
    bookmarked: false,
    note: '',
    conflictingNote: null,
    updatedAt: '2020-01-01T09:00:00.000Z',
    ...overrides,
  };
}
