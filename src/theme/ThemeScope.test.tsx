import '../../test/support/app/nativeStyles';
import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {ThemeScope} from './ThemeScope';

test('a colour class follows a change of scheme', () => {
  const card = <View testID="card" className="bg-card" />;
  render(<ThemeScope scheme="light">{card}</ThemeScope>);

  screen.rerender(<ThemeScope scheme="dark">{card}</ThemeScope>);

  expect(screen.getByTestId('card')).toHaveStyle({backgroundColor: 'rgba(36, 39, 45, 1)'});
});

test('a render with the same scheme does not re-render unchanged descendants', () => {
  const card = <View testID="card" className="bg-card" />;
  render(<ThemeScope scheme="dark">{card}</ThemeScope>);
  const initialProps = screen.getByTestId('card').props;

  screen.rerender(<ThemeScope scheme="dark">{card}</ThemeScope>);

  expect(screen.getByTestId('card').props).toBe(initialProps);
});
