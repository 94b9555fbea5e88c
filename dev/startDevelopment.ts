import { runExpo } from '../scripts/runExpo';
import { startPackHost } from '../server/startPackHost';
import { CATALOG_FILE_NAME, PACK_HOST_PORT } from '../src/config/packs';

const METRO_PORT = 8081;

async function startDevelopment(): Promise<void> {
  // Like Metro, the host listens on every interface so that a phone on the same network reaches it.
  const packHost = await startPackHost({ host: '0.0.0.0', port: PACK_HOST_PORT });
  console.log(`Pack host: http://localhost:${packHost.port}/${CATALOG_FILE_NAME}`);
  console.log(`Preview:   http://localhost:${METRO_PORT}`);
  try {
    await runExpo(['start', '--port', String(METRO_PORT)]);
  } finally {
    await packHost.close();
  }
}

void startDevelopment();
