// Fails if a bundle from `npm run export:native` contains a module from dev/ or test/.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const REQUIRED_MODULE = '/src/adapters/sqliteStorage/index.js';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test|benchmarks)\//;

function listBundledModules(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

function checkBundle(exportDirectory, platform) {
  const modulePaths = listBundledModules(exportDirectory, platform);
  // If the format of source paths changed, the pattern below would match nothing.
  assert.ok(modulePaths.includes(REQUIRED_MODULE), `${platform} bundle lacks ${REQUIRED_MODULE}`);
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_MODULE_PATTERN.test(modulePath),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/, test/ or benchmarks/`);
}

const exportDirectory = process.argv[2] ?? path.join(__dirname, '../dist');
PLATFORMS.forEach((platform) => checkBundle(exportDirectory, platform));
