module.exports = { ...require('../bench/playwright.config'), testDir: '.', reporter: 'list' };
