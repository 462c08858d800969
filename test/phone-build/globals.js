// Finds the global names that a bundle uses, and which package uses each.
import { readFileSync } from 'node:fs'
import { SourceMap } from 'node:module'
import { Linter } from 'eslint'

const ownerOf = (source) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? source

/** Each is `{ owner, name }`, where the owner is a package or one of our files. The language's own are left out. */
export function globalsUsed(bundle) {
  const map = new SourceMap(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')))
  const found = new Map()
  const collect = {
    create: ({ sourceCode }) => ({
      Program() {
        for (const { identifier } of sourceCode.scopeManager.globalScope.through) {
          const { line, column } = identifier.loc.start
          const { originalSource = 'bundle' } = map.findEntry(line - 1, column)
          const use = { owner: ownerOf(originalSource), name: identifier.name }
          found.set(`${use.owner} ${use.name}`, use)
        }
      },
    }),
  }
  const problems = new Linter().verify(readFileSync(bundle, 'utf8'), {
    languageOptions: { sourceType: 'script' },
    linterOptions: { noInlineConfig: true },
    plugins: { bundle: { rules: { collect } } },
    rules: { 'bundle/collect': 'error' },
  })
  const fatal = problems.find((problem) => problem.fatal)
  if (fatal) throw new Error(`${bundle}:${fatal.line}: ${fatal.message}`)
  return [...found.values()]
}
