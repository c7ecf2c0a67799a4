import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';
import { readdirSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

// The web entry point needs the name of every route file without bundling it, and Metro's require.context
// has no "weak" mode for that. After adding a route file, restart Metro.
const routeFileLines = readdirSync(join(__dirname, 'src/app'), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `  './${file.replaceAll(sep, '/')}',\n`)
  .sort();
writeFileSync(
  join(__dirname, 'entry/route-files.js'),
  `export const routeFiles = [\n${routeFileLines.join('')}];\n`,
);

const config: MetroConfig = getDefaultConfig(__dirname);
const { transformer } = config;

// By default the minifier escapes every Arabic and Turkish letter, which enlarges the catalogs.
const minifierConfig = { ...transformer.minifierConfig, output: { ascii_only: false, wrap_iife: true } };

// Inline requires evaluate a module on first use, so a browser starts without running the whole bundle.
const getTransformOptions: typeof transformer.getTransformOptions = async (
  entryFiles,
  options,
  getDependencies,
) => {
  const defaults = await transformer.getTransformOptions(entryFiles, options, getDependencies);
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: options.platform === 'web' } };
};

export default { ...config, transformer: { ...transformer, minifierConfig, getTransformOptions } };
