import * as fc from 'fast-check';

import version1Records from '@test/fixtures/storage-version-1.json';
import { createMemoryStorage, createTestStores, startStores } from '@test/support/memory-storage';
import { createSituationRecord } from '@test/support/stored-records';

const RECORDS = ['a', 'b', 'c'].map((id) =>
  createSituationRecord({ id, note: '{"schemaVersion":2,\n"updatedAt":""}' }),
);
const LIST_TEXT = JSON.stringify(RECORDS);

function startWithList(situations) {
  return startStores(createMemoryStorage({ situations }));
}

function listIds({ savedSituations }) {
  return savedSituations.situations.map(({ id }) => id);
}

describe('loading', () => {
  it('does not read the list when the stores are created', () => {
    const storage = createMemoryStorage({ situations: RECORDS });
    const getString = jest.spyOn(storage, 'getString');

    createTestStores(storage);

    expect(getString).not.toHaveBeenCalledWith('situations');
  });

  it('orders by creation time, newest first', () => {
    const olderRecord = createSituationRecord({
      id: 'older',
      createdAt: '2026-01-01T00:00:00.000Z',
      updatedAt: '2028-01-01T00:00:00.000Z',
    });

    expect(listIds(startWithList([...RECORDS, olderRecord]))).toEqual(['c', 'b', 'a', 'older']);
  });

  it('keeps the first of two records with the same id', () => {
    const { savedSituations } = startWithList([RECORDS[0], { ...RECORDS[0], name: 'Duplicate' }]);

    expect(savedSituations.situations).toMatchObject([{ name: 'Test A' }]);
  });

  it('opens a stored name of one zero-width space', () => {
    expect(listIds(startWithList([{ ...RECORDS[0], name: '\u200B' }]))).toEqual(['a']);
  });

  it('never throws on arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.json(), (text) => {
        expect(listIds(startWithList(text))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('an invalid record', () => {
  const situations = [RECORDS[0], { id: 5 }, RECORDS[1]];

  it('does not affect the others', () => {
    expect(listIds(startWithList(situations))).toEqual(['b', 'a']);
  });

  it('is kept in the backup', () => {
    expect(startWithList(situations).storage.getBackupTexts()).toEqual(['{"id":5}']);
  });

  it.each([
    ['someSituationsInvalid', situations],
    ['allSituationsInvalid', [{ id: 5 }]],
  ])('is reported as %s', (expectedCode, records) => {
    expect(startWithList(records).errors.pendingCodes).toEqual([expectedCode]);
  });

  it('is not reported at the next start', () => {
    expect(startStores(startWithList(situations).storage).errors.pendingCodes).toEqual([]);
  });
});

describe('a list that is not valid JSON', () => {
  const recordLength = JSON.stringify(RECORDS[0]).length + ','.length;

  it('keeps every record before the point of truncation', () => {
    fc.assert(
      fc.property(fc.nat(LIST_TEXT.length - 1), (length) => {
        const { savedSituations } = startWithList(LIST_TEXT.slice(0, length));

        expect(savedSituations.situations).toHaveLength(Math.floor(length / recordLength));
      }),
      { seed: 1, examples: [[recordLength - 1], [recordLength], [LIST_TEXT.length - 1]] },
    );
  });

  it('loses at most one record to one damaged character', () => {
    fc.assert(
      fc.property(fc.nat(LIST_TEXT.length - 1), fc.constantFrom(...'"{}[,\0\n'), (index, character) => {
        const text = LIST_TEXT.slice(0, index) + character + LIST_TEXT.slice(index + 1);

        expect(listIds(startWithList(text)).length).toBeGreaterThanOrEqual(2);
      }),
      {
        seed: 1,
        numRuns: 300,
        examples: [
          [recordLength + 2, '\0'],
          [recordLength - 1, '\0'],
        ],
      },
    );
  });

  it('keeps a complete record of a later release', () => {
    const text = JSON.stringify([{ schemaVersion: 3, tags: ['final'] }, RECORDS[0]]).slice(0, -20);

    expect(startWithList(text).savedSituations.newerRecordCount).toBe(1);
  });

  it('keeps the complete records of a truncated version 1 list', () => {
    const text = JSON.stringify(version1Records.situations).slice(0, -20);

    expect(listIds(startWithList(text))).toEqual(['situation-2', 'situation-1']);
  });

  it('is kept in the backup', () => {
    const text = LIST_TEXT.slice(0, -20);

    expect(startWithList(text).storage.getBackupTexts()).toEqual([text]);
  });

  it('is not overwritten while its backup fails', () => {
    const storage = createMemoryStorage({ situations: '[{"name":' });
    storage.failingKeys.add('invalidRecords');
    const { savedSituations, draft } = startStores(storage);

    savedSituations.addSituation({ name: 'Test B', note: '' }, draft);

    expect(storage.getString('situations')).toBe('[{"name":');
  });
});
