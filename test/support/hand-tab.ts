import { screen, within } from '@testing-library/react-native';

import { formatHand } from '@/domain/tiles/format-hand';

import { parseTable } from './create-situation';
import { finishAnimations, openSheet, pressButton } from './gestures';
import { renderWithSituation } from './render-app';

/** The best plan is riichi with 7 pin, which Left has discarded. */
export const RIICHI_DECISION =
  '234678m357p23455s; round E2; seat W; turn 9; indicators 4s; left riichi 4z9m1s6z2m9s7p1z*8s';

/** Opens the Hand tab on `table`, which is situation notation, or on an empty situation. */
export async function renderHandTab(table) {
  const { storage, stores } = await renderWithSituation(
    table === undefined ? {} : parseTable(table),
    '/hand',
  );
  await finishAnimations();
  return {
    storage,
    stores,
    draft: stores.draft,
    getHandNotation: () => formatHand(stores.draft.situation.hand),
  };
}

/** The last copy of `tileName` among the large tiles. */
export function getLargeTile(tileName) {
  return within(screen.getByTestId('discard-tiles'))
    .getAllByRole('button', { name: new RegExp(`^Discard ${tileName}`) })
    .at(-1);
}

export function getPlanCardLabel() {
  return screen.getByTestId('selected-plan').props.accessibilityLabel;
}

export function listPlanRowLabels() {
  return within(screen.getByTestId('plan-list'))
    .getAllByRole('button')
    .map((row) => row.props.accessibilityLabel);
}

export async function selectMenuItem(name) {
  await openSheet('Hand menu');
  await pressButton(name);
  await finishAnimations();
}
