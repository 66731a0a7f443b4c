import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

export function initializeFirebase({options, authPersistence}) {
  const app = initializeApp(options, {automaticDataCollectionEnabled: false});
  const functions = getFunctions(app);
  return {
    firebaseAuth: initializeAuth(app, {persistence: authPersistence}),
    firestore: getFirestore(app),
    functions,
    functionsUrl: `https://${functions.region}-${options.projectId}.cloudfunctions.net`,
  };
}
