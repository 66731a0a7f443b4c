import express from 'express';
import {z} from 'zod';
import {createJsonReply, sendReply} from './api/Reply.js';
import {serveCall} from './api/serveCall.js';
import {parseInput} from './HttpError.js';
import {renderAuthorizationPage} from './pages/renderAuthorizationPage.js';
import {getAccount} from './state/accounts.js';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  createGrant,
  findGrantByRefreshToken,
  issueCode,
  REGISTERED_SCOPES,
  rotateTokens,
} from './state/grants.js';

function formatTokens({accessToken, refreshToken}) {
  return {
    access_token: accessToken,
    token_type: 'Bearer',
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    refresh_token: refreshToken,
  };
}

function findCodeExchange(state, {code, redirect_uri: redirectUri}) {
  const issued = state.authorizationCodes.get(code);
  if (
    !issued ||
    issued.expiresAt <= Date.now() ||
    (issued.redirectUri && issued.redirectUri !== redirectUri)
  ) {
    return undefined;
  }
  return {
    account: issued.account,
    issueGrant() {
      state.authorizationCodes.delete(code);
      return createGrant(state, issued.account, issued.scopes);
    },
  };
}

/** Returns `{account, issueGrant}` when `form` holds a usable code or token. */
function findExchange(state, form) {
  if (form.grant_type === 'authorization_code') {
    return findCodeExchange(state, form);
  }
  const grant = findGrantByRefreshToken(state, form.refresh_token);
  return form.grant_type === 'refresh_token' && grant
    ? {account: grant.account, issueGrant: () => rotateTokens(grant)}
    : undefined;
}

function sendTokenError(response, status, error, description) {
  const body = {error, error_description: description};
  sendReply(response, createJsonReply(body, status));
}

/** Serves the authorization page and the token endpoint. */
export function createOAuthRouter(state, settings) {
  const authorizationQuerySchema = z.object({
    response_type: z.literal('code'),
    client_id: z.literal(settings.clientId),
    redirect_uri: z.literal(settings.redirectUri).optional(),
    state: z.string().optional(),
    scope: z
      .string()
      .transform(text => text.split(' '))
      .pipe(z.array(z.enum(REGISTERED_SCOPES)))
      .default(REGISTERED_SCOPES),
  });
  const router = express.Router().use(express.urlencoded());

  router.get('/authorize', (request, response) => {
    const {scope} = parseInput(authorizationQuerySchema, request.query);
    response.send(renderAuthorizationPage([...state.accounts.values()], scope));
  });

  router.post('/authorize', (request, response) => {
    const query = parseInput(authorizationQuerySchema, request.query);
    const url = new URL(settings.redirectUri);
    if (request.body?.accountId) {
      const account = getAccount(state, request.body.accountId);
      const code = issueCode(state, {
        account,
        redirectUri: query.redirect_uri,
        scopes: query.scope,
      });
      url.searchParams.set('code', code);
    } else {
      url.searchParams.set('error', 'access_denied');
    }
    if (query.state) {
      url.searchParams.set('state', query.state);
    }
    response.redirect(url.href);
  });

  router.post('/token', (request, response) => {
    const form = request.body ?? {};
    if (
      form.client_id !== settings.clientId ||
      form.client_secret !== settings.clientSecret
    ) {
      const description = 'Could not authenticate the client.';
      return sendTokenError(response, 401, 'invalid_client', description);
    }
    const exchange = findExchange(state, form);
    if (!exchange) {
      const description = 'The authorization has expired or was already used.';
      return sendTokenError(response, 400, 'invalid_grant', description);
    }
    return serveCall(
      {account: exchange.account, path: '/oauth/token', request, response},
      () => formatTokens(exchange.issueGrant()),
    );
  });

  return router;
}
