export function getProjectDraft({ storage }) {
  return storage.projectDraft.get();
}

export function saveProjectDraft({ storage }, draft) {
  return storage.projectDraft.put(draft);
}

export function deleteProjectDraft({ storage }) {
  return storage.projectDraft.delete();
}
