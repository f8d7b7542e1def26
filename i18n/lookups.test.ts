import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { attachmentSchema } from '@/domain/collections/media';
import { COMMANDS } from '@/domain/commands/registry';
import { translateCommandName, translateErrorCode } from './lookups';

const SOURCE_DIRECTORIES = ['components', 'domain', 'functions/src', 'native', 'services'];
const ERROR_CODE_PATTERN = /(?:new DomainError|createFailure)\(\s*'(\w+)'/g;

/** The codes that reach `DomainError` through a variable, which the pattern cannot follow. */
const COMPUTED_ERROR_CODES = [
  ...attachmentSchema.shape.type.options.map((type) => `${type}_too_large`),
  ...['code_expired', 'code_void', 'code_wrong'],
  ...['destination_foreign', 'destination_own_line', 'destination_premium', 'invalid_phone'],
  ...['number_blocked', 'number_not_textable', 'opted_out'],
  ...['visit_cancelled', 'visit_changed', 'visit_completed', 'visit_rescheduled'],
];

function listLiteralErrorCodes(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => [
      ...readFileSync(join(directory, path), 'utf8').matchAll(ERROR_CODE_PATTERN),
    ])
    .map(([, code]) => code);
}

test('every command has a label', () => {
  const names = COMMANDS.map(({ name }) => name);

  expect(names.filter((name) => translateCommandName(name) === name)).toEqual([]);
});

test('every error code in the source has its own text', () => {
  const codes = [...SOURCE_DIRECTORIES.flatMap(listLiteralErrorCodes), ...COMPUTED_ERROR_CODES];
  const fallbackText = translateErrorCode('unknown');

  expect(codes).toContain('not_owner');
  expect(codes.filter((code) => translateErrorCode(code) === fallbackText)).toEqual([]);
});
