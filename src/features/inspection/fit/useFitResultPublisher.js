import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {getModelLabel} from '../../models';
import {fitResultChanged} from '../inspectionSlice';

/** Keeps the store's `fitResult` equal to the `header` and `rows` that Fit check shows. */
export function useFitResultPublisher(model, header, rows) {
  const dispatch = useDispatch();
  useEffect(() => {
    const {title, titleColor: color, detail} = header;
    const modelName = getModelLabel(model.elementRef);
    dispatch(fitResultChanged({modelName, title, color, detail, rows}));
  });
}
