/**
 * Compares the models with published figures of real games. Instead, `--fit` refits the round model, and
 * `--problems FILE` grades the advice on a JSON file of decision problems.
 */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { formatProblemReport } from './decision-problems';
import { createCrossValidatedPredictor, fitConstants, PARTITION_COUNT } from './fit-constants';
import { formatOutcomeReport } from './outcome-report';
import { createPredictor, predictFoldCost, predictOutcomes } from './predict-outcomes';
import { formatDangerReport, formatShantenReport } from './simulated/simulated-report';

function printSection(title: string, body: string): void {
  console.log(`## ${title}\n\n${body}\n`);
}

function printAccuracy(): void {
  printSection('Round model', formatOutcomeReport({ predictOutcomes, predictFoldCost }));
  printSection('Tile danger', formatDangerReport());
  printSection('Win rates short of tenpai', formatShantenReport());
}

function printFit(): void {
  const constants = fitConstants(() => true);
  const lines = Object.entries(constants).map(([name, value]) => `  ${name}: ${value},`);
  printSection('Constants for src/domain/round-model/fitted-constants.ts', lines.join('\n'));
  printSection('Fitted to all rows', formatOutcomeReport(createPredictor(constants)));
  printSection(
    `Left out of the fit (${PARTITION_COUNT}-fold cross-validation by discard count)`,
    formatOutcomeReport(createCrossValidatedPredictor()),
  );
}

const { values: options } = parseArgs({
  options: { fit: { type: 'boolean' }, problems: { type: 'string' } },
});
if (options.fit) printFit();
else if (options.problems === undefined) printAccuracy();
else printSection('Decision problems', formatProblemReport(readFileSync(options.problems, 'utf8')));
