import { memo } from 'react';

import { GLOSSARY_TERMS } from '../../content/glossary';
import { DEFAULT_DESIGN } from '../../domain/design';
import { useIsShortLandscape } from '../../hooks/useIsShortLandscape';
import { BasketThumbnail } from '../drawing/BasketThumbnail';
import { StatTile } from '../ui/StatTile';
import { SummaryPanel } from '../ui/SummaryPanel';

const TECHNIQUE_COUNT = GLOSSARY_TERMS.filter(({ steps }) => steps).length;
const DECORATION_DESIGN = { ...DEFAULT_DESIGN, structureId: 'slewing', rounds: 24, flareMm: 80 };
const DECORATION = <BasketThumbnail design={DECORATION_DESIGN} size={170} />;

export const GlossarySummary = memo(function GlossarySummary({ favouriteCount }) {
  const isShortLandscape = useIsShortLandscape();
  return (
    <SummaryPanel overline="Glossary" title="Words of the craft" decoration={DECORATION}>
      {!isShortLandscape && (
        <>
          <StatTile label="Terms" value={GLOSSARY_TERMS.length} />
          <StatTile label="With steps" value={TECHNIQUE_COUNT} />
          <StatTile label="Favourites" value={favouriteCount} />
        </>
      )}
    </SummaryPanel>
  );
});
