/**
 * Returns a handler that imports its module on the first call. Every instance
 * loads index.js, so a static import would add its dependencies to the cold
 * start of every function.
 */
export function createLazyHandler(importModule, exportName) {
  return async (...handlerArguments) => {
    const module = await importModule();
    return module[exportName](...handlerArguments);
  };
}
