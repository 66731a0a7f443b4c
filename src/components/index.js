export {AppText} from './AppText';
export {Avatar} from './Avatar';
export {Banner} from './Banner';
export {Button} from './Button';
export {Card} from './Card';
export {Chip} from './Chip';
export {ConfirmProvider, useConfirm} from './ConfirmProvider';
export {
  ControlView,
  listControlBounds,
  setStageShift,
  subscribeToControlBounds,
} from './ControlView';
export {Dialog} from './Dialog';
export {EmptyState} from './EmptyState';
export {FloatingPanel} from './FloatingPanel';
export {FontScaleLimit} from './FontScaleLimit';
export {FormTextField} from './FormTextField';
export {Icon} from './Icon';
export {IconButton} from './IconButton';
export {IconTile} from './IconTile';
export {ItemMenuDialog} from './ItemMenuDialog';
export {List} from './List';
export {ListRow} from './ListRow';
export {ModalLayer} from './ModalLayer';
export {PanelTab} from './PanelTab';
export {ProgressBar} from './ProgressBar';
export {RAIL_BUTTON_HEIGHT, RailButton} from './RailButton';
export {SceneMarker} from './SceneMarker';
export {Screen} from './Screen';
export {ScreenHeader} from './ScreenHeader';
export {ScrollArea} from './ScrollArea';
export {SearchField} from './SearchField';
export {SectionLabel} from './SectionLabel';
export {Sheet, useSheetLayout} from './Sheet';
export {Skeleton} from './Skeleton';
export {Slider} from './Slider';
export {StatusChip} from './StatusChip';
export {StoredPicture} from './StoredPicture';
export {StudioGradient} from './StudioGradient';
export {TextField} from './TextField';
export {ToastProvider, ToastScope, ToastSlot, useToast} from './ToastProvider';
export {Toggle} from './Toggle';
export {Touchable} from './Touchable';
export {TouchBlocker} from './TouchBlocker';
export {useChipScroller} from './useChipScroller';
export {useFrameValue} from './useFrameValue';
export {useHasTimedOut} from './useHasTimedOut';
export {useIsKeyboardVisible} from './useIsKeyboardVisible';
export {useIsNarrowLayout} from './useIsNarrowLayout';
export {useIsShortLayout} from './useIsShortLayout';
export {useRefreshControl} from './useRefreshControl';
export {useVoiceOverAnnouncement} from './useVoiceOverAnnouncement';
export {useRenameDialog} from './useRenameDialog';
