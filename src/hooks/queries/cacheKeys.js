export const cacheKeys = {
  startup: ['startup'],
  settings: ['settings'],
  favourites: ['favourites'],
  // Prefix of every key below: invalidating it refreshes all project and photo queries.
  projects: ['projects'],
  projectList: (filter) => ['projects', 'list', filter],
  projectCounts: ['projects', 'counts'],
  project: (projectId) => ['projects', 'detail', projectId],
  weavingProgress: (projectId) => ['projects', 'weavingProgress', projectId],
  photos: (projectId) => ['projects', 'photos', projectId],
  measuredProjects: (filter) => ['projects', 'measured', filter],
};
