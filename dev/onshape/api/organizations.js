function listMemberships({state, account}, kind) {
  const items = [...state.organizations.values()]
    .filter(organization => organization.kind === kind)
    .filter(({members}) => members.includes(account))
    .map(({id, name}) => ({id, name}));
  return {items, next: null, previous: null};
}

export function listCompanies(call) {
  return listMemberships(call, 'company');
}

export function listTeams(call) {
  return listMemberships(call, 'team');
}
