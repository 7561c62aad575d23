import type { Page } from '@playwright/test';
import {
  getPathParam,
  type CaptureOptions,
  type SceneContext,
  type Step,
} from './scene.ts';

type Role = Parameters<Page['getByRole']>[0];

/** Matches text that starts with `message`, with any value for each `{{placeholder}}`. */
export function createPattern(message: string): RegExp {
  const escaped = message.replace(/[.*+?^$()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escaped.replace(/\{\{.+?\}\}/g, '.+')}`);
}

function fillPlaceholders(context: SceneContext, text: string): string {
  return text.replace(/:([a-z]\w+)/g, (_match, name: string) =>
    getPathParam(context, name),
  );
}

export function captureState(
  stateName: string,
  options: CaptureOptions = {},
): Step {
  return context => context.captureVariants(stateName, options);
}

export function captureFullPage(stateName: string): Step {
  return captureState(stateName, { isFullPage: true });
}

export function openPath(path: string): Step {
  return async context => {
    await context.page.goto(fillPlaceholders(context, path));
    await context.page
      .getByRole('main')
      .or(context.page.getByRole('dialog'))
      .first()
      .waitFor();
  };
}

/** Presses the last match, because dialogs come last in the document. */
export function pressControl(role: Role, name: string): Step {
  return ({ page }) =>
    page
      .getByRole(role, { name: createPattern(name) })
      .last()
      .click();
}

export function pressButton(name: string): Step {
  return pressControl('button', name);
}

export function pressKeys(...keys: string[]): Step {
  return async ({ page }) => {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  };
}

export function fillField(label: string, text: string): Step {
  return context =>
    context.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .last()
      .fill(fillPlaceholders(context, text));
}

export function waitForText(message: string): Step {
  return ({ page }) =>
    page
      .getByText(createPattern(message))
      .filter({ visible: true })
      .first()
      .waitFor();
}

/** Captures the dialog that the previous step opened, then closes it. */
export function captureDialog(
  stateName: string,
  options: CaptureOptions = {},
): Step {
  return async ({ page, captureVariants }) => {
    await page.getByRole('dialog').waitFor();
    await captureVariants(stateName, options);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  };
}

/** Leaves the API requests that match `pathPattern` without a response. */
export function stallRequests(pathPattern: string): Step {
  return ({ page, pendingRequests }) =>
    page.route(new RegExp(`/api/v1/(${pathPattern})`), route =>
      pendingRequests.delete(route.request()),
    );
}

export function failRequests(
  pathPattern: string,
  status = 500,
  code = 'internal_error',
): Step {
  return ({ page }) =>
    page.route(new RegExp(`/api/v1/(${pathPattern})`), route =>
      route.fulfill({
        status,
        json: { status, code, title: code, detail: code },
      }),
    );
}

/** Replaces fields of the server's response to `path`. */
export function overrideResponse(path: string, fields: object): Step {
  return ({ page }) =>
    page.route(`**/api/v1/${path}`, async route => {
      const response = await route.fetch();
      await route.fulfill({ json: { ...(await response.json()), ...fields } });
    });
}

export function setOffline(isOffline: boolean): Step {
  return ({ page }) => page.context().setOffline(isOffline);
}
