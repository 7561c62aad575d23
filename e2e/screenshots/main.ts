import { buildApps } from '../support/buildApps.ts';
import { startServer } from '../support/server.ts';
import { SCREENSHOT_DIRECTORY } from './captureVariants.ts';
import { parseFilters } from './filters.ts';
import { runScenes } from './runScenes.ts';
import { createSceneData } from './sceneData.ts';
import { listScenes } from './scenes/index.ts';

const filters = parseFilters(process.argv.slice(2));
if (listScenes(filters).length === 0) {
  throw new Error(
    `No scene matches --scene ${filters.sceneName.source} --language ${filters.languages}`,
  );
}

console.log('Building the apps and preparing the demo data...');
const server = await startServer();
try {
  const [data] = await Promise.all([createSceneData(server), buildApps()]);
  const problemCount = await runScenes({ server, data, filters });
  console.log(
    `The screenshots are in ${SCREENSHOT_DIRECTORY}. Problems: ${problemCount}.`,
  );
  process.exitCode = problemCount === 0 ? 0 : 1;
} finally {
  await server.close();
}
