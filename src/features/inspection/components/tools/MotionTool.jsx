import {useState} from 'react';
import {getMechanism} from '../../../../engine/kinematics';
import {useIsOnline} from '../../../../services';
import {useModelAssets} from '../../../models';
import {useIsMechanismPrepared} from '../../motion/motionHooks';
import {MotionControls} from './MotionControls';
import {MotionNotes} from './MotionNotes';
import {ToolLayout} from './ToolLayout';

export function MotionTool({scene, model}) {
  const assets = useModelAssets(model.id);
  const isOnline = useIsOnline();
  const isPrepared = useIsMechanismPrepared(assets?.manifest);
  // The joint whose travel is checked, or null. A CAD edit remounts the controls.
  const [travelJointId, setTravelJointId] = useState(null);

  if (model.elementRef.kind === 'partStudio') {
    return (
      <ToolLayout
        title="Nothing to move"
        detail="A Part Studio has no mates. Open an assembly of these parts to move them"
      />
    );
  }
  if (assets && !assets.manifest.areMatesKnown) {
    return (
      <ToolLayout
        title="Mates not loaded"
        detail={
          isOnline
            ? 'Waiting for Onshape to send them'
            : 'They download when you are back online'
        }
      />
    );
  }
  if (!isPrepared) {
    return <ToolLayout title="Motion" detail="Reading the mates…" />;
  }
  const {joints, heldMateNames} = getMechanism(assets.manifest);
  if (joints.length === 0) {
    return (
      <ToolLayout
        title="Nothing to move"
        detail="No mate lets a part move. Add one in Onshape, such as a revolute or a slider">
        <MotionNotes heldMateNames={heldMateNames} />
      </ToolLayout>
    );
  }
  return (
    <MotionControls
      key={model.id}
      scene={scene}
      model={model}
      assets={assets}
      travelJointId={travelJointId}
      onTravelJointChange={setTravelJointId}
    />
  );
}
