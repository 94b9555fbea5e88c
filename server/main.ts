import { CATALOG_FILE_NAME, PACK_HOST_PORT } from '../src/config/packs';
import { startPackHost } from './startPackHost';

async function main(): Promise<void> {
  const host = process.env.HOST || '127.0.0.1';
  const { port } = await startPackHost({ host, port: Number(process.env.PORT || PACK_HOST_PORT) });
  console.log(`Pack host: http://${host}:${port}/${CATALOG_FILE_NAME}`);
}

void main();
