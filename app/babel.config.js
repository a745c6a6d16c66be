/** jest cannot run `import()`, so there it becomes a `require`. */
function importAsRequire({ template }) {
  const lazyRequire = template.expression('Promise.resolve().then(() => require(NAME))');
  return {
    visitor: {
      CallExpression(call) {
        if (call.get('callee').isImport()) call.replaceWith(lazyRequire({ NAME: call.node.arguments[0] }));
      },
    },
  };
}

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Imports each of Paper's components by its own path, so that unused ones stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: [importAsRequire] },
  },
};
