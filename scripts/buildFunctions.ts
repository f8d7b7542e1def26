import { buildSync } from 'esbuild';
import { getFunctionsBuildOptions } from './bundleFunctions';

buildSync(getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));
