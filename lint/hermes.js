// Node and browsers have features that the app lacks, so no test would notice their use.
// hermesGaps.json lists those in neither Hermes 250829098.0.14 nor React Native's, Expo's or the
// app's polyfills. The privacy audit looks for the same list in the bundled dependencies.
const { globals, statics, methods } = require('./hermesGaps.json');

const GLOBAL_OBJECTS = ['globalThis', 'global', 'window', 'self'];
const ITERATOR_HELPER =
  'CallExpression > MemberExpression.callee' +
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
  ':not([object.callee.object.name="Object"])';

/** The last name of `a` or `b.a`. */
const nameOf = node => (node.type === 'MemberExpression' ? node.property.name : node.name);

const noMissingFeature = {
  meta: {
    type: 'problem',
    messages: { missing: '{{feature}} does not exist on phones and TVs (Hermes).' },
  },
  create(context) {
    const report = (node, feature) => {
      if (node.parent.operator !== 'typeof') {
        context.report({ node, messageId: 'missing', data: { feature } });
      }
    };
    return {
      [ITERATOR_HELPER]: node => report(node, `An iterator's ${node.property.name}()`),
      'MemberExpression[computed=false]'(node) {
        const [owner, name] = [nameOf(node.object), node.property.name];
        if (statics.includes(`${owner}.${name}`)) {
          report(node, `${owner}.${name}`);
        } else if (
          methods.includes(name) ||
          (GLOBAL_OBJECTS.includes(node.object.name) && globals.includes(name))
        ) {
          report(node, name);
        }
      },
      Program() {
        const { through, variables } = context.sourceCode.scopeManager.globalScope;
        for (const use of [...through, ...variables.flatMap(({ references }) => references)]) {
          if (use.isValueReference !== false && globals.includes(use.identifier.name)) {
            report(use.identifier, use.identifier.name);
          }
        }
      },
    };
  },
};

module.exports = [
  {
    files: ['app/*.{ts,tsx}', 'app/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
    ignores: ['app/app.config.ts', '**/*.{web,test,d}.{ts,tsx}', '**/testing/**'],
    plugins: { hermes: { rules: { 'no-missing-feature': noMissingFeature } } },
    rules: { 'hermes/no-missing-feature': 'error' },
  },
];
