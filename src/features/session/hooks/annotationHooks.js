import {isEqual} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {useServices} from '../../../services';
import {remoteMeasurementsChanged} from '../../inspection';
import {
  createAnnotationMessage,
  parseAnnotationMessage,
} from '../annotations/annotationMessages';
import {
  selectCanPublishAnnotations,
  selectOwnAnnotations,
} from '../annotations/annotationSelectors';
import {carriesModel} from '../channels/carriesModel';
import {selectChannels} from '../channels/channelSelectors';
import {createChannelPublisher} from '../channels/createChannelPublisher';
import {watchChannels} from '../channels/watchChannels';
import {
  remoteSelectionsChanged,
  selectIsSecondHostPhone,
  selectParticipants,
} from '../state/sessionSlice';
import {useSessionErrorHandler} from './useSessionErrorHandler';

const MIN_ANNOTATION_INTERVAL_MS = 250;

/** Shares this user's selection and measurements. */
export function useAnnotationPublisher() {
  const store = useStore();
  const {sessionRepository} = useServices();
  const channels = useSelector(selectChannels);
  const isEnabled = useSelector(selectCanPublishAnnotations);
  const handleError = useSessionErrorHandler();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const publisher = createChannelPublisher({
      channels,
      createMessage: createAnnotationMessage,
      saveMessage: sessionRepository.saveAnnotations,
      minIntervalMs: MIN_ANNOTATION_INTERVAL_MS,
      onError: handleError,
    });
    function publishAnnotations() {
      const state = store.getState();
      // The store notifies of an exit or a takeover before this effect ends.
      if (selectCanPublishAnnotations(state)) {
        publisher.publishValue(selectOwnAnnotations(state));
      }
    }
    publishAnnotations();
    const unsubscribe = store.subscribe(publishAnnotations);
    return () => {
      unsubscribe();
      publisher.stopPublishing();
    };
  }, [channels, handleError, isEnabled, sessionRepository, store]);
}

/**
 * Returns a function that converts the `{userId, data}` records of `channel` to
 * `{userId, selection, measurements}`. It parses only those that have changed.
 */
function createRecordParser(channel, onError) {
  const resultsByUserId = new Map();
  const isCarried = ({modelId}) => carriesModel(channel, modelId);

  function parseRecord({userId, data}) {
    try {
      const {selection, measurements} = parseAnnotationMessage(data);
      return {
        userId,
        selection: selection && isCarried(selection) ? selection : null,
        measurements: measurements.filter(isCarried),
      };
    } catch (error) {
      onError(error);
      return {userId, selection: null, measurements: []};
    }
  }

  return records =>
    records.map(record => {
      if (!isEqual(resultsByUserId.get(record.userId)?.record, record)) {
        resultsByUserId.set(record.userId, {
          record,
          parsed: parseRecord(record),
        });
      }
      return resultsByUserId.get(record.userId).parsed;
    });
}

function useAnnotationRecords() {
  const {sessionRepository} = useServices();
  const channels = useSelector(selectChannels);
  const handleError = useSessionErrorHandler();
  const [records, setRecords] = useState([]);

  useEffect(
    () =>
      watchChannels(
        channels,
        (channel, onRecords) => {
          const parseRecords = createRecordParser(channel, handleError);
          return sessionRepository.watchAnnotations(
            channel,
            channelRecords => onRecords(parseRecords(channelRecords)),
            handleError,
          );
        },
        recordLists => setRecords(recordLists.flat()),
      ),
    [channels, handleError, sessionRepository],
  );
  return records;
}

/** While mounted, mirrors the other participants' selections and measurements into the store. */
export function useAnnotationSubscriber() {
  const dispatch = useDispatch();
  const {user} = useServices();
  const participants = useSelector(selectParticipants);
  const isSecondHostPhone = useSelector(selectIsSecondHostPhone);
  const records = useAnnotationRecords();

  useEffect(() => {
    const remoteRecords = participants
      .filter(({userId}) => userId !== user.id || isSecondHostPhone)
      .flatMap(participant =>
        records
          .filter(({userId}) => userId === participant.userId)
          .map(record => ({...record, participant})),
      );
    dispatch(
      remoteSelectionsChanged(
        remoteRecords
          .filter(({selection}) => selection)
          .map(({participant, selection}) => ({participant, ...selection})),
      ),
    );
    dispatch(
      remoteMeasurementsChanged(
        remoteRecords.flatMap(({participant: {color}, measurements}) =>
          measurements.map(measurement => ({measurement, color})),
        ),
      ),
    );
  }, [dispatch, isSecondHostPhone, participants, records, user.id]);

  useEffect(
    () => () => {
      dispatch(remoteSelectionsChanged([]));
      dispatch(remoteMeasurementsChanged([]));
    },
    [dispatch],
  );
}
