import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { injectData, setupAllComponents } from 'react-native-css-interop/test';

/** Compiles the app's classes for this platform, as NativeWind's Metro plugin does. */
function compileStyleSheet() {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
}

const nativeStyleSheet = compileStyleSheet();

// NativeWind registers React Native's deprecated ImageBackground, which logs a warning.
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
setupAllComponents();
consoleWarn.mockRestore();

/** Under Jest, NativeWind leaves `className` unresolved, and clears its rules before each test. */
export function enableNativeStyles() {
  injectData(nativeStyleSheet);
}
