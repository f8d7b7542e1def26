import type { Feature } from '@/functions/src/core/server';
import { getDrivesHandler, suggestAddressesHandler } from '@/functions/src/maps/mapsRequests';
import { notifyAssigneeHook } from './assigneeNotifications';
import { geocodeCustomerHook, geocodeEffect, geocodeVisitHook } from './geocoding';
import { optOutTodoHook } from './optOutTodo';
import { sendVisitReminders } from './reminderTexts';

export const scheduleFeature: Feature = {
  requestHandlers: [suggestAddressesHandler, getDrivesHandler],
  writeHooks: [geocodeVisitHook, geocodeCustomerHook, notifyAssigneeHook, optOutTodoHook],
  effects: [geocodeEffect],
  scheduledJobs: [sendVisitReminders],
};
