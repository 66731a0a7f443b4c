import unsupportedCalls from './unsupportedGlCalls.json';

/** Replaces a method on the contexts that expo-gl created, and on no others. */
function overrideMethod(name, handleCall) {
  const {prototype} = WebGL2RenderingContext;
  const originalMethod = prototype[name];
  prototype[name] = function (...args) {
    return this.endFrameEXP
      ? handleCall(args, () => originalMethod.apply(this, args))
      : originalMethod.apply(this, args);
  };
}

function refuseCall(description) {
  throw new Error(`expo-gl does not implement ${description}`);
}

/** Makes the preview's GL context refuse what expo-gl lacks on a phone. */
export function restrictToExpoGl() {
  const {methods, parameters, extensions} = unsupportedCalls;
  const parameterValues = parameters.map(name => WebGL2RenderingContext[name]);

  methods.forEach(name => overrideMethod(name, () => refuseCall(name)));
  overrideMethod('getParameter', ([parameter], callOriginal) =>
    parameterValues.includes(parameter)
      ? refuseCall(`getParameter(${parameter})`)
      : callOriginal(),
  );
  overrideMethod('bufferSubData', (args, callOriginal) =>
    args.length > 3
      ? refuseCall('a source range in bufferSubData')
      : callOriginal(),
  );
  overrideMethod('getExtension', ([name], callOriginal) =>
    extensions.includes(name) ? null : callOriginal(),
  );
}
