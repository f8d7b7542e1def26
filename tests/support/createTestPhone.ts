import { buildTestCompany } from '@/dev/seed/company';
import { TestPhone } from './TestPhone';

const openPhones: TestPhone[] = [];

afterEach(() => Promise.all(openPhones.splice(0).map((phone) => phone.dispose())));

/** Returns a phone that already stores everything in `company.seed`, whatever `user` may read. */
export async function createTestPhone(company = buildTestCompany(), user = company.users.maya) {
  const phone = new TestPhone(company, user.id);
  await phone.launch();
  openPhones.push(phone);
  await phone.storeSeed();
  return phone;
}
