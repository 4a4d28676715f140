import type { Chart } from '@/domain/pattern';
import type { Project } from '@/domain/records';
import type { Runtime } from '@/runtime';

import { renderApp, type RenderedApp } from './renderApp';
import { seedProject } from './seedProject';
import { openProject } from './viewer';

export const PROJECT_NAME = 'Robin';

type ViewerOptions = NonNullable<Parameters<typeof seedProject>[2]> & {
  isPremium?: boolean;
  /** Stores further data after the project. */
  seed?: (runtime: Runtime, project: Project) => unknown;
};

export interface RenderedViewer {
  app: RenderedApp;
  getProject(): Project;
}

/** Renders the app with one project of `chart`, and opens it. */
export async function renderViewer(chart: Chart, options: ViewerOptions = {}): Promise<RenderedViewer> {
  const { isPremium = false, seed, ...projectOptions } = options;
  let projectId = '';
  const app = await renderApp({
    seed: async (runtime, services) => {
      if (isPremium) services.billing.grantPlan('yearly');
      const project = await seedProject(runtime, chart, { name: PROJECT_NAME, ...projectOptions });
      projectId = project.id;
      await seed?.(runtime, project);
    },
  });
  await openProject(PROJECT_NAME);
  return { app, getProject: () => app.runtime.store.getState().records.projects[projectId] };
}
