export const PROJECT_ID = 'demo-dryfit';

export const FIREBASE_OPTIONS = {apiKey: 'emulator', projectId: PROJECT_ID};

export const LOOPBACK_HOST = '127.0.0.1';

// The emulator ports repeat those of firebase.json.
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  cad: 4600,
  cadExport: 4601,
  metro: 8081,
};

export function getUrls(host = LOOPBACK_HOST) {
  return {
    auth: `http://${host}:${PORTS.auth}`,
    firestore: `http://${host}:${PORTS.firestore}`,
    functions: `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`,
    cad: `http://${host}:${PORTS.cad}`,
    cadExport: `http://${host}:${PORTS.cadExport}`,
    preview: `http://${host}:${PORTS.metro}`,
  };
}
