export const saved = {
  saved: {
    empty: 'No saved situations yet — save one from the calculator.',
    openCalculator: 'Open calculator',
    rowHint: 'Opens it in the calculator',
    menu: 'More actions',
    edit: 'Edit name and note',
    deleteTitle: 'Delete this situation?',
    deleteMessage: 'This can’t be undone.',
    newerRecords:
      'Situations saved by a newer version ({{recordCount}}) are kept. Update the app to open them.',
  },
  saveForm: {
    title: 'Save situation',
    name: 'Name',
    note: 'Note (optional)',
    notePlaceholder: 'What did you decide, and why?',
    update: 'Update',
    saveAsNew: 'Save as new',
    emptyName: 'Enter a name.',
    tooLong: 'Use {{maxLength}} characters or fewer.',
    listFull: 'You have {{max}} saved situations, the most the app keeps. Delete one to save another.',
  },
  errors: {
    writeFailed: "Couldn't save",
    draftWriteFailed: 'Your inputs can’t be stored right now. They’ll be lost if the app closes.',
    invalidDraft: 'Your last inputs couldn’t be read, so the calculator starts fresh.',
    readFailed: 'Your stored data couldn’t be read. It stays untouched; restart the app to try again.',
    invalidSettings: 'Some settings couldn’t be read and are back at their defaults.',
    invalidHistory: 'The played turns of this round couldn’t be read.',
    allSituationsInvalid: 'Your saved situations couldn’t be read.',
    someSituationsInvalid: 'Some saved situations couldn’t be read and were left out.',
  },
} as const;
