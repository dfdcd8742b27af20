/** tone is a key of tones, edgeColor a palette key and icon an Icon name. */
export const STATUS_APPEARANCE = {
  planned: { tone: 'neutral', edgeColor: 'textSecondary', icon: 'bench' },
  soaking: { tone: 'info', edgeColor: 'info', icon: 'water' },
  inProgress: { tone: 'warning', edgeColor: 'warning', icon: 'basket' },
  finished: { tone: 'primary', edgeColor: 'primary', icon: 'check' },
  abandoned: { tone: 'danger', edgeColor: 'danger', icon: 'close' },
};
