import type { Command } from '@/domain/commands/defineCommand';
import { createCustomer } from './createCustomer';
import { setNumbersBlocked } from './setNumbersBlocked';
import { updateCustomer } from './updateCustomer';

export const customerCommands: Command[] = [createCustomer, setNumbersBlocked, updateCustomer];
