import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {renderWithProviders} from '../__fixtures__/testProviders';
import {useExplodedViewList} from './explodedViews';

function ViewNames({microversionId, kind = 'assembly'}) {
  const {data} = useExplodedViewList({documentId: 'd', kind}, microversionId);
  return <Text>{data?.views.map(view => view.name).join()}</Text>;
}

function renderViewNames(props) {
  const resolvers = [];
  const callOperation = jest.fn(
    () => new Promise(resolve => resolvers.push(resolve)),
  );
  renderWithProviders(<ViewNames {...props} />, {
    services: {cad: {callOperation}},
  });
  const resolveRequest = name =>
    act(async () => resolvers.shift()({views: [{id: name, name}]}));
  return {callOperation, resolveRequest};
}

test('reads the list again after an edit during its request', async () => {
  const {callOperation, resolveRequest} = renderViewNames({
    microversionId: 'first',
  });
  screen.rerender(<ViewNames microversionId="second" />);
  await resolveRequest('Before');
  await screen.findByText('Before');

  await resolveRequest('After');

  await screen.findByText('After');
  expect(callOperation).toHaveBeenCalledTimes(2);
});

test.each([
  ['a Part Studio', {microversionId: 'first', kind: 'partStudio'}],
  ['a model that has not loaded', {microversionId: null}],
])('sends no request for %s', (_title, props) => {
  expect(renderViewNames(props).callOperation).not.toHaveBeenCalled();
});
