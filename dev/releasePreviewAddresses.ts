// These differ from the ports of `npm run dev`, so that both can run at once.
export const RELEASE_PREVIEW = { host: '127.0.0.1', port: 8790 };
export const RELEASE_PACK_HOST = { host: '127.0.0.1', port: 8791 };
