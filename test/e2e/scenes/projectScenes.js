import { createProjectDraft } from '../../../src/domain/projectDraft';
import { buildDesign } from '../../helpers/buildDesign';
import { buildProject } from '../../helpers/buildProject';
import {
  buildProjectRecords,
  DISK_FULL_STUB,
  FAILURE_STUB,
  LONGEST_PROJECT,
  PENDING_STUB,
} from './records';
import {
  fillField,
  fillSearch,
  OPEN_PROJECT_STEPS,
  pressButton,
  pressByRole,
  stubAdapters,
  suppressConsoleErrors,
} from './steps';

const openProjects = pressByRole('tab', 'Projects');
const NAMED_SHEET_STEPS = [pressButton('Save as project'), fillField('Name', 'Egg basket')];
const EMPTY_DRAFT = createProjectDraft({ design: buildDesign() });
const NAMED_DRAFT = { ...EMPTY_DRAFT, fields: { ...EMPTY_DRAFT.fields, name: 'Egg basket' } };

function buildDetailScene({ project, steps = [], ...scene }) {
  return {
    records: buildProjectRecords(project),
    steps: [...OPEN_PROJECT_STEPS, ...steps],
    ...scene,
  };
}

const LIST_SCENES = [
  {
    name: 'projects',
    hasSamples: true,
    steps: [openProjects],
    expectedText: 'Your baskets',
    isLong: true,
  },
  { name: 'projects-empty', steps: [openProjects], expectedText: 'No baskets yet' },
  {
    name: 'projects-loading',
    hasSamples: true,
    stubs: { 'storage.projects.list': PENDING_STUB },
    steps: [openProjects],
    expectedText: 'Your baskets',
  },
  {
    name: 'projects-error',
    hasSamples: true,
    stubs: { 'storage.projects.list': FAILURE_STUB },
    steps: [openProjects],
    expectedText: 'Your baskets could not be read',
  },
  {
    name: 'projects-no-match',
    hasSamples: true,
    steps: [openProjects, fillSearch('creel')],
    expectedText: 'No baskets match',
  },
  {
    name: 'projects-longest',
    records: buildProjectRecords(LONGEST_PROJECT, [{ isMissing: true }]),
    steps: [openProjects],
    expectedText: LONGEST_PROJECT.name,
  },
];

const SHEET_SCENES = [
  {
    name: 'sheet-new',
    steps: [pressButton('Save as project')],
    expectedText: 'New project',
    isLong: true,
  },
  {
    name: 'sheet-blank-name',
    steps: ['Save as project', 'Save'].map(pressButton),
    expectedText: /a name/,
  },
  {
    name: 'sheet-write-error',
    steps: [
      ...NAMED_SHEET_STEPS,
      stubAdapters({ 'storage.runTransaction': DISK_FULL_STUB }),
      pressButton('Save'),
    ],
    expectedText: /space/,
  },
  {
    name: 'sheet-discard-dialog',
    steps: [...NAMED_SHEET_STEPS, pressButton('Cancel')],
    expectedText: 'Discard your changes?',
  },
  {
    name: 'sheet-restored-draft',
    stubs: { 'storage.projectDraft.get': { value: NAMED_DRAFT } },
    expectedText: 'Withy closed before you saved this',
  },
  buildDetailScene({
    name: 'sheet-edit-longest',
    project: LONGEST_PROJECT,
    steps: [pressButton('Edit')],
    expectedText: 'Edit project',
  }),
  buildDetailScene({
    name: 'sheet-notes',
    steps: [pressButton('Add notes')],
    expectedText: 'Your notes',
  }),
];

const DETAIL_SCENES = [
  { name: 'project-planned', expectedText: /^Project$/, isLong: true },
  {
    name: 'project-soaking',
    steps: [pressButton('Change status'), pressByRole('radio', 'Soaking')],
    expectedText: 'Test the rods',
  },
  {
    name: 'project-in-progress',
    project: { status: 'inProgress', startedAt: '2027-01-08' },
    expectedText: 'Continue weaving',
  },
  {
    name: 'project-finished',
    project: { status: 'finished', startedAt: '2027-01-02', finishedAt: '2027-01-03' },
    expectedText: 'Record measurements',
  },
  { name: 'project-abandoned', project: { status: 'abandoned' }, expectedText: /^Project$/ },
  { name: 'project-longest', project: LONGEST_PROJECT, expectedText: /^Project$/, isLong: true },
  {
    name: 'project-unknown-design',
    project: { materialId: 'rush' },
    expectedText: 'Part of this design',
  },
  {
    name: 'project-status-dialog',
    steps: [pressButton('Change status')],
    expectedText: 'Not begun yet',
  },
  { name: 'project-date-dialog', steps: [pressButton(/^Start date/)], expectedText: /^Set$/ },
  {
    name: 'project-delete-dialog',
    project: LONGEST_PROJECT,
    steps: [pressButton('Delete project')],
    expectedText: 'Delete this project?',
  },
  {
    name: 'project-loading',
    stubs: { 'storage.projects.get': PENDING_STUB },
    expectedText: /^Project$/,
  },
  {
    name: 'project-error',
    stubs: { 'storage.projects.get': FAILURE_STUB },
    expectedText: 'This basket could not be read',
  },
  {
    name: 'project-deleted',
    stubs: { 'storage.projects.get': { value: null } },
    expectedText: 'This basket has been deleted',
  },
].map(buildDetailScene);

const RENDER_ERROR_SCENE = {
  name: 'render-error',
  records: buildProjectRecords(),
  // Project Detail throws when it renders a project without a cuttingList.
  stubs: { 'storage.projects.get': { value: buildProject({ cuttingList: null }) } },
  steps: [suppressConsoleErrors(), ...OPEN_PROJECT_STEPS],
  expectedText: 'This page could not be shown',
};

export const PROJECT_SCENES = [
  ...LIST_SCENES,
  ...SHEET_SCENES,
  ...DETAIL_SCENES,
  RENDER_ERROR_SCENE,
];
