import { en } from '../../../src/locales/en/index.ts';
import { hi } from '../../../src/locales/hi/index.ts';
import type { Filters, Language, Width } from '../filters.ts';
import type { Messages, Scenes, Step } from '../scene.ts';
import { createAuthScenes } from './authScenes.ts';
import { createBrowseScenes } from './browseScenes.ts';
import { consolePaperScenes } from './consolePaperScenes.ts';
import { consolePeopleScenes } from './consolePeopleScenes.ts';
import { consoleResultScenes } from './consoleResultScenes.ts';
import { consoleSessionScenes } from './consoleSessionScenes.ts';
import { consoleShellScenes } from './consoleShellScenes.ts';
import { createExamScenes } from './examScenes.ts';
import { createQueryStateScenes } from './queryStateScenes.ts';
import { createResultScenes } from './resultScenes.ts';
import { createSettingsScenes } from './settingsScenes.ts';

const MESSAGES_BY_LANGUAGE = { en, hi };

const CONSOLE_SCENES: Scenes = {
  ...consoleShellScenes,
  ...consolePaperScenes,
  ...consoleSessionScenes,
  ...consoleResultScenes,
  ...consolePeopleScenes,
};

export interface Scene {
  name: string;
  language: Language;
  messages: Messages;
  /** The window's width while the steps run. */
  width: Width;
  steps: Step[];
}

function createAppScenes(messages: Messages): Scenes {
  return {
    ...createExamScenes(messages),
    ...createBrowseScenes(messages),
    ...createResultScenes(messages),
    ...createAuthScenes(messages),
    ...createSettingsScenes(messages),
    ...createQueryStateScenes(messages),
  };
}

function expandScenes(
  scenes: Scenes,
  language: Language,
  width: Width,
): Scene[] {
  const messages = MESSAGES_BY_LANGUAGE[language];
  return Object.entries(scenes).map(([name, steps]) => ({
    name,
    language,
    messages,
    width,
    steps,
  }));
}

export function listScenes({ sceneName, languages }: Filters): Scene[] {
  return [
    ...expandScenes(createAppScenes(hi), 'hi', 390),
    ...expandScenes(CONSOLE_SCENES, 'en', 1280),
    ...expandScenes(createAppScenes(en), 'en', 390),
  ].filter(
    ({ name, language }) =>
      sceneName.test(name) && languages.includes(language),
  );
}
