const { readApiUrl } = require('./scripts/api-url');

const inlineApiUrl = ({ types }, { apiUrl }) => ({
  visitor: {
    MemberExpression(path) {
      if (path.matchesPattern('process.env.API_URL')) {
        path.replaceWith(types.stringLiteral(apiUrl));
      }
    },
  },
});

// Gradle, Xcode and `npm run bundle` all come through here, so none of them
// can make a release without a server.
module.exports = api => {
  const isRelease = !api.env(['development', 'test']);
  const apiUrl = api.cache.using(() => readApiUrl({ isRelease }));

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [inlineApiUrl, { apiUrl }],
      // zod uses this syntax, and the preset does not compile it.
      '@babel/plugin-transform-export-namespace-from',
    ],
    // Leaves out the Paper components that no screen uses.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
