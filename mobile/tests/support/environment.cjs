const { setFlagsFromString } = require('node:v8');
const { testEnvironment } = require('jest-expo/ios/jest-preset');

// Jest warns of a worker that is not gone in half a second. Left alone, V8 piles up over a gigabyte
// of finished apps, which Node takes longer than that to free. So keep the heap small, and skip the
// freeing. A leaked timer or socket still shows, since it holds off `beforeExit`.
setFlagsFromString('--heap-growing-percent=50');
process.once('beforeExit', () => process.exit());

module.exports = require(testEnvironment);
