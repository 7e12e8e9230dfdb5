export const settings = {
  settings: {
    foldThreshold: 'Fold threshold',
    foldThresholdCaption: 'Trend marks where Net drops below it',
    coefficients: 'Opponent coefficients',
    coefficientsCaption:
      'These set the rates on the result card, not the push-or-fold verdict. Tap a value to change it.',
    coefficientInPercent: '{{name}} (%)',
    defaultValue: 'Default {{value}}',
    coefficientErrors: {
      notANumber: 'Enter a number, such as 3.5.',
      outOfRange: 'Enter a value from 0 to 100.',
      tooManyDecimals: 'Use at most one decimal place.',
    },
    restoreDefaults: 'Restore defaults',
    restoreTitle: 'Restore the defaults?',
    restoreMessage: 'All twelve coefficients return to their default values.',
    language: 'Language',
    systemLanguage: 'System',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    general: 'General',
    haptics: 'Haptics',
    hapticsCaption: 'A light tick on each tap',
    tileLabels: 'Tile labels',
    tileLabelsCaption: 'A number or letter in each tile’s corner',
    aboutCaption: 'Formulas, accuracy, glossary and privacy',
  },
} as const;
