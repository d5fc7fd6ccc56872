// Turns Expo's export into an offline app that works from any folder of any static host.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { basename, join, relative, sep } = require('node:path');
const { generateSW } = require('workbox-build');

// Expo writes paths from the site's root, and some hosts leave out `_expo` and `assets/node_modules`.
const EXPO_FOLDERS = ['_expo', 'assets'];
const SMALL_FONT_BYTES = 1_000_000;

function gatherStaticFiles() {
  const moves = EXPO_FOLDERS.flatMap((folder) =>
    fs.readdirSync(folder, { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => relative('.', join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
    .map((from) => [from, `static/${basename(from)}`]);
  fs.mkdirSync('static');
  for (const [from, to] of moves) fs.renameSync(from, to);
  for (const folder of EXPO_FOLDERS) fs.rmSync(folder, { recursive: true });

  const links = [...moves, ['favicon.ico', 'favicon.ico']];
  for (const file of ['index.html', ...moves.map(([, to]) => to).filter((to) => to.endsWith('.js'))]) {
    const text = fs.readFileSync(file, 'utf8');
    fs.writeFileSync(
      file,
      links.reduce((linked, [from, to]) => linked.replaceAll(`"/${from}"`, `"${to}"`), text),
    );
  }
}

/** The first screen waits for the small fonts, so they are fetched beside the script, not after it. */
function preloadFonts() {
  const links = fs
    .readdirSync('static')
    .filter((name) => name.endsWith('.ttf') && fs.statSync(join('static', name)).size < SMALL_FONT_BYTES)
    .map((name) => `<link rel="preload" href="static/${name}" as="font" crossorigin>`);
  fs.writeFileSync(
    'index.html',
    fs.readFileSync('index.html', 'utf8').replace('</head>', `${links.join('')}</head>`),
  );
}

/** Under a name of its own, a version's page cannot be swapped for another's by a cache or a new upload. */
function copyPage() {
  const page = fs.readFileSync('index.html');
  const name = `index-${createHash('sha256').update(page).digest('hex').slice(0, 32)}.html`;
  fs.writeFileSync(name, page);
  return name;
}

async function main() {
  process.chdir('dist');
  gatherStaticFiles();
  preloadFonts();
  const { warnings } = await generateSW({
    swDest: 'sw.js',
    globDirectory: '.',
    globPatterns: ['**/*'],
    globIgnores: ['index.html', 'metadata.json'],
    navigateFallback: copyPage(),
    navigateFallbackAllowlist: [/\/(index\.html)?(\?.*)?$/],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    // The first version takes over at once. With no `skipWaiting`, a later one waits until the app is closed.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

void main();
