import { applyHandStatus } from './push-fold-inputs';

describe('applyHandStatus', () => {
  it.each([
    ['adds the han of a riichi', 'dama', 2, 'riichi', 3],
    ['removes the han of a riichi', 'riichi', 3, 'open', 2],
    ['keeps the han between dama and open', 'dama', 2, 'open', 2],
    ['keeps the han when riichi is selected again', 'riichi', 3, 'riichi', 3],
    ['keeps at least 1 han', 'riichi', 1, 'dama', 1],
    ['keeps at most 13 han', 'dama', 13, 'riichi', 13],
  ])('%s', (_title, handStatus, han, newHandStatus, expectedHan) => {
    const inputs = { handStatus, han, fu: 40, discardClass: 'suji19' };

    expect(applyHandStatus(inputs, newHandStatus)).toEqual({
      ...inputs,
      handStatus: newHandStatus,
      han: expectedHan,
    });
  });
});
