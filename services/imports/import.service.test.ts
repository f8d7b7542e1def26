import { parseCustomerFile } from './import.service';

const TEXT = 'Name,Phone\nJosé,303-555-0142';

test('a UTF-8 file keeps its accents', async () => {
  const file = await parseCustomerFile(Buffer.from(TEXT), 'US', () => {});

  expect(file.customers).toMatchObject([{ name: 'José' }]);
});

test('a file in another encoding is refused with the cause', async () => {
  const file = await parseCustomerFile(Buffer.from(TEXT, 'latin1'), 'US', () => {});

  expect(file.errors).toEqual([{ code: 'not_utf8' }]);
});

test('a long file reports its progress', async () => {
  const onProgress = jest.fn();

  await parseCustomerFile(
    Buffer.from(`Name,Phone${'\nDana,303-555-0142'.repeat(500)}`),
    'US',
    onProgress,
  );

  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});
