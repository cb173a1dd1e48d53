const {compilerOptions} = require('./tsconfig.json');

const removeWildcard = pattern => pattern.replace('/*', '');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [directory]]) => [
    removeWildcard(name),
    removeWildcard(directory),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias}],
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
