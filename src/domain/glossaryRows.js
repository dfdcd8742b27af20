/**
 * Lays terms out as list rows: { term, termIndex, offset, length }, preceded at each new initial by
 * { letter, offset, length } if hasLetters. Offsets start at 0.
 */
export function buildGlossaryRows(terms, { hasLetters, letterHeight, termHeight }) {
  const rows = [];
  let offset = 0;
  let currentLetter = null;

  for (const [termIndex, term] of terms.entries()) {
    const letter = term.term[0];
    if (hasLetters && letter !== currentLetter) {
      rows.push({ letter, offset, length: letterHeight });
      offset += letterHeight;
      currentLetter = letter;
    }
    rows.push({ term, termIndex, offset, length: termHeight });
    offset += termHeight;
  }
  return rows;
}
