module.exports = { ...require('../bench/playwright.config'), testDir: '.' };
