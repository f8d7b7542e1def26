/* eslint-disable @typescript-eslint/no-require-imports -- An import would load both entries. */
if (process.env.EXPO_OS === 'web') require('./preview');
else require('./phone');
