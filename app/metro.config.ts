import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';

const config: MetroConfig = getDefaultConfig(__dirname);
const { transformer } = config;

// By default the minifier escapes every Arabic and Turkish letter, which enlarges the catalogs.
const minifierConfig = { ...transformer.minifierConfig, output: { ascii_only: false, wrap_iife: true } };

// Inline requires evaluate a module on first use, so the app starts without running the whole bundle.
const getTransformOptions: typeof transformer.getTransformOptions = async (
  entryFiles,
  options,
  getDependencies,
) => {
  const defaults = await transformer.getTransformOptions(entryFiles, options, getDependencies);
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: true } };
};

export default { ...config, transformer: { ...transformer, minifierConfig, getTransformOptions } };
