import { Command, InvalidArgumentError } from 'commander';
import { issueCodes } from '../codes/access-codes.ts';
import { openDatabase } from '../db/open-database.ts';
import { builtTrackIds } from '../packs/releases.ts';
import { dataOption, packsOption, wholeNumber } from './options.ts';

function endOfDay(day: string): number {
  const end = new Date(`${day}T23:59:59.999Z`);
  if (end.toJSON()?.slice(0, 10) !== day) throw new InvalidArgumentError('Give a day such as 2027-06-30.');
  return end.getTime();
}

async function issue({
  tracks,
  count,
  redeemBy,
  data,
  packs,
}: {
  tracks: string;
  count: number;
  redeemBy?: number;
  data: string;
  packs: string;
}) {
  const known = builtTrackIds(packs);
  const trackIds = tracks === 'all' ? known : tracks.split(',').map((id) => id.trim());
  const unknown = trackIds.find((id) => !known.includes(id));
  if (unknown !== undefined) throw new Error(`There is no track "${unknown}". The tracks are: ${known.join(', ')}.`);
  const db = await openDatabase(data);
  console.log((await issueCodes(db, trackIds, count, redeemBy)).join('\n'));
  await db.destroy();
}

export const codesCommand = new Command('codes').description('manage access codes');

codesCommand
  .command('issue')
  .description('print new codes, one a line')
  .requiredOption('--tracks <ids>', '"all", or track ids separated by commas')
  .option('--count <n>', 'how many', wholeNumber(1, 10_000), 1)
  .option('--redeem-by <day>', 'the last day to redeem them, in UTC', endOfDay)
  .addOption(dataOption())
  .addOption(packsOption())
  .action(issue);
