import {z} from 'zod';
import {parseResponse} from '../onshape/parseResponse.js';

// Onshape's maximum.
const MAX_TEAM_COUNT = 1000;

export const parametersSchema = z.object({});

const listSchema = z.object({
  items: z.array(z.object({id: z.string(), name: z.string()})),
});

function parseOrganizations(body, kind) {
  return parseResponse(listSchema, body).items.map(item => ({...item, kind}));
}

/** Returns the user's companies, then teams, as `organizations` of `{id, name, kind}`. */
export async function listOrganizations({onshape}) {
  const [companiesBody, teamsBody] = await Promise.all([
    onshape.getJson('/companies'),
    onshape.getJson('/teams', {limit: MAX_TEAM_COUNT}),
  ]);
  return {
    organizations: [
      ...parseOrganizations(companiesBody, 'company'),
      ...parseOrganizations(teamsBody, 'team'),
    ],
  };
}
