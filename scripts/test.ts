import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { runCommand } from './support/command';

// Stages in one round run side by side. The browser's tests have the machine to themselves, as they time gestures.
const ROUNDS = [['test:tools'], ['lint', 'types', 'test:unit', 'test:bundles', 'build:web'], ['test:e2e']];

interface Outcome {
  stage: string;
  seconds: number;
  passed: boolean;
}

const secondsSince = (start: number) => Math.round((Date.now() - start) / 1000);

/** A stage that runs beside others prints all at once when it ends, so that their lines do not mix. */
async function runStage(stage: string, isAlone: boolean): Promise<Outcome> {
  const start = Date.now();
  const output: Buffer[] = [];
  const child = spawn('npm', ['run', '--silent', stage], { stdio: isAlone ? 'inherit' : 'pipe' });
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => output.push(chunk));
  const [status] = await once(child, 'close');
  const outcome = { stage, seconds: secondsSince(start), passed: status === 0 };
  console.log(
    `${Buffer.concat(output)}${stage} ${outcome.passed ? 'passed' : 'FAILED'} in ${outcome.seconds} s\n`,
  );
  return outcome;
}

runCommand(async () => {
  const start = Date.now();
  const outcomes: Outcome[] = [];
  for (const round of ROUNDS) {
    if (outcomes.some(({ passed }) => !passed)) break;
    outcomes.push(...(await Promise.all(round.map((stage) => runStage(stage, round.length === 1)))));
  }
  console.table(outcomes);
  console.log(`${secondsSince(start)} s in all`);
  const failed = outcomes.filter(({ passed }) => !passed).map(({ stage }) => stage);
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}`);
});
