import type { Server } from '@/functions/src/core/server';
import { SeedData } from './SeedData';
import { addSampleData } from './addSampleData';
import { addBoard, addLine, buildCompany } from './company';

export const TEST_LOGINS = [
  { email: 'maya@juniper.example', description: 'admin, on the Main and Service lines' },
  { email: 'grace@juniper.example', description: 'office, on the Main and Service lines' },
  { email: 'luis@juniper.example', description: 'technician, on the Service line' },
  { email: 'sam@alder.example', description: 'admin of an empty organisation' },
];

export async function seedDevData(server: Server): Promise<void> {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  const company = buildCompany({
    slug: 'juniper',
    timezone,
    mainNumber: '+15125550100',
    serviceNumber: '+15125550110',
  });
  await addSampleData(company, server.settings);
  await company.seed.write(server.firestore);

  const seed = new SeedData('alder');
  seed.add('organisations', {
    id: seed.orgId,
    name: 'Alder Electric',
    timezone,
    country: 'US',
    currency: 'USD',
    is_setup_pending: true,
  });
  const admin = seed.add('users', { name: 'Sam Alder', email: 'sam@alder.example', role: 'admin' });
  addLine(seed, { label: 'Main', number: '+13035550100' }, [admin]);
  addBoard(seed, 'sales');
  addBoard(seed, 'onboarding');
  await seed.write(server.firestore);
}
