// Metro evaluates this argument at build time. With an `if`, it would bundle both entries.
// eslint-disable-next-line @typescript-eslint/no-require-imports
require(process.env.EXPO_OS === 'web' ? './preview' : './phone');
