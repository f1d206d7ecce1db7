import { readFileSync } from 'node:fs';

export const OUTPUT = 'dist/phones';

/** What `npm run build:phones` made, by platform. */
export const builds = () =>
  JSON.parse(readFileSync(`${OUTPUT}/metadata.json`, 'utf8')).fileMetadata;

/** Every file in either phone bundle, relative to the repository. */
export function bundledSources() {
  return Object.values(builds())
    .flatMap(({ bundle }) => JSON.parse(readFileSync(`${OUTPUT}/${bundle}.map`, 'utf8')).sources)
    .map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
}
