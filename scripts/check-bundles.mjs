// Builds each production bundle, prints the sizes, and fails if one contains a dev/ module or if
// the portal's first load has grown.
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { build } from 'vite';

const runCommand = promisify(execFile);

const OUTPUT_DIRECTORY = 'build/bundles';
const DEV_DIRECTORY = path.resolve('dev') + path.sep;
const HERMES_PLATFORM = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_PLATFORM}/hermesc`;

const LINK_MODULE = 'src/features/portal/screens/PortalLinkScreen.jsx';
// The lazy modules that each kind of first visit loads. See src/app/PortalApp.jsx.
const PORTAL_FIRST_MODULES = {
  'a proposal link': [LINK_MODULE, 'src/features/portal/screens/PortalProposalScreen.jsx'],
  'a payment link': [LINK_MODULE, 'src/features/portal/screens/PortalInvoiceScreen.jsx'],
  'a design link': [LINK_MODULE, 'src/features/portal/screens/PortalDesignScreen.jsx'],
  'sign-in': ['src/app/PortalMainScreen.jsx', 'src/navigation/SignInNavigator.jsx'],
  Home: ['src/app/PortalMainScreen.jsx', 'src/navigation/ClientNavigator.jsx'],
};
// docs/portal.md lists what loads after the first paint.
const MAX_FIRST_LOAD_KB = 350;

function assertProductionModules(bundleName, modulePaths, entryPath) {
  // Without this, a change in the format of modulePaths would pass the next check unnoticed.
  if (!modulePaths.includes(path.resolve(entryPath))) {
    throw new Error(`The modules of the ${bundleName} bundle do not include ${entryPath}`);
  }
  const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith(DEV_DIRECTORY));
  if (devModulePaths.length > 0) {
    throw new Error(`The ${bundleName} bundle contains dev modules:\n${devModulePaths.join('\n')}`);
  }
}

function formatSize(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function checkPhoneBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const bundleOptions = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    `--sourcemap-output=${sourceMapPath}`,
  ];
  await runCommand('react-native', ['bundle', ...bundleOptions], {
    env: { EAVELIGHT_API_URL: 'https://eavelight.invalid', ...process.env },
  });
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertProductionModules(platform, sources, 'index.js');

  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `${platform}: bundled but not compiled; hermesc has no Linux ${process.arch} build`,
    );
    return;
  }
  // These are the flags of a release build, which keeps debug information in a source map.
  const hermesOptions = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath];
  await runCommand(HERMES_COMPILER, [...hermesOptions, bundlePath]);
  console.log(`${platform}: ${formatSize(statSync(bytecodePath).size)} of Hermes bytecode`);
}

/** Returns the gzipped size of the chunks that hold `modulePaths`, and of their static imports. */
function measureLoadKb(chunks, modulePaths) {
  const loadedChunks = new Set(
    modulePaths.map((modulePath) =>
      chunks.find(({ moduleIds }) => moduleIds.includes(path.resolve(modulePath))),
    ),
  );
  // A Set's iterator also visits the entries that are added during the loop.
  for (const { imports } of loadedChunks) {
    for (const chunk of chunks.filter(({ fileName }) => imports.includes(fileName))) {
      loadedChunks.add(chunk);
    }
  }
  const byteCount = [...loadedChunks].reduce((total, { code }) => total + gzipSync(code).length, 0);
  return Math.round(byteCount / 1000);
}

async function checkPortalBundle() {
  const { output } = await build({ root: 'web', logLevel: 'warn', build: { write: false } });
  const chunks = output.filter(({ type }) => type === 'chunk');
  const modulePaths = chunks.flatMap(({ moduleIds }) => moduleIds);
  assertProductionModules('portal', modulePaths, 'web/main.jsx');

  for (const [visitName, modulePaths] of Object.entries(PORTAL_FIRST_MODULES)) {
    const sizeKb = measureLoadKb(chunks, ['web/main.jsx', ...modulePaths]);
    console.log(`portal: ${sizeKb} kB of gzipped JavaScript to open ${visitName}`);
    if (sizeKb > MAX_FIRST_LOAD_KB) {
      throw new Error(`The portal's first load is ${sizeKb} kB, over ${MAX_FIRST_LOAD_KB} kB`);
    }
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all([checkPhoneBundle('android'), checkPhoneBundle('ios'), checkPortalBundle()]);
