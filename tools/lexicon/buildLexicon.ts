import { parseArgs } from 'node:util';
import { LEXICON_PATH } from '@glosa/server/paths';
import { ensureLexicon } from './build/ensureLexicon';

const { values } = parseArgs({
  options: { output: { type: 'string' }, 'open-data-only': { type: 'boolean', default: false } },
});
if (values['open-data-only'] && !values.output) {
  console.error(
    "--open-data-only requires --output <path>, so that it does not replace the server's lexicon",
  );
  process.exit(2);
}

const outputPath = values.output ?? LEXICON_PATH;
const wasBuilt = await ensureLexicon({ outputPath, includesOwnEntries: !values['open-data-only'] });
console.log(
  wasBuilt ? `Built ${outputPath} in ${Math.round(process.uptime())} s` : `${outputPath} is up to date`,
);
