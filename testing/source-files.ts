import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

/** The paths of the screens' and components' files whose names end like this. */
export const sourceFiles = (ending: string) =>
  ['app', 'components'].flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith(ending))
      .sort()
      .map((name) => resolve(folder, name)),
  );
