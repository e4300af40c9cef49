import { join } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';

// In a build, the command sits beside the web app and the packs.
export const builtFolder = (name: 'web' | 'packs') => join(import.meta.dirname, name);

export const dataOption = () => new Option('--data <dir>', 'the data folder').default('data');
export const packsOption = () =>
  new Option('--packs <dir>', 'the output of "content build"').default(builtFolder('packs'), 'the built packs');

export const wholeNumber = (low: number, high: number) => (typed: string) => {
  if (!/^\d+$/.test(typed) || Number(typed) < low || Number(typed) > high)
    throw new InvalidArgumentError(`Give a whole number from ${low} to ${high}.`);
  return Number(typed);
};
