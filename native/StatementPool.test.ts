import { StatementPool } from './StatementPool';

function createPool() {
  const statements = [];
  const prepareAsync = async () => {
    const statement = {
      executeAsync: jest.fn(async (parameters) => ({ getAllAsync: async () => parameters })),
      finalizeAsync: jest.fn(async () => {}),
    };
    statements.push(statement);
    return statement;
  };
  return { pool: new StatementPool({ prepareAsync }), statements };
}

test('consecutive queries with the same SQL share a statement', async () => {
  const { pool, statements } = createPool();

  await pool.query('SELECT ?', [1]);
  await pool.query('SELECT ?', [2]);

  expect(statements).toHaveLength(1);
});

test('concurrent queries with the same SQL get separate statements', async () => {
  const { pool, statements } = createPool();
  await pool.query('SELECT ?', [1]);

  await Promise.all([pool.query('SELECT ?', [2]), pool.query('SELECT ?', [3])]);

  expect(statements).toHaveLength(2);
});

test('a statement that fails is finalized', async () => {
  const { pool, statements } = createPool();
  await pool.query('SELECT ?', [1]);
  statements[0].executeAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(pool.query('SELECT ?', [2])).rejects.toThrow('disk is full');

  expect(statements[0].finalizeAsync).toHaveBeenCalled();
});

test('the least recently used statement is finalized when the pool is full', async () => {
  const { pool, statements } = createPool();

  for (let index = 0; index <= 200; index += 1) await pool.query(`SELECT ${index}`, []);

  expect(statements.filter(({ finalizeAsync }) => finalizeAsync.mock.calls.length > 0)).toEqual([
    statements[0],
  ]);
});
