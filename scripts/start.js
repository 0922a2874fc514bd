// `npm start`: installs and builds what is missing, then runs the app beside a stand-in provider.
const { buildWeb } = require('./buildWeb');
const { ensureInstalled } = require('./support/npm');

ensureInstalled();
buildWeb();
require('tsx/cjs');
require('./serveLocally.ts');
