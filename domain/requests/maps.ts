import { z } from 'zod';
import { ADDRESS_MAX_LENGTH, allowNull } from '@/domain/fields';
import {
  addressMatchSchema,
  coordinatesSchema,
  driveSchema,
  legSchema,
} from '@/domain/visits/locations';
import { defineRequest } from './defineRequest';

export const MIN_ADDRESS_QUERY_LENGTH = 3;
export const MAX_LEG_COUNT = 16;

export const suggestAddresses = defineRequest({
  name: 'suggestAddresses',
  access: 'member',
  input: z.object({
    text: z.string().trim().min(MIN_ADDRESS_QUERY_LENGTH).max(ADDRESS_MAX_LENGTH),
    /** Matches near this point rank first. */
    focus: allowNull(coordinatesSchema),
  }),
  output: z.array(addressMatchSchema),
});

export const getDrives = defineRequest({
  name: 'getDrives',
  access: 'member',
  input: z.object({ legs: z.array(legSchema).min(1).max(MAX_LEG_COUNT) }),
  /** By leg key. A leg that the routing server failed to answer is left out. */
  output: z.record(z.string(), driveSchema.nullable()),
});
