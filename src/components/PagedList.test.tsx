import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import '../services/i18n';
import {PagedList} from './PagedList';

function NameList({names}) {
  return (
    <PagedList
      query={{data: names}}
      items={names}
      renderItem={name => <Text>{name}</Text>}
      keyExtractor={name => name}
      empty={null}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('keeps its rows when a layout event arrives after the list has shrunk', () => {
  jest.useFakeTimers();
  render(<NameList names={['Ana', 'Ben']} />);
  const onLayout = findLayoutHandler(screen.getByText('Ben'));
  screen.rerender(<NameList names={['Ben']} />);

  act(() => onLayout({nativeEvent: {layout: {width: 0, height: 0}}}));

  expect(screen.getByText('Ben')).toBeOnTheScreen();
});
