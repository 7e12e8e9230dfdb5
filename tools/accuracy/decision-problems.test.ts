import { formatProblemReport, gradeProblem } from './decision-problems';

const PINFU_TENPAI = '123456m23p78999s3z; seat S; turn 6';
const YAKULESS_PON = '123789m2399p78s3z; seat S; turn 3';

it.each([
  [true, 'discard', PINFU_TENPAI, { discards: ['3z'] }],
  [false, 'discard', PINFU_TENPAI, { discards: ['2p'] }],
  [true, 'riichiOrDama', PINFU_TENPAI, { discards: ['3z'], action: 'riichi' }],
  [false, 'riichiOrDama', PINFU_TENPAI, { discards: ['3z'], action: 'dama' }],
  [true, 'call', YAKULESS_PON, { offeredTile: '9p', action: 'pass' }],
  [false, 'call', YAKULESS_PON, { offeredTile: '9p', action: 'pon' }],
])('returns isFirst %s for a %s problem on %s that expects %j', (isFirst, kind, situation, expected) => {
  expect(gradeProblem({ kind, situation, expected }).isFirst).toBe(isFirst);
});

it('counts an answer that the advice does not list as a miss', () => {
  const problems = [
    { kind: 'discard', situation: PINFU_TENPAI, expected: { discards: ['3z'] } },
    { kind: 'discard', situation: PINFU_TENPAI, expected: { discards: ['7z'] } },
  ];

  expect(formatProblemReport(JSON.stringify(problems))).toContain(
    'Of 2 expected answers, 1 rank first and 1 are within 100 points',
  );
});
