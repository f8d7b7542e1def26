import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseInput } from '@/domain/errors';
import type { Server } from '@/functions/src/core/server';
import { attachNumber } from './attachNumber';
import { createOrganisation } from './createOrganisation';
import { deleteOrganisation } from './deleteOrganisation';
import { listOrganisations } from './listOrganisations';
import { requiredOption, type OperatorCommand } from './operatorCommand';
import { setPaidFeatures } from './setPaidFeatures';

const COMMANDS: OperatorCommand[] = [
  createOrganisation,
  attachNumber,
  setPaidFeatures,
  listOrganisations,
  deleteOrganisation,
];

const commonOptionsSchema = z.object({
  project: requiredOption,
  settings: requiredOption.default('settings.json'),
});

export const USAGE = [
  'Usage: npm run manage:organisation -- COMMAND --project PROJECT_ID [--settings settings.json] OPTIONS',
  '',
  ...COMMANDS.map(({ name, usage }) => `  ${name} ${usage}`.trimEnd()),
].join('\n');

interface CommandLine {
  projectId: string;
  settingsPath: string;
  runCommand(server: Server): Promise<string>;
}

/** Throws an error that names every missing or invalid option. */
export function parseCommandLine([commandName, ...args]: string[]): CommandLine {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) throw new Error(`Unknown command "${commandName}"\n\n${USAGE}`);

  const optionNames = Object.keys({ ...commonOptionsSchema.shape, ...command.options.shape });
  const { values } = parseArgs({
    args,
    options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' as const }])),
  });
  const { project, settings } = parseInput(commonOptionsSchema, values);
  const options = parseInput(command.options, values);
  return {
    projectId: project,
    settingsPath: settings,
    runCommand: (server) => command.run(server, options),
  };
}
