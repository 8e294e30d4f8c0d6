/** A Babel plugin that replaces Metro's `require.context` with `createRequireContext`. */
module.exports = ({ template }) => ({
  visitor: {
    MemberExpression(path) {
      if (!path.matchesPattern('require.context')) return
      const modulePath = JSON.stringify(require.resolve('./createRequireContext'))
      path.replaceWith(
        template.expression.ast(
          `require(${modulePath}).createRequireContext.bind(null, __dirname)`,
        ),
      )
    },
  },
})
