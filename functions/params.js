import {defineSecret, defineString} from 'firebase-functions/params';

export const cadApiUrl = defineString('CAD_API_URL', {
  default: 'https://cad.onshape.com/api/v17',
});

export const cadOauthUrl = defineString('CAD_OAUTH_URL', {
  default: 'https://oauth.onshape.com/oauth',
});

export const cadTrustedOrigins = defineString('CAD_TRUSTED_ORIGINS', {
  default: 'https://*.onshape.com',
  description: 'Comma-separated origins that a CAD redirect may send tokens to',
});

export const cadClientId = defineString('CAD_CLIENT_ID', {
  description: 'Client id of the Onshape OAuth application',
});

export const cadScopes = defineString('CAD_SCOPES', {
  default: 'OAuth2Read OAuth2ReadPII',
});

export const functionsUrl = defineString('FUNCTIONS_URL', {
  description: 'Public base URL of these functions, without a trailing slash',
});

export const appRedirectUrl = defineString('APP_REDIRECT_URL', {
  default: 'dryfit://cad-link',
});

export const cadClientSecret = defineSecret('CAD_CLIENT_SECRET');

export const linkStateSecret = defineSecret('LINK_STATE_SECRET');
