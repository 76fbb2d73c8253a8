import { HOUR } from '#core/valley/time.js';
import { dropUnusedPhotos } from '../lib/catalog/photos.js';

export default [{ name: 'drop unused photos', every: HOUR, run: dropUnusedPhotos, irreversible: true }];
