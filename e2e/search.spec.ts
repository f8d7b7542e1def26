import { addCustomer, createRandomNumber } from '@/dev/seed/company';
import { addConversation } from '@/dev/seed/conversations';
import { seedCard } from '@/tests/support/boardFixtures';
import { expect, test } from './support/fixtures';

function addTexts({ seed }, line, bodies) {
  const customer = addCustomer(seed, { name: 'Dana Whitfield', phone: createRandomNumber() });
  addConversation(seed, { line, customer, texts: bodies.map((body) => ({ body })) });
}

test('an offline search opens the conversation at the matching text', async ({
  company,
  openPhone,
}) => {
  addTexts(company, company.lines.main, ['The gate code is 4471', ...Array(80).fill('Thanks')]);
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Inbox');
  await phone.tap('Search');
  await phone.page.getByRole('searchbox').fill('thanks');
  await phone.getButton('See all').waitFor();
  await phone.setOffline(true);

  await phone.page.getByRole('searchbox').fill('GATE');
  await phone.tap(/The gate code is 4471/);

  await expect(phone.page.getByTestId('message').filter({ hasText: 'gate code' })).toBeInViewport();
});

test('a member without the line gets none of its search results', async ({
  company,
  openPhone,
}) => {
  addTexts(company, company.lines.main, ['A leak on the Main line']);
  addTexts(company, company.lines.service, ['A leak on the Service line']);
  const phone = await openPhone(company.users.luis);
  await phone.tap('Search');

  await phone.page.getByRole('searchbox').fill('leak');

  await expect(phone.page.getByTestId('search-result')).toHaveText([/Service line/]);
});

test("a match in a card's description opens the card at the description", async ({
  company,
  openPhone,
}) => {
  const { maya } = company.users;
  const card = seedCard(company, { description: 'Replace the sump pump' });
  for (let index = 0; index < 30; index += 1) {
    company.seed.add('notes', {
      card_id: card.id,
      owner_id: maya.id,
      author_id: maya.id,
      body: 'Thanks',
    });
  }
  const phone = await openPhone(maya);
  await phone.tap('Search');

  await phone.page.getByRole('searchbox').fill('sump');
  await phone.tap(/sump pump/);

  await expect(phone.page.getByTestId('message-list').getByText('sump pump')).toBeInViewport();
});
