export const sheets = {
  search: 'Search sheets',
  bookmarked: 'Bookmarked',
  hasNote: 'Has a note',
  addBookmark: 'Bookmark this sheet',
  removeBookmark: 'Remove the bookmark',
  browse: 'Browse sheets',
  states: {
    noBookmarks: {
      title: 'No bookmarks yet',
      message:
        'Tap the bookmark on a sheet to keep it here for the ward or the night before an exam.',
    },
    noMatch: { title: 'No sheet matches', message: 'Try a shorter word, or another specialty.' },
    empty: {
      title: 'No sheets yet',
      message: 'New sheets appear here as soon as they are published.',
    },
    missing: {
      title: 'This sheet is no longer available',
      message: 'It has been withdrawn from the library.',
    },
  },
  sections: {
    pathophysiology: 'Pathophysiology',
    keyPoints: 'Key points',
    redFlags: 'Red flags',
    courseOfAction: 'Course of action',
  },
  note: {
    title: 'Private note',
    write: 'Write a note',
    placeholder: 'A mnemonic, a patient you saw, a question to ask…',
    autosave: 'Saved as you type',
    limitReached: 'Limit reached',
    length: '{{length}} / {{limit}}',
    delete: 'Delete note',
    deleteTitle: 'Delete this note?',
    deleteMessage: 'It is erased on all your devices.',
  },
  conflict: {
    title: 'Another version of this note',
    message: 'This note was changed on two devices, so we kept both texts.',
    append: 'Add to my note',
    tooLong: 'Together they are over the limit. Shorten your note, or copy what you need.',
    discard: 'Discard this version',
    discardTitle: 'Discard the other version?',
    discardMessage: 'Your note above stays as it is.',
  },
};
