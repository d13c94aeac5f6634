import {relative, sep} from 'node:path';

const TOOLING = [
  /^(dev|test|e2e|bench|scripts)\//,
  /^src\/(.+\/)?__tests__\//,
  /(^|\/)node_modules\/(@?tesseract[^/]*|@?zxing[^/]*|react-native-web|react-dom)\//,
];

/** The files among a bundle's sources that must never reach a phone. */
export function toolingAmong(sources: string[], projectRoot: string): string[] {
  return sources
    .map(source => relative(projectRoot, source).replaceAll(sep, '/'))
    .filter(path => TOOLING.some(pattern => pattern.test(path)));
}
