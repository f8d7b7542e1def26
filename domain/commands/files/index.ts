import type { Command } from '@/domain/commands/defineCommand';
import { addFile } from './addFile';
import { deleteFile } from './deleteFile';

export const fileCommands: Command[] = [addFile, deleteFile];
