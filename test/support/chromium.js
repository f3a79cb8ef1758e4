const which = require('which');

const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!chromiumPath) throw new Error('No `chromium` on PATH. Install it, or set CHROMIUM_PATH.');

module.exports = { chromiumPath };
