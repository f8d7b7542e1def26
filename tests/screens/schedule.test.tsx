import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, type TestApp } from './launchApp';
import { getSampleVisitId } from '@/dev/seed/sampleCompany';
import { pressControl, typeText } from './steps';

let app: TestApp;
let visitId: string;

beforeEach(async () => {
  app = await launchApp();
  visitId = getSampleVisitId(app.customers.owen);
});

afterEach(() => app.close());

function getServerVisit() {
  return app.backend.list('visits').find(({ id }) => id === visitId);
}

test('an address that is corrected from a visit’s site notes reaches the visit', async () => {
  await app.renderRoutes({ name: 'Visit', params: { visitId } });
  await pressControl(/Before you knock/);
  await typeText('Address', '100 Con')();
  await pressControl('100 Congress Ave, Austin, TX');

  await pressControl('Save customer');

  await waitFor(() => expect(getServerVisit().address).toBe('100 Congress Ave, Austin, TX'));
  expect(await screen.findByText('Use the side gate. Friendly dog.')).toBeOnTheScreen();
});
