import { describeMissingPhotos } from '../../domain/descriptions/photos';
import { Banner } from '../ui/Banner';

export function MissingPhotosBanner({
  missingCount = 1,
  message = describeMissingPhotos(missingCount),
  onRemove,
}) {
  return (
    <Banner
      tone="warning"
      icon="photoMissing"
      message={message}
      action={{ label: missingCount === 1 ? 'Remove record' : 'Remove records', onPress: onRemove }}
    />
  );
}
