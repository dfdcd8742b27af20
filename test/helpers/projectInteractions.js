import { screen } from '@testing-library/react-native';

import { buildProject } from './buildProject';
import { changeText, fireAndFlush, openTab } from './interactions';
import { advanceTime, renderApp } from './renderApp';

export async function openProject(name) {
  await openTab('Projects');
  await fireAndFlush(screen.getByText(name), 'press');
}

/** Renders the app with buildProject(overrides) stored, opens it, and resolves the adapters. */
export async function renderProjectDetail(overrides, options) {
  const project = buildProject(overrides);
  const { adapters } = await renderApp({ projects: [project], ...options });
  await openProject(project.name);
  return adapters;
}

export async function searchProjects(searchText) {
  await changeText('Search names and notes', searchText);
  await advanceTime();
}
