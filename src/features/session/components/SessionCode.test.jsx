import {screen} from '@testing-library/react-native';
import {sessionCodeSchema} from 'dryfit-functions/shared/sessionSchemas';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {SessionCode} from './SessionCode';

test('captions O and I as letters', () => {
  renderWithProviders(<SessionCode code="KO7IQ2" />);
  expect(screen.getByRole('img')).toHaveTextContent('KOletter7IletterQ2');
});

test('reads a typed zero as O and a typed one as I', () => {
  expect(sessionCodeSchema.parse('k071q2')).toBe('KO7IQ2');
});
