import { readFileSync } from 'node:fs';

import withLanguages from '../app.config.js';

// The release's own config, with its pictures found from this folder.
export default ({ projectRoot }) => {
  const release = readFileSync(`${projectRoot}/../app.json`, 'utf8');
  return withLanguages({ config: JSON.parse(release.replaceAll('"./assets/', '"../assets/')).expo });
};
