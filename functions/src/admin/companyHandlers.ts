import { listTimezones, updateCompany } from '@/domain/requests/admin';
import { handleRequest } from '@/functions/src/core/requestHandlers';
import { handleAdminChange } from './adminTransaction';
import { listTimezoneOptions, parseTimezone } from './timezones';

export const companyHandlers = [
  handleAdminChange(updateCompany, ({ transaction }, { timezone, ...changes }) =>
    transaction.update('organisations', transaction.orgId, {
      ...changes,
      timezone: timezone === undefined ? undefined : parseTimezone(timezone),
    }),
  ),
  handleRequest(listTimezones, async () => listTimezoneOptions()),
];
