import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';

import { runCommand } from './support/command';

// Stages in one round run side by side. The browser's tests come alone, as they time gestures.
const ROUNDS = [['test:tools'], ['test:unit', 'test:bundles', 'build:web'], ['test:e2e']];
/** These run throughout, at the lowest priority, on whatever the rounds leave idle. */
const IN_THE_GAPS = ['lint', 'types'];

interface Outcome {
  stage: string;
  seconds: number;
  passed: boolean;
}

const secondsSince = (start: number) => Math.round((Date.now() - start) / 1000);

/** A stage that runs beside others prints all at once when it ends, so that their lines do not mix. */
async function runStage(stage: string, place: 'alone' | 'beside' | 'gaps'): Promise<Outcome> {
  const start = Date.now();
  const output: Buffer[] = [];
  const child = spawn('npm', ['run', '--silent', stage], { stdio: place === 'alone' ? 'inherit' : 'pipe' });
  if (place === 'gaps' && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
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
  const inTheGaps = Promise.all(IN_THE_GAPS.map((stage) => runStage(stage, 'gaps')));
  for (const round of ROUNDS) {
    if (outcomes.some(({ passed }) => !passed)) break;
    outcomes.push(
      ...(await Promise.all(round.map((stage) => runStage(stage, round.length === 1 ? 'alone' : 'beside')))),
    );
  }
  outcomes.push(...(await inTheGaps));
  console.table(outcomes);
  console.log(`${secondsSince(start)} s in all`);
  const failed = outcomes.filter(({ passed }) => !passed).map(({ stage }) => stage);
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}`);
});
