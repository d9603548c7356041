import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function readFilesBelow(directory: string) {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(path =>
    /\.(yaml|tsx?)$/.test(path),
  );
  return paths.map(path => readFileSync(join(directory, path), 'utf8')).join('\n');
}

it('uses only testIDs that exist in the source', () => {
  const source = readFilesBelow('screens') + readFilesBelow('components');
  const sourceIds = [...source.matchAll(/testID(?:="|: ')([\w-]+)/g)].map(match => match[1]);

  const flowIds = [...readFilesBelow('.maestro').matchAll(/\bid: (\S+)/g)].map(match => match[1]);

  expect(flowIds).not.toHaveLength(0);
  expect(flowIds.filter(id => !sourceIds.includes(id))).toEqual([]);
});
