import type { components, operations } from './schema';

export type Schemas = components['schemas'];
export type QueryOf<Name extends keyof operations> = NonNullable<operations[Name]['parameters']['query']>;

export interface RequestOptions {
  /** Aborting rejects the request with the code `aborted`. */
  signal?: AbortSignal;
}
