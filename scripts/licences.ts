import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The licence of every package that one of these bundled files came from. */
export function licencesOf(bundledFiles: string[]) {
  const folders = bundledFiles.flatMap(
    (file) => /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? [],
  );
  return [...new Set(folders)]
    .sort()
    .map((folder) => {
      const read = (name: string) => readFileSync(join(folder, name), 'utf8').trim();
      const { name, version, license } = JSON.parse(read('package.json')) as Record<string, string>;
      const texts = readdirSync(folder).filter((file) => /^(licen[sc]e|notice)(\.md|\.txt)?$/i.test(file));
      return [`${name} ${version} (${license})`, ...texts.map(read)].join('\n\n');
    })
    .join(`\n\n${'-'.repeat(80)}\n\n`);
}
