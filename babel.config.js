/** Jest runs CommonJS, where `import()` has to be a late `require`. */
const importByRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      )
    },
  },
})

/** The browser has no second runtime, so it needs no copy of each worklet's source. */
const browserWorklets = ['react-native-worklets/plugin', { omitNativeOnlyData: true }]

module.exports = (api) => ({
  presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
  plugins: [
    ...(api.env('test') ? [importByRequire] : []),
    ...(api.caller((caller) => caller?.platform === 'web') ? [browserWorklets] : []),
  ],
})
