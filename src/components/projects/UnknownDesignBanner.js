import { Banner } from '../ui/Banner';

export function UnknownDesignBanner({ action }) {
  return (
    <Banner
      title="Part of this design is not in the Library"
      message="Its results stay as they were saved unless you change the design."
      action={action}
    />
  );
}
