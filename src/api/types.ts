import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type Permission = Schemas['Permission'];

/** The query parameters of a GET route. */
export type QueryOf<Path extends keyof paths> = paths[Path] extends {
  get: { parameters: { query?: infer Query } };
}
  ? NonNullable<Query>
  : never;
