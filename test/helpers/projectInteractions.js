import { buildProject } from './buildProject';
import { changeText, openProject } from './interactions';
import { advanceTime, renderApp } from './renderApp';

const SEARCH_DELAY_MS = 200;

/** Renders the app with buildProject(overrides) stored, opens it, and resolves the adapters. */
export async function renderProjectDetail(overrides, options) {
  const project = buildProject(overrides);
  const { adapters } = await renderApp({ projects: [project], ...options });
  await openProject(project.name);
  return adapters;
}

export async function searchProjects(searchText) {
  await changeText('Search names and notes', searchText);
  await advanceTime(SEARCH_DELAY_MS);
  await advanceTime();
}
