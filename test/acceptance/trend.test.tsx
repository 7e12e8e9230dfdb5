import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/gestures';
import { renderWithSituation } from '@test/support/render-app';

function getRowLabels() {
  return screen.getAllByLabelText(/^\d+ discards, Draws left/).map((row) => row.props.accessibilityLabel);
}

describe('acceptance check 7: the trend table after 5 discards', () => {
  beforeEach(async () => {
    await renderWithSituation({ discardCount: 5 });
    await pressButton('Trend');
  });

  it('has a row for each discard through the last draw', () => {
    expect(getRowLabels().map((label) => parseInt(label))).toEqual([
      5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17,
    ]);
  });

  it('has a net rate that never rises', () => {
    const netRates = getRowLabels().map((label) => Number(/Net ([\d.]+)%/.exec(label)[1]));

    expect(netRates).toEqual([...netRates].sort((first, second) => second - first));
  });

  it('highlights only the first row below 20%', () => {
    expect(getRowLabels().filter((label) => label.includes('first below'))).toEqual([
      expect.stringContaining('16 discards, Draws left 1, Tsumo 6.9%, Ron 6.5%, Net 13.4%'),
    ]);
  });
});
