import { once } from 'node:events';
import http, { type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveStatic from 'serve-static';
import { CATALOG_FILE_NAME } from '../src/config/packs';

const HTTP_NOT_FOUND = 404;
// A pack's URL contains its checksum, so its contents never change.
const PACK_CACHE_CONTROL = 'public, max-age=31536000, immutable, no-transform';

export interface ListenAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface PackHost {
  port: number;
  close(): Promise<void>;
}

function setCacheControl(response: ServerResponse, filePath: string): void {
  const isCatalog = path.basename(filePath) === CATALOG_FILE_NAME;
  response.setHeader('Cache-Control', isCatalog ? 'no-cache' : PACK_CACHE_CONTROL);
}

/** Serves `directory` with Range support. It logs nothing: a client address is personal data. */
export async function serveDirectory(directory: string, address: ListenAddress): Promise<PackHost> {
  const serveFile = serveStatic(directory, {
    index: false,
    redirect: false,
    fallthrough: false,
    setHeaders: setCacheControl,
  });
  const server = http.createServer((request, response) => {
    // The browser preview has another origin, and validates Content-Range.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', 'Content-Range');
    serveFile(request, response, error => {
      if (response.headersSent) {
        response.destroy();
      } else {
        response.writeHead(error?.statusCode ?? HTTP_NOT_FOUND, { 'Cache-Control': 'no-store' });
        response.end();
      }
    });
  });
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
