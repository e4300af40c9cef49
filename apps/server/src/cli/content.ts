import { checkContent, describeFault, writePacks } from '@certprep/authoring';
import { Command } from 'commander';

function soundPacks(contentDir: string, trackIds: string[], { showWarnings }: { showWarnings: boolean }) {
  const { packs, faults } = checkContent(contentDir, trackIds);
  const errors = faults.filter(({ isWarning }) => !isWarning);
  for (const fault of showWarnings ? faults : errors) console.error(describeFault(fault));
  if (errors.length > 0) throw new Error(`Errors in the content: ${errors.length}.`);
  return packs;
}

export const contentCommand = new Command('content').description('check and build the tracks');

const subcommand = (name: string, description: string) =>
  contentCommand.command(name).description(description).option('--content <dir>', 'the folder of tracks', 'content');

subcommand('check', 'name the file and line of every fault')
  .argument('[tracks...]', 'track ids, or none for all')
  .action((trackIds: string[], { content }: { content: string }) => {
    for (const { track, questions } of soundPacks(content, trackIds, { showWarnings: true }))
      console.log(`${track.id}: ${questions.length} questions, no errors`);
  });

subcommand('build', 'write index.json and a JSON file for each pack')
  .requiredOption('--out <dir>', 'where to write them')
  .action(({ content, out }: { content: string; out: string }) =>
    writePacks(soundPacks(content, [], { showWarnings: false }), out),
  );
