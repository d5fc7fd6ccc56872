/** An imported font is its path, so that text is measured with the file that the app loads. */
exports.process = (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` });
