export const common = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    save: 'Save',
    undo: 'Undo',
  },
  tabs: { calculator: 'Calculator', hand: 'Hand', saved: 'Saved', settings: 'Settings' },
  stepper: {
    decrease: 'Decrease {{label}}',
    increase: 'Increase {{label}}',
    gridHint: 'Opens a grid of numbers',
  },
  replacements: {
    reset: 'Inputs reset',
    clear: 'Tiles cleared',
    nextRound: 'Next round started',
    paste: 'Table replaced',
    load: 'Loaded',
  },
  textField: { tooLong: 'That text is far too long, so it was not entered.' },
  unsavedText: { title: 'Leave without saving?', message: 'What you typed will be lost.', confirm: 'Leave' },
  errorScreen: {
    title: 'Something went wrong',
    message:
      'If it happens again, reset the calculator. Your saved situations and settings stay as they are.',
    retry: 'Try again',
    reset: 'Reset the calculator',
  },
} as const;
