import { initializeApp } from 'firebase-admin/app';
import { defineInt, defineJsonSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createDependencies } from './dependencies';
import { parseSettings } from './settings';

const settingsSecret = defineJsonSecret('PORCHLINE_SETTINGS');
const warmInstanceCount = defineInt('WARM_INSTANCE_COUNT', {
  default: 1,
  description:
    'Instances of the api and http Functions that stay running, so calls ring without a cold start',
});

export const { api, http, runEffect, runScheduledJobs } = createFunctions(
  () => createDependencies(initializeApp(), parseSettings(settingsSecret.value())),
  { secrets: [settingsSecret], minInstances: warmInstanceCount },
);
