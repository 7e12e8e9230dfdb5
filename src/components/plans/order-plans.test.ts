import { orderPlans } from './order-plans';

function listOrderedActions(actions, threatPositions) {
  return orderPlans({ plans: actions.map((action) => ({ action })), threatPositions }).map(
    ({ action }) => action,
  );
}

it('moves Fold up to the third position under a threat', () => {
  expect(listOrderedActions(['riichi', 'dama', 'push', 'fold'], ['left'])).toEqual([
    'riichi',
    'dama',
    'fold',
    'push',
  ]);
});

it('never moves Fold down', () => {
  expect(listOrderedActions(['fold', 'riichi', 'dama', 'push'], ['left'])).toEqual([
    'fold',
    'riichi',
    'dama',
    'push',
  ]);
});

it('keeps the order without a threat', () => {
  expect(listOrderedActions(['riichi', 'dama', 'push', 'fold'], [])).toEqual([
    'riichi',
    'dama',
    'push',
    'fold',
  ]);
});
