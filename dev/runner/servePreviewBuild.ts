import { once } from 'node:events';
import { readDevAddresses } from '@/dev/addresses';
import { startPreviewServer } from './previewServer';
import { runMain } from './processes';

// Serves the preview's production build until interrupted.
void runMain(async () => {
  await once(await startPreviewServer(readDevAddresses()), 'close');
  return 0;
});
