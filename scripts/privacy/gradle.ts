import path from 'node:path';

import { captures, found, type Finding } from './findings';
import type { LinkedModule } from './linking';
import { filesIn, read } from './project';

const NEVER_SHIPPED = /^\s*(\/\/|ksp|kapt|(androidT|t)est).*/gm;
const BUILD_TOOLS = /^\s*classpath.*/gm;
const COORDINATES = /["']([a-z][\w-]*[.-][\w.-]+):[a-z][\w.-]*[:"']/gi;
const NAMED_GROUP = /(?<!exclude[ (]+)\bgroup\s*[:=]\s*["']([^"']+)["']\s*,\s*name/g;
const POM_GROUP = /<dependency>\s*<groupId>([^<]+)/g;
const EXCLUDED_GROUP = /^configurations\.configureEach \{ exclude group: "([^"]+)" \}/gm;

/** Groups that a library's build script names under a condition, and the test that it is off. */
const CONDITIONAL: Record<string, { groups: string[]; isOff: (setup: string) => boolean }> = {
  'expo-camera': {
    groups: ['com.google.mlkit', 'com.google.android.gms'],
    isOff: setup => /^expo\.camera\.barcode-scanner-enabled=false$/m.test(setup),
  },
  'react-native-device-info': {
    groups: ['com.google.firebase', 'com.google.android.gms'],
    isOff: setup => !/(firebase(Bom|Iid)|[pP]layServices(Iid|AppSet))Version/.test(setup),
  },
};

const groupsIn = (script: string): string[] => {
  const shipped = script.replace(NEVER_SHIPPED, '');
  return [...captures(shipped, COORDINATES), ...captures(shipped, NAMED_GROUP)];
};

const groupsOf = ({ name, folder, isPrebuilt }: LinkedModule, setup: string): string[] => {
  const switchedOff = CONDITIONAL[name]?.isOff(setup) ? CONDITIONAL[name].groups : [];
  const declared = filesIn(folder, /^build\.gradle(\.kts)?$/)
    .flatMap(file => groupsIn(read(file).replace(BUILD_TOOLS, '')))
    .filter(group => !switchedOff.includes(group));
  // A prebuilt library brings whatever it was published with, whatever the app's settings say.
  const poms = isPrebuilt ? filesIn(path.join(folder, '../local-maven-repo'), /\.pom$/) : [];
  return [...declared, ...poms.flatMap(file => captures(read(file), POM_GROUP))];
};

/** The Maven groups that the generated project and its linked modules depend on directly. */
export const gradleGroups = (android: string, modules: LinkedModule[]): Finding[] => {
  const setup = ['build.gradle', 'app/build.gradle', 'gradle.properties']
    .map(file => read(android, file))
    .join('\n');
  const excluded = captures(setup, EXCLUDED_GROUP);
  return [
    ...found('gradleGroups', "the app's Gradle files", groupsIn(setup)),
    ...modules.flatMap(module => found('gradleGroups', module.name, groupsOf(module, setup))),
  ].filter(({ name }) => !excluded.includes(name));
};
