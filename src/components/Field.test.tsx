import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Field} from './Field';

test('an error is announced to screen readers', () => {
  render(<Field label="Amount" error="Enter an amount" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an amount');
});
