import {selectCanEditLayout, selectModel, viewStateApplied} from '../models';
import {xrayOverridden} from './inspectionSlice';

/** Sets one model's X-ray. A guest's choice stays on their own phone. */
export function changeXray(modelId, isXray) {
  return (dispatch, getState) => {
    if (selectCanEditLayout(getState())) {
      dispatch(viewStateApplied({modelId, viewState: {isXray}}));
      return;
    }
    const {viewState} = selectModel(getState(), modelId);
    const matchesHost = viewState.isXray === isXray;
    dispatch(xrayOverridden({modelId, isXray: matchesHost ? null : isXray}));
  };
}
