import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppError} from 'dryfit-functions/shared/AppError';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {LinkCadScreen} from './LinkCadScreen';

const AUTHORIZATION_URL = 'https://cad.example/oauth/authorize';

function renderLinkCad({link = null} = {}) {
  const {services} = renderWithProviders(<LinkCadScreen />, {
    services: {
      cad: {
        completeLink: jest.fn(),
        getLink: () => link,
        requestAuthorizationUrl: async () => AUTHORIZATION_URL,
        subscribe: () => () => {},
      },
      links: {openUrl: jest.fn()},
    },
  });
  const [, deliverLink] = services.linkQueue.subscribe.mock.lastCall;
  return {
    ...services,
    receiveRedirect: params => act(() => deliverLink(params)),
  };
}

test('opens the authorization page in the browser', async () => {
  const {links} = renderLinkCad();
  fireEvent.press(screen.getByLabelText('Continue to Onshape'));
  await screen.findByText(/Approve Dryfit in your browser/);
  expect(links.openUrl).toHaveBeenCalledWith(AUTHORIZATION_URL);
});

test('exchanges the grant of a redirect that started the app', async () => {
  const {cad, receiveRedirect} = renderLinkCad();
  await receiveRedirect({grant: 'grant-1'});
  expect(cad.completeLink).toHaveBeenCalledWith('grant-1');
});

test('shows the provider’s message for a denied authorization', async () => {
  await renderLinkCad().receiveRedirect({
    error: 'access_denied',
    message: 'access_denied',
  });
  expect(screen.getByText(/Reason: access denied/)).toBeOnTheScreen();
});

test('shows the provider’s message and Retry for a failed exchange', async () => {
  const {cad, receiveRedirect} = renderLinkCad();
  cad.completeLink.mockRejectedValue(
    new AppError('cad/link-failed', 'HTTP 400', {
      providerMessage: 'Code expired.',
    }),
  );
  await receiveRedirect({grant: 'grant-1'});
  expect(screen.getByText(/Code expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry')).toBeEnabled();
});

test('explains an expired link', () => {
  renderLinkCad({link: {status: 'expired', accountName: 'Ada'}});
  expect(screen.getByText(/Your Onshape link has expired/)).toBeOnTheScreen();
});
