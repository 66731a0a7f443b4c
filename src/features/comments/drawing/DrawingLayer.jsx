import {useSelector} from 'react-redux';

import {ThemeProvider} from '../../../theme';
import {selectSnapshot} from '../commentsSlice';
import {DrawingEditor} from './DrawingEditor';

/**
 * Opens the editor for a snapshot. It is mounted above every screen, so that a drawing
 * outlasts a rotation, a change of model, and the end of a guest's session.
 */
export function DrawingLayer() {
  const snapshot = useSelector(selectSnapshot);
  return (
    snapshot && (
      <ThemeProvider scheme="dark">
        <DrawingEditor snapshot={snapshot} />
      </ThemeProvider>
    )
  );
}
