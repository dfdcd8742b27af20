/**
 * Lays terms out as list rows: { term, offset, length }, preceded at each new initial by
 * { letter, offset, length } if hasLetters. Offsets start at 0.
 */
export function buildGlossaryRows(terms, { hasLetters, letterHeight, termHeight }) {
  const rows = [];
  let offset = 0;
  let currentLetter = null;

  for (const term of terms) {
    const letter = term.term[0];
    if (hasLetters && letter !== currentLetter) {
      rows.push({ letter, offset, length: letterHeight });
      offset += letterHeight;
      currentLetter = letter;
    }
    rows.push({ term, offset, length: termHeight });
    offset += termHeight;
  }
  return rows;
}
