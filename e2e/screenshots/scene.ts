import type { Page, Request } from '@playwright/test';
import type { StoredPaper } from '../../server/src/modules/papers/papers.queries.ts';
import type { TestServer } from '../../server/test/support/testServer.ts';
import type { en } from '../../src/locales/en/index.ts';
import type { SceneData } from './sceneData.ts';

export interface CaptureOptions {
  /** Extends the window to the height of its content. */
  isFullPage?: boolean;
  /** Captures the skeletons instead of waiting for their content. */
  isLoading?: boolean;
  /** Adds the 360-wide window. */
  includesSmallPhone?: boolean;
  /** Runs before each variant, for a state that a resize discards. */
  restoreState?: () => Promise<void>;
}

export interface SceneContext {
  page: Page;
  server: TestServer;
  data: SceneData;
  /** The values of the `:name` placeholders in paths. Steps add to them. */
  pathParams: Record<string, string>;
  /** The paper that the player shows. */
  paper?: StoredPaper;
  /** A capture waits until this is empty. */
  pendingRequests: Set<Request>;
  captureVariants(stateName: string, options: CaptureOptions): Promise<void>;
}

export type Step = (context: SceneContext) => Promise<unknown>;

/** Steps by scene name. Each scene runs in a new browser context. */
export type Scenes = Record<string, Step[]>;

export type Messages = typeof en;

export function combineSteps(...steps: Step[]): Step {
  return async context => {
    for (const step of steps) {
      await step(context);
    }
  };
}

export function getPathParam(
  { pathParams }: SceneContext,
  name: string,
): string {
  const value = pathParams[name];
  if (value === undefined) {
    throw new Error(`pathParams has no ${name}`);
  }
  return value;
}
