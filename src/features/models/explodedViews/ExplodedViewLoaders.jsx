import {useEffect} from 'react';

import {getExplodedViewId} from '../../../engine/explode';
import {useServices} from '../../../services';
import {useExplodedView} from './explodedViewHooks';

function ExplodedViewLoader({model}) {
  const {modelRegistry} = useServices();
  const {status, explodedView} = useExplodedView(model);
  const {explodeStyle} = model.viewState;
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      modelRegistry.setLoadedView(model.id, {explodeStyle, explodedView});
    }
  }, [explodedView, explodeStyle, isLoading, model.id, modelRegistry]);

  useEffect(
    () => () => modelRegistry.setLoadedView(model.id, null),
    [model.id, modelRegistry],
  );
  return null;
}

/** Keeps the registry's LoadedView of each of `models` current. It renders nothing. */
export function ExplodedViewLoaders({models}) {
  return models
    .filter(({viewState}) => getExplodedViewId(viewState.explodeStyle))
    .map(model => <ExplodedViewLoader key={model.id} model={model} />);
}
