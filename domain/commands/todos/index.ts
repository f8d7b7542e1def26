import type { Command } from '@/domain/commands/defineCommand';
import { createTodo } from './createTodo';
import { deleteTodo } from './deleteTodo';
import { setTodoDone } from './setTodoDone';
import { updateTodo } from './updateTodo';

export const todoCommands: Command[] = [createTodo, deleteTodo, setTodoDone, updateTodo];
