const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');
const NEVER_SHIPPED = ['dev', 'test'];

/** Refuses a bundle whose source files include a stand-in or a test. */
function assertShippable(sources) {
  const strays = sources
    .map(source => path.relative(ROOT, source))
    .filter(source => NEVER_SHIPPED.includes(source.split(path.sep)[0]));
  if (strays.length > 0) {
    throw new Error(`A release must not hold ${strays.join(', ')}.`);
  }
}

module.exports = { assertShippable };
