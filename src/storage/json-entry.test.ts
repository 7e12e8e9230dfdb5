import { createMemoryStorage } from '@test/support/memory-storage';

import { JsonEntry } from './json-entry';

describe('backUpTexts', () => {
  it('appends to the earlier backups, each text once', () => {
    const storage = createMemoryStorage();
    new JsonEntry(storage, 'situations').backUpTexts(['first', 'second']);

    new JsonEntry(storage, 'situations').backUpTexts(['second', 'third']);

    expect(storage.getBackupTexts()).toEqual(['first', 'second', 'third']);
  });
});
