import { describeMissingPhotos } from '../../domain/descriptions/photos';
import { Banner } from '../ui/Banner';

export function MissingPhotosBanner({ missingCount, onRemove }) {
  return (
    <Banner
      tone="warning"
      icon="photoMissing"
      message={describeMissingPhotos(missingCount)}
      action={{ label: missingCount === 1 ? 'Remove record' : 'Remove records', onPress: onRemove }}
    />
  );
}
