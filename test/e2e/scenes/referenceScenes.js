import { FAILURE_STUB } from './records';
import { fillSearch, pressButton, pressByRole } from './steps';

const openLibrary = pressByRole('tab', 'Library');
const openGlossary = pressByRole('tab', 'Glossary');

function listOpenTermSteps(term) {
  return [openGlossary, fillSearch(term), pressButton(new RegExp(`^${term},`))];
}

export const REFERENCE_SCENES = [
  { name: 'library', steps: [openLibrary], expectedText: 'Weaves and rods' },
  {
    name: 'library-structure',
    steps: [openLibrary, pressButton(/^Three-rod wale\./)],
    expectedText: 'Use on Bench',
    isLong: true,
  },
  {
    name: 'library-material-inches',
    records: { settings: { units: 'in' } },
    steps: [openLibrary, pressButton(/^Black Maul/i)],
    expectedText: 'Use on Bench',
    isLong: true,
  },
  { name: 'glossary', steps: [openGlossary], expectedText: 'Words of the craft' },
  { name: 'glossary-parts', steps: [openGlossary], expectedText: /^Upsett$/ },
  {
    name: 'glossary-index-dialog',
    steps: [openGlossary, pressButton('A–Z index')],
    expectedText: 'Jump to a letter',
  },
  {
    name: 'glossary-letter',
    steps: [openGlossary, pressButton('A–Z index'), pressButton('Jump to D')],
    expectedText: /^Double French randing$/,
  },
  {
    name: 'glossary-search',
    steps: [openGlossary, fillSearch('wale')],
    expectedText: /^\d\d? terms$/,
  },
  {
    name: 'glossary-no-match',
    steps: [openGlossary, fillSearch('xylophone')],
    expectedText: 'Nothing found',
  },
  {
    name: 'glossary-no-favourites',
    steps: [openGlossary, pressByRole('checkbox', 'Favourites only')],
    expectedText: 'No favourites',
  },
  {
    name: 'glossary-error',
    stubs: { 'storage.favourites.list': FAILURE_STUB },
    steps: [openGlossary],
    expectedText: 'Your favourites could not be read',
  },
  {
    name: 'term-longest',
    steps: listOpenTermSteps('Double French randing'),
    expectedText: 'Also:',
    isLong: true,
  },
  {
    name: 'term-diagram',
    steps: [...listOpenTermSteps('Three-rod wale'), ...Array(3).fill(pressButton('Next'))],
    expectedText: 'Step 4 of',
  },
  { name: 'term-figure', steps: listOpenTermSteps('Slype'), expectedText: 'Also:' },
];
