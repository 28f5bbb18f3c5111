import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import withLanguages from '../app.config.js';

// The release's own config, with its pictures found from this folder.
export default ({ projectRoot }) => {
  const release = readFileSync(`${projectRoot}/../app.json`, 'utf8');
  const locate = (_, value) => (value.startsWith?.('./assets/') ? join(projectRoot, '..', value) : value);
  return withLanguages({ config: JSON.parse(release, locate).expo });
};
