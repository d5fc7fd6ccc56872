const { relative } = require('node:path');

const OPENING_TAG = /<(Sheet|Dialog|ConfirmDialog)(?=\s)/g;

const siteAt = (source, path, offset) =>
  `${relative('.', path)}:${source.slice(0, offset).split('\n').length}`;

/** Each place where a source file draws a sheet or a dialog, as `file:line`. */
exports.overlaySites = (source, path) =>
  [...source.matchAll(OPENING_TAG)].map(({ index }) => siteAt(source, path, index));

/** Gives each its place as a prop, so that a test can tell which ones no tour reaches. */
exports.markOverlaySites = (source, path) =>
  source.replace(
    OPENING_TAG,
    (tag, name, offset) => `${tag} siteOf${name}="${siteAt(source, path, offset)}"`,
  );
