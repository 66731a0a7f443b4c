import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';

import {useToast} from '../components';
import {getErrorMessage} from '../errors';
import {ServicesContext, useServices} from '../services';
import {openUserScope} from './openUserScope';

/** Provides one user's store, queries and services. Key it by `userId`. */
export function UserScopeProvider({userId, accountDeletion, children}) {
  const services = useServices();
  const showToast = useToast();
  const [{scope, error}, setResult] = useState({});

  useEffect(() => {
    const pendingScope = openUserScope({
      services: {...services, accountDeletion},
      user: {id: userId},
      onSaveError: saveError =>
        showToast({tone: 'error', message: getErrorMessage(saveError)}),
    }).then(
      openedScope => {
        accountDeletion.registerScope(openedScope);
        return {scope: openedScope};
      },
      openError => ({error: openError}),
    );
    pendingScope.then(setResult);
    return () => {
      pendingScope.then(result => result.scope?.closeScope());
    };
  }, [accountDeletion, services, showToast, userId]);

  if (error) {
    throw error;
  }
  if (!scope) {
    return null;
  }
  return (
    <ServicesContext value={scope.services}>
      <Provider store={scope.store}>
        <QueryClientProvider client={scope.services.queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}
