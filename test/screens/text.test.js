import { render, screen } from '@testing-library/react-native';

import { Text } from '../../src/components/ui/Text';

it('inserts no no-break space in selectable text', () => {
  render(<Text selectable>Take 3 in front</Text>);

  expect(screen.getByText('Take 3 in front', { normalizer: String })).toBeOnTheScreen();
});
