// The script that Workbox's generated service worker imports.
import './api-bypass';
import './retained-files';
