/** Builds the `open` function of a scene. */
import type { ApiUser } from './ApiUser';
import type { AppDriver } from './AppDriver';

export type Step = (app: AppDriver, user: ApiUser) => Promise<unknown>;

export function openRoute(name: string, params?: object): Step {
  return app => app.navigate(name, params);
}

/** Runs `openScreen`, then presses each control in turn. */
export function openAndPress(openScreen: Step, ...controlNames: (string | RegExp)[]): Step {
  return async (app, user) => {
    await openScreen(app, user);
    for (const name of controlNames) {
      await app.press(name);
    }
  };
}
