import { useRef, useState } from 'react';

/**
 * The viewer's photo index and mode: 'fitted', 'gestureZoom', 'buttonZoom' or 'captionEditing'.
 * A change of index resets the mode. Returns [pager, galleryRef].
 */
export function usePhotoPager(photos, initialPhotoId) {
  const galleryRef = useRef(null);
  const [state, setState] = useState(() => {
    const initialIndex = photos.findIndex(({ id }) => id === initialPhotoId);
    return { index: Math.max(0, initialIndex), mode: 'fitted' };
  });

  // PhotoPager's Gallery keeps its first callbacks, so these two must not read `state` directly.
  function setIndex(index) {
    setState((previous) => (previous.index === index ? previous : { index, mode: 'fitted' }));
  }

  function replaceMode(expectedMode, mode) {
    setState((previous) => (previous.mode === expectedMode ? { ...previous, mode } : previous));
  }

  function showPhoto(index) {
    galleryRef.current?.setIndex(index);
    setIndex(index);
  }

  function changeMode(mode) {
    galleryRef.current?.reset();
    setState((previous) => ({ ...previous, mode }));
  }

  // Deleting the last photo leaves state.index out of range.
  const index = Math.min(state.index, photos.length - 1);
  return [{ index, mode: state.mode, setIndex, replaceMode, showPhoto, changeMode }, galleryRef];
}
