module.exports = {
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './dev/preview/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
};
