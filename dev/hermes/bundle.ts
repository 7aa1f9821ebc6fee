import { readFile } from 'node:fs/promises';
import { transformAsync } from '@babel/core';
import { transform } from '@swc/core';
import { build, type Plugin } from 'esbuild';
import { rangesUsedIn } from './unicodeProperties';

const NEWER_REGEX_SYNTAX = /\\[pP]\{|\(\?<\w+>/;

/** Only Babel can rewrite these for the VM, and it would take minutes over a whole bundle. */
const rewriteNewerRegexes: Plugin = {
  name: 'rewrite-newer-regexes',
  setup(bundler) {
    bundler.onLoad({ filter: /\.m?[jt]s$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!NEWER_REGEX_SYNTAX.test(source)) return undefined;
      const compiled = await transformAsync(source, {
        filename: path,
        presets: [
          [
            '@react-native/babel-preset',
            { dev: false, enableBabelRuntime: false, disableImportExportTransform: true },
          ],
        ],
        babelrc: false,
        configFile: false,
      });
      return { contents: compiled?.code ?? '' };
    });
  },
};

/** One script that hands the global `inputJson` to the entry's `main`. */
export async function bundleForHermes(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      resolveDir: __dirname,
      contents: `
        import './globals';
        import { answer } from './exchange';
        import { main } from ${JSON.stringify(entryPath)};
        answer(main, globalThis.inputJson);`,
    },
    bundle: true,
    write: false,
    target: 'es2020',
    mainFields: ['react-native', 'browser', 'main'],
    define: { global: 'globalThis' },
    plugins: [rewriteNewerRegexes],
    logLevel: 'error',
  });
  // The VM has neither classes nor block scope.
  const { code } = await transform(outputFiles[0].text, {
    jsc: { target: 'es5' },
    isModule: false,
    swcrc: false,
  });
  return `var unicodeRanges = ${JSON.stringify(rangesUsedIn(code))};\n${code}`;
}
