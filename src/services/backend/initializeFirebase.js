import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

export function initializeFirebase({options, authPersistence}) {
  const app = initializeApp(options, {automaticDataCollectionEnabled: false});
  return {
    firebaseAuth: initializeAuth(app, {persistence: authPersistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
