/** Checks the formulas and coefficients or, with `--match`, the advice by simulation. See docs/accuracy.md. */
import { setImmediate } from 'node:timers/promises';
import { isMainThread } from 'node:worker_threads';

import { Presets, SingleBar } from 'cli-progress';

import { checkRates } from './formulas/check-rates';
import { calculateDefaultOdds, FORMULA_SITUATIONS } from './formulas/situations';
import { dealTable } from './game/table';
import { formatMatchReport } from './match/match-report';
import { playWallsInWorkers, runMatchWorker } from './match/match-workers';
import { measureRound } from './measurement/measurement';
import { RealismMeasurement } from './measurement/realism-measurement';
import { StateMeasurement } from './measurement/state-measurement';
import { WinRateMeasurement } from './measurement/win-rate-measurement';
import { parseOptions, type SimulationOptions, USAGE } from './parse-options';
import { createGenerator } from './random';
import { formatCount } from './report/format-values';
import { formatFormulaReport } from './report/formula-report';
import { formatRealismReport } from './report/realism-report';
import { formatAssumptionReport, formatCoefficientReport } from './report/state-report';
import { formatErrorReport, formatWinRateReport } from './report/win-rate-report';

const EXIT_CODES = { success: 0, formulaMismatch: 1, invalidArguments: 2 };

function startProgressBar(unit: string, totalCount: number): SingleBar {
  const format = `{bar} {value}/{total} ${unit}, ETA {eta_formatted}`;
  const progressBar = new SingleBar(
    { format, stream: process.stderr, noTTYOutput: true, etaBuffer: 1000 },
    Presets.shades_classic,
  );
  progressBar.start(totalCount, 0);
  return progressBar;
}

async function advanceProgressBar(progressBar: SingleBar): Promise<void> {
  progressBar.increment();
  // Without a terminal the bar redraws from a timer, which needs a turn of the event loop.
  await setImmediate();
}

/** Prints the comparison and returns whether every rate passed. */
async function runFormulaCheck({ trialCount, seed }: SimulationOptions): Promise<boolean> {
  const generator = createGenerator(seed);
  const progressBar = startProgressBar('situations', FORMULA_SITUATIONS.length);
  const checks = [];
  for (const { name, situation } of FORMULA_SITUATIONS) {
    const odds = calculateDefaultOdds(situation);
    const rateChecks = checkRates(situation, odds, { generator, trialCount });
    checks.push(...rateChecks.map((check) => ({ ...check, situationName: name })));
    await advanceProgressBar(progressBar);
  }
  progressBar.stop();

  console.log(formatFormulaReport(checks));
  return checks.every((check) => check.hasPassed);
}

async function runCoefficientCheck({ roundCount, seed }: SimulationOptions): Promise<void> {
  const generator = createGenerator(seed);
  const realism = new RealismMeasurement();
  const states = new StateMeasurement();
  const winRates = new WinRateMeasurement();

  const progressBar = startProgressBar('rounds', roundCount);
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    measureRound(dealTable(generator), [realism, states, winRates]);
    await advanceProgressBar(progressBar);
  }
  progressBar.stop();

  console.log(formatRealismReport(realism));
  console.log(formatCoefficientReport(states));
  console.log(formatAssumptionReport(states));
  console.log(formatErrorReport(winRates.listResults()));
  console.log(formatWinRateReport(winRates.listResults()));
}

async function runMatch(options: SimulationOptions): Promise<void> {
  const results = [];
  const progressBar = startProgressBar('rounds', options.roundCount);
  try {
    for await (const result of playWallsInWorkers(__filename, options)) {
      results.push(result);
      progressBar.increment();
    }
  } finally {
    progressBar.stop();
  }
  console.log(formatMatchReport(results));
}

async function runSimulation(args: string[]): Promise<number> {
  let options: SimulationOptions;
  try {
    options = parseOptions(args);
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
    return EXIT_CODES.invalidArguments;
  }

  const { isMatch, seed, trialCount, roundCount } = options;
  console.log(`Seed: ${seed}. Rounds: ${formatCount(roundCount)}.`);
  console.log('Rates are in percent; ± is a 95% confidence interval.\n');
  if (isMatch) {
    await runMatch(options);
    return EXIT_CODES.success;
  }

  console.log(`Trials per situation: ${formatCount(trialCount)}.`);
  const hasPassed = await runFormulaCheck(options);
  await runCoefficientCheck(options);
  return hasPassed ? EXIT_CODES.success : EXIT_CODES.formulaMismatch;
}

if (isMainThread) {
  void runSimulation(process.argv.slice(2)).then((exitCode) => {
    process.exitCode = exitCode;
  });
} else {
  runMatchWorker();
}
