import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { storeRow } from '../../dev/fakeApi/state';
import { fillField, pressControl } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { buildSheet, buildSheetNote } from '../../dev/testing/sheetBuilders';

async function openSheet() {
  await pressControl('Sheets', 'tab');
  await pressControl(/Pulmonary embolism/);
}

async function renderSheet({ sheet = buildSheet(), notes = [] } = {}) {
  const app = await renderApp({ library: { sheets: [sheet] }, records: { notes } });
  await openSheet();
  return app;
}

async function waitForStoredNote(server, expectedFields) {
  await waitFor(() => expect(server.getRecords('notes')).toMatchObject([expectedFields]));
}

describe('content', () => {
  it('renders the four sections from Markdown', async () => {
    await renderSheet();

    for (const text of [
      'A clot blocks a lung artery.',
      'clinical probability',
      'Syncope',
      'Look for shock.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('leaves Markdown links and images as text', async () => {
    const pathophysiology = '[link](https://example.org) ![image](https://example.org/a.png)';

    await renderSheet({ sheet: buildSheet({ pathophysiology }) });

    expect(screen.getByText(pathophysiology)).toBeOnTheScreen();
  });

  it.each([
    [null, 'Model-written, awaiting a clinician’s review'],
    ['2027-01-05', 'Reviewed on 5 Jan 2027'],
  ])('states the review status for reviewedAt %s', async (reviewedAt, expectedText) => {
    await renderSheet({ sheet: buildSheet({ reviewedAt }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the title inside the subject of an error report', async () => {
    await renderSheet({ sheet: buildSheet({ title: 'Pulmonary embolism &cc=x' }) });
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

    await pressControl('Report an error');

    const mailUrl = new URL(jest.mocked(Linking.openURL).mock.lastCall[0]);
    expect(mailUrl.searchParams.get('subject')).toBe('Error in “Pulmonary embolism &cc=x”');
  });

  it('gives the support address when no mail app opens', async () => {
    await renderSheet();
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for mailto.'));

    await pressControl('Report an error');

    expect(await screen.findByText(/Write to support@example.org/)).toBeOnTheScreen();
  });
});

describe('private note', () => {
  const conflictedNote = buildSheetNote({ note: 'Wells score', conflictingNote: 'PERC rule' });

  it('saves without a button', async () => {
    const { server } = await renderSheet();

    await fillField('Private note', 'Wells score');

    await waitForStoredNote(server, { note: 'Wells score' });
  });

  it('survives a restart while offline', async () => {
    const { network, restartApp } = await renderSheet();
    act(() => network.setOnline(false));
    await fillField('Private note', 'Wells score');

    await restartApp();
    await openSheet();

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Wells score');
  });

  it('keeps the typed text when another phone’s text is pulled', async () => {
    const { server, network } = await renderSheet();
    const record = buildSheetNote({ note: 'PERC rule' });
    storeRow(server.account, { kind: 'notes', id: record.id, record });
    await fillField('Private note', 'Wells sc');

    act(() => network.sendLiveUpdate('records'));

    expect(await screen.findByText('PERC rule')).toBeOnTheScreen();
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Wells sc');
  });

  async function renderPulledNote() {
    const app = await renderSheet({ notes: [buildSheetNote({ note: 'Wells' })] });
    const record = buildSheetNote({ note: 'PERC rule' });
    storeRow(app.server.account, { kind: 'notes', id: record.id, record });
    act(() => app.network.sendLiveUpdate('records'));
    await screen.findByDisplayValue('PERC rule');
    return app;
  }

  it('keeps a pulled text when a keystroke on the earlier text arrives late', async () => {
    const { server } = await renderPulledNote();

    await fillField('Private note', 'Wells s');

    await waitForStoredNote(server, { note: 'Wells s', conflictingNote: 'PERC rule' });
  });

  it('edits a pulled text without a conflict', async () => {
    const { server } = await renderPulledNote();

    await fillField('Private note', 'PERC score');

    await waitForStoredNote(server, { note: 'PERC score', conflictingNote: null });
  });

  it('says when the limit is reached', async () => {
    await renderSheet();

    await fillField('Private note', 'a'.repeat(2000));

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
  });

  it('keeps the bookmark when the text is deleted', async () => {
    const notes = [buildSheetNote({ note: 'Wells score', bookmarked: true })];
    const { server } = await renderSheet({ notes });

    await pressControl('Delete note');
    await pressControl('Delete');

    await waitForStoredNote(server, { note: '', bookmarked: true });
  });

  it('appends the conflicting text on request', async () => {
    const { server } = await renderSheet({ notes: [conflictedNote] });

    await pressControl('Add to my note');

    await waitForStoredNote(server, { note: 'Wells score\n\nPERC rule', conflictingNote: null });
  });

  it('clears an appended text without a new conflict', async () => {
    const { server } = await renderSheet({ notes: [conflictedNote] });
    await pressControl('Add to my note');
    await waitForStoredNote(server, { conflictingNote: null });

    await fillField('Private note', '');

    await waitForStoredNote(server, { note: '', conflictingNote: null });
  });

  it('discards the conflicting text after confirmation', async () => {
    const { server } = await renderSheet({ notes: [conflictedNote] });

    await pressControl('Discard this version');
    await pressControl('Delete');

    await waitForStoredNote(server, { note: 'Wells score', conflictingNote: null });
  });

  it('stays readable on a locked sheet', async () => {
    await renderSheet({
      sheet: buildSheet({ premium: true }),
      notes: [buildSheetNote({ note: 'Wells score' })],
    });

    expect(screen.getByText('Part of Premium')).toBeOnTheScreen();
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Wells score');
  });
});
