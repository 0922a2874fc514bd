// Runs every check, several at a time, and ends with a summary.
const { once } = require('node:events');
const { availableParallelism } = require('node:os');
const { ensureInstalled, spawnNpm } = require('./support/npm');

/** Longest first, so that the last to start is short. */
const SIDE_BY_SIDE = [
  'test:unit',
  'test:server',
  'lint',
  'typecheck',
  'build:web',
  'test:hermes',
  'format:check',
];
/** The journeys play real video against the clock, so they get the machine to themselves. */
const ALONE = 'test:e2e';
const LINES_OF_A_PASS = 10;

async function run(script, stdio) {
  console.log(`> ${script}`);
  const startedAt = Date.now();
  const child = spawnNpm(['run', '--silent', script], { stdio: ['ignore', stdio, stdio] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', text => (output += text));
  }
  const [code] = await once(child, 'close');
  const result = { script, passed: code === 0, seconds: (Date.now() - startedAt) / 1000 };
  const lines = output.trimEnd().split('\n');
  console.log([describe(result), ...lines.slice(result.passed ? -LINES_OF_A_PASS : 0)].join('\n'));
  return result;
}

function describe({ script, passed, seconds }) {
  return `${passed ? 'pass' : 'FAIL'}  ${script.padEnd(14)}${seconds.toFixed(0).padStart(4)} s`;
}

async function main() {
  ensureInstalled();
  const waiting = [...SIDE_BY_SIDE];
  const results = [];
  // Jest and Metro use several cores each.
  const lanes = Array.from({ length: Math.max(2, availableParallelism() >> 1) }, async () => {
    while (waiting.length > 0) {
      results.push(await run(waiting.shift(), 'pipe'));
    }
  });
  await Promise.all(lanes);
  results.push(await run(ALONE, 'inherit'));

  const failed = results.filter(result => !result.passed);
  console.log(['Summary', ...results.map(describe), ''].join('\n'));
  failed.forEach(({ script }) => console.log(`To repeat a failure: npm run ${script}`));
  console.log(`Checks: ${results.length - failed.length} passed, ${failed.length} failed`);
  process.exitCode = failed.length > 0 ? 1 : 0;
}

main();
