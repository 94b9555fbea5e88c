// Playwright's web server.
import { startReleasePreview } from './startReleasePreview';

void startReleasePreview();
