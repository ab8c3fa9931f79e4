// Fails if a source map given as an argument shows development or test code in its bundle.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

for (const sourceMapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources.filter((source) => /^\/(dev|test|e2e|bench|server)\//.test(source));
  assert.ok(sources.includes('/index.tsx'), `${sourceMapPath} must list /index.tsx among its sources`);
  assert.deepEqual(forbiddenSources, []);
  console.log(`${sourceMapPath}: ${sources.length} modules, none of them development or test code`);
}
