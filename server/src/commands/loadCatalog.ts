import { loadCatalog } from '../catalog/load';
import { createMirrorSource } from '../catalog/mirror';
import { mirrorSettings, readSettings } from '../settings';
import { runCommand } from './runCommand';

void runCommand(async (db) => {
  const source = createMirrorSource(readSettings(mirrorSettings, process.env));
  return `The catalog now holds ${await loadCatalog(db, source.records())} books.`;
});
