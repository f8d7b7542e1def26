import { setUpTestServer } from '@/tests/support/testServer';

/** Like `setUpTestServer`, with a function that sends a request as the company's admin. */
export function setUpAdminServer() {
  const testServer = setUpTestServer();
  const sendAsAdmin = (request, input) =>
    testServer.request(testServer.company.users.maya, request, input);
  return { testServer, sendAsAdmin };
}
