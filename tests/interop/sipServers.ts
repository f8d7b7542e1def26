import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { SipAccount } from '@/domain/calls/sipAccount';
import { writeCustomerTone } from './baresip';

const LISTENING_PORTS = { rtpengine: 17022, kamailio: 17443, baresip: 17044 };

/** Maps each file in config/ to the name that its program expects. */
const CONFIG_FILE_NAMES = {
  'baresip.accounts': 'accounts',
  'baresip.config': 'config',
  'kamailio.cfg': 'kamailio.cfg',
  'rtpengine.conf': 'rtpengine.conf',
};

export const SIP_ACCOUNT: SipAccount = {
  websocket_url: `wss://127.0.0.1:${LISTENING_PORTS.kamailio}`,
  domain: '127.0.0.1',
  username: 'porchline',
  password: randomUUID(),
  ice_servers: [],
};

function writeConfiguration(directory: string) {
  mkdirSync(path.join(directory, 'recordings'), { recursive: true });
  for (const [templateName, fileName] of Object.entries(CONFIG_FILE_NAMES)) {
    const configuration = readFileSync(path.join(__dirname, 'config', templateName), 'utf8')
      .replaceAll('OUTPUT_DIRECTORY', directory)
      .replaceAll('SIP_PASSWORD', SIP_ACCOUNT.password);
    writeFileSync(path.join(directory, fileName), configuration);
  }
  writeCustomerTone(path.join(directory, 'tone-700.wav'));
  const certificateArguments =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1 -keyout key.pem -out certificate.pem';
  execFileSync('openssl', certificateArguments.split(' '), { cwd: directory, stdio: 'ignore' });
}

function startServer(name: string, serverArguments: string[]) {
  const child = spawn(name, serverArguments, { stdio: ['ignore', 'pipe', 'pipe'] });
  const server = { name, child, log: '', exit: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (server.log += text));
  }
  return server;
}

/** Kamailio is the carrier's SIP edge, rtpengine its media relay and baresip the customer. */
export function startSipServers(directory: string) {
  writeConfiguration(directory);
  const servers = [
    startServer('rtpengine', [`--config-file=${directory}/rtpengine.conf`]),
    startServer('kamailio', [
      '-f',
      `${directory}/kamailio.cfg`,
      '-Y',
      directory,
      '-DD',
      '-E',
      '--atexit=no',
    ]),
    startServer('baresip', ['-4', '-f', directory]),
  ];
  return {
    getLog: () => servers.map(({ name, log }) => `${name}:\n${log}`).join('\n'),
    async waitUntilListening() {
      const listSockets = () => execFileSync('ss', ['-lntu'], { encoding: 'utf8' });
      for (const [name, port] of Object.entries(LISTENING_PORTS)) {
        await expect
          .poll(listSockets, `${name} must listen on port ${port}`)
          .toContain(`:${port} `);
      }
    },
    async stop() {
      for (const { child, exit } of servers.toReversed()) {
        // baresip would otherwise wait for a response to its BYE.
        child.kill(child.spawnfile === 'baresip' ? 'SIGKILL' : 'SIGTERM');
        await exit;
      }
    },
  };
}

export type SipServers = ReturnType<typeof startSipServers>;
