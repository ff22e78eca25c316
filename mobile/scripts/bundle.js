// Makes each platform's release bundle with the steps that Gradle and Xcode take.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { readApiUrl } = require('./api-url');
const { assertShippable } = require('./shippable');

const MOBILE = path.resolve(__dirname, '..');
const BUILD = path.join(MOBILE, 'build');
const CLI = require.resolve('react-native/cli.js');
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const run = (command, args) =>
  execFileSync(command, args, {
    cwd: MOBILE,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const sizeOf = file => `${(fs.statSync(file).size / 1e6).toFixed(2)} MB`;

function bundle(platform) {
  const folder = path.join(BUILD, platform);
  const script = path.join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  const bytecode = `${script}.hbc`;
  fs.mkdirSync(folder, { recursive: true });

  run(process.execPath, [
    CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(sourceMap, 'utf8'));
  assertShippable(sources);
  run(require.resolve(`hermes-compiler/hermesc/${HERMESC}`), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);

  console.log(
    `${platform}: ${sources.length} modules, ${sizeOf(script)} of JavaScript, ${sizeOf(bytecode)} of Hermes bytecode`,
  );
}

try {
  console.log(`Bundling for ${readApiUrl({ isRelease: true })}`);
  fs.rmSync(BUILD, { recursive: true, force: true });
  bundle('android');
  bundle('ios');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
