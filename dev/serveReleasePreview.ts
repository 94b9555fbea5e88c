// The `webServer` command of playwright.config.ts.
import { startReleasePreview } from './startReleasePreview';

void startReleasePreview();
