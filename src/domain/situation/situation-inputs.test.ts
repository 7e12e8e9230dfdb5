import { createInputs } from '@test/support/create-inputs';

import { applyDiscardCount } from './situation-inputs';

describe('applyDiscardCount', () => {
  const inputs = createInputs({ discardCount: 8, pushFoldInputs: { han: 5, discardClass: 'safe' } });

  it('sets the discard count', () => {
    expect(applyDiscardCount(inputs, 9).discardCount).toBe(9);
  });

  it('resets only the discard class when the count changes', () => {
    expect(applyDiscardCount(inputs, 9).pushFoldInputs).toMatchObject({
      han: 5,
      discardClass: 'nonSuji2378',
    });
  });

  it('keeps the discard class when the count is unchanged', () => {
    expect(applyDiscardCount(inputs, 8).pushFoldInputs.discardClass).toBe('safe');
  });
});
