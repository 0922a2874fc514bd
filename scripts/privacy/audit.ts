import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ALLOWED } from './allowed';
import { inspectAndroid } from './android';
import { canCompile, inspectBundles } from './bundles';
import { stale, unlisted, type Inspection } from './findings';
import { inspectIos } from './ios';
import { copyApp, prebuild } from './project';

const TV = { EXPO_TV: '1' };

const inspectBuilds = async (scratch: string): Promise<Inspection[]> => {
  console.log('Generating the Android, iOS and TV projects…');
  const phone = copyApp(path.join(scratch, 'phone'));
  const tv = copyApp(path.join(scratch, 'tv'));
  const rewrites = await Promise.all([prebuild(phone), prebuild(tv, TV)]);
  const projects = await Promise.all([
    inspectAndroid(phone, 'phone'),
    inspectIos(phone),
    inspectAndroid(tv, 'tv'),
  ]);
  console.log('Exporting the Android, iOS and TV bundles…');
  if (!canCompile) {
    console.log('Hermes has no compiler for this machine: the bundles are read but not compiled.');
  }
  return [
    { findings: [], faults: rewrites.flat() },
    ...projects,
    await inspectBundles(path.join(scratch, 'phone-bundles'), ['android', 'ios']),
    await inspectBundles(path.join(scratch, 'tv-bundle'), ['android'], TV),
  ];
};

const audit = async (): Promise<void> => {
  const scratch = mkdtempSync(path.join(tmpdir(), 'privacy-audit-'));
  const inspections = await inspectBuilds(scratch).finally(() =>
    rmSync(scratch, { recursive: true, force: true }),
  );
  const findings = inspections.flatMap(inspection => inspection.findings);
  const problems = new Set([
    ...inspections.flatMap(({ faults }) => faults),
    ...unlisted(findings, ALLOWED),
    ...stale(findings, ALLOWED),
  ]);
  if (problems.size > 0) {
    throw new Error([...problems].join('\n\n'));
  }
  console.log('The privacy audit passed: the builds hold only what allowed.ts lists.');
};

audit().catch((error: Error) => {
  console.error(`\nThe privacy audit failed.\n\n${error.message}`);
  process.exitCode = 1;
});
