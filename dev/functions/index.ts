import { createFunctions } from '@/functions/src/createFunctions';
import { createDevDependencies } from './devDependencies';

// The emulator runs no schedules, so the dev runner calls the scheduled jobs itself.
export const { api, http, runEffect } = createFunctions(() => createDevDependencies());
