export type Kind =
  | 'androidPermissions'
  | 'requiredFeatures'
  | 'iosCapabilities'
  | 'nativeModules'
  | 'gradleGroups'
  | 'pods'
  | 'hosts'
  | 'guardedHermesGaps';

/** Something that a build contains, and the package or file that brings it. */
export type Finding = { kind: Kind; name: string; origin: string };

/** Findings still have to face the allow-lists; faults are wrong whatever those say. */
export type Inspection = { findings: Finding[]; faults: string[] };

/** Names with their reasons. A name that ends in `*` is a prefix. */
export type AllowLists = Record<Kind, Record<string, string>>;

export type Requirement = [isMet: boolean, fault: string];

const LISTS_FILE = 'scripts/privacy/allowed.ts';

const REMEDIES: Record<Kind, string> = {
  androidPermissions: 'Block it under UNUSED_PERMISSIONS in app/app.config.ts',
  requiredFeatures: 'Make it optional in app/plugins/withOptionalHardware.ts',
  iosCapabilities: "Switch it off in the library's plugin options in app/app.config.ts",
  nativeModules: 'Remove the package, or exclude it under expo.autolinking in app/package.json',
  gradleGroups: 'Remove the package, or exclude the group in app/plugins/withoutPlayServices.ts',
  pods: 'Remove the package that depends on it',
  hosts: 'Remove it, or write example.com if it is only a sample',
  guardedHermesGaps: 'It crashes on a device unless guarded: polyfill it or replace the package',
};

export const found = (kind: Kind, origin: string, names: string[]): Finding[] =>
  names.map(name => ({ kind, name, origin }));

export const unmet = (requirements: Requirement[]): string[] =>
  requirements.filter(([isMet]) => !isMet).map(([, fault]) => fault);

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([whole, group]) => group ?? whole);

const covers = (entry: string, name: string): boolean =>
  entry.endsWith('*') ? name.startsWith(entry.slice(0, -1)) : entry === name;

export const unlisted = (findings: Finding[], allowed: AllowLists): string[] => {
  const strangers = findings.filter(
    ({ kind, name }) =>
      !Object.entries(allowed[kind]).some(([entry, reason]) => reason && covers(entry, name)),
  );
  const messages = strangers.map(({ kind, name }) => {
    const origins = strangers.filter(other => other.kind === kind && other.name === name);
    return (
      `${kind}: ${name} comes from ${[...new Set(origins.map(({ origin }) => origin))].join(', ')}.\n` +
      `  ${REMEDIES[kind]}.\n` +
      `  If it is needed and harmless, add '${name}': 'the reason' to ${kind} in ${LISTS_FILE}.`
    );
  });
  return [...new Set(messages)];
};

export const stale = (findings: Finding[], allowed: AllowLists): string[] =>
  Object.entries(allowed).flatMap(([list, entries]) =>
    Object.keys(entries)
      .filter(entry => !findings.some(({ kind, name }) => kind === list && covers(entry, name)))
      .map(entry => `${list}: no build contains ${entry}. Delete that entry from ${LISTS_FILE}.`),
  );
